import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import Slider from '@react-native-community/slider';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccessibilityActionEvent} from 'react-native';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Row} from '@/components/Stack';
import {color} from '@/constants/color';
import {MIN_TOUCH_SIZE} from '@/constants/layout';
import {COMPACT_FONT_SCALE} from '@/constants/typography';
import {useObservableSelector} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import {getChoice} from '@/services/layers/createLayerChoices';

const STEP_PERCENT = 5;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const SLIDER_STYLE = {flex: 1, height: MIN_TOUCH_SIZE};

interface OpacitySliderProps {
  layer: WmsLayer;
  isLayerEnabled: boolean;
}

/** A drag changes the map at once and is saved on release. */
export function OpacitySlider({layer, isLayerEnabled}: OpacitySliderProps) {
  const {t} = useTranslation();
  const {choices} = useServices().layers;
  const runStorageWrite = useStorageWrite();
  const isDragging = useRef(false);
  const savedOpacity = useObservableSelector(
    choices,
    currentChoices => getChoice(currentChoices, layer).opacity,
  );
  const previewedOpacity = useObservableSelector(
    choices.opacityPreview,
    preview => (preview?.layerId === layer.id ? preview.opacity : undefined),
  );
  const opacityPercent = Math.round((previewedOpacity ?? savedOpacity) * 100);

  function saveOpacity(percent: number) {
    isDragging.current = false;
    runStorageWrite(() => choices.setOpacity(layer, percent / 100));
  }

  function handleValueChange(percent: number) {
    if (isDragging.current) {
      choices.previewOpacity(layer, percent / 100);
    } else {
      // A hardware keyboard changes the value without starting or completing a drag.
      saveOpacity(percent);
    }
  }

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    const step =
      nativeEvent.actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT;
    saveOpacity(Math.min(Math.max(opacityPercent + step, 0), 100));
  }

  return (
    <Row $isFlexible>
      {/* The native slider receives no VoiceOver adjustments, so this view handles them. */}
      <Row
        $isFlexible
        accessible
        role="slider"
        aria-label={t('layers.opacity', {title: layer.title})}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={opacityPercent}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}>
        <Slider
          testID={`opacity-track-${layer.id}`}
          aria-hidden
          importantForAccessibility="no"
          style={SLIDER_STYLE}
          value={opacityPercent}
          maximumValue={100}
          step={STEP_PERCENT}
          tapToSeek
          minimumTrackTintColor={
            isLayerEnabled ? color.brand : color.inputBorder
          }
          maximumTrackTintColor={color.outline}
          thumbTintColor={isLayerEnabled ? color.brand : color.inputBorder}
          onSlidingStart={() => {
            isDragging.current = true;
          }}
          onValueChange={handleValueChange}
          onSlidingComplete={saveOpacity}
        />
      </Row>
      <Percentage
        aria-hidden
        variant="captionStrong"
        colorName="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        isCentered>
        {opacityPercent}%
      </Percentage>
    </Row>
  );
}

const Percentage = styled(AppText)`
  width: 52px;
  font-variant: tabular-nums;
`;
