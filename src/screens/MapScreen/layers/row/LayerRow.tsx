import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {useSetAtom} from 'jotai';
import List from 'lucide-react-native/icons/list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {mapSheetAtom} from '@/atoms/mapAtoms';
import {Chip} from '@/components/Chip';
import {Row} from '@/components/Stack';
import {Toggle} from '@/components/Toggle';
import {color} from '@/constants/color';
import {SCREEN_PADDING} from '@/constants/layout';
import {useObservableSelector} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';

import {LayerSummary} from './LayerSummary';
import {LayerThumbnail} from './LayerThumbnail';
import {OpacitySlider} from './OpacitySlider';
import {useToggleLayer} from './useToggleLayer';

interface LayerRowProps {
  layer: WmsLayer;
  /** Replaces the left margin. */
  handle?: ReactNode;
}

export function LayerRow({layer, handle}: LayerRowProps) {
  const {t} = useTranslation();
  const setSheet = useSetAtom(mapSheetAtom);
  const toggleLayer = useToggleLayer();
  const status = useObservableSelector(
    useServices().layers.enabledLayers,
    enabledLayers =>
      enabledLayers.find(enabledLayer => enabledLayer.layer.id === layer.id)
        ?.status,
  );
  const isEnabled = status !== undefined;

  return (
    <Container testID={`layer-row-${layer.id}`}>
      {handle ?? <LeftMargin />}
      <Content>
        <Row $gap={12}>
          <LayerThumbnail url={layer.thumbnailUrl} />
          <LayerSummary layer={layer} status={status} />
          <Toggle
            label={layer.title}
            isOn={isEnabled}
            onChange={isOn => toggleLayer(layer, isOn)}
          />
        </Row>
        <Row $gap={8}>
          <OpacitySlider layer={layer} isLayerEnabled={isEnabled} />
          <Chip
            icon={List}
            label={t('layers.legend.button')}
            aria-label={t('layers.legend.label', {title: layer.title})}
            onPress={() => setSheet({type: 'legend', layerId: layer.id})}
          />
        </Row>
      </Content>
    </Container>
  );
}

const Container = styled.View`
  padding-right: ${SCREEN_PADDING}px;
  flex-direction: row;
  align-items: flex-start;
  background-color: ${color.surface};
`;

const LeftMargin = styled.View`
  width: ${SCREEN_PADDING}px;
`;

const Content = styled.View`
  padding: 12px 0 8px;
  flex: 1;
  gap: 2px;
  border-bottom-width: 1px;
  border-bottom-color: ${color.divider};
`;
