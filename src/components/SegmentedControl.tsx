import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {MIN_TOUCH_SIZE, radius} from '@/constants/layout';
import {COMPACT_FONT_SCALE} from '@/constants/typography';

import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <Track role="tablist">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}>
            <Thumb $isSelected={isSelected}>
              <AppText
                variant={isSelected ? 'label' : 'chip'}
                colorName={isSelected ? 'textPrimary' : 'textMuted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
                isCentered>
                {option.label}
              </AppText>
            </Thumb>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  padding: 0 3px;
  flex-direction: row;
  border-radius: ${radius.control}px;
  background-color: ${color.fill};
`;

const Segment = styled(Touchable)`
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 3px 0;
  flex-grow: 1;
  flex-shrink: 1;
`;

const Thumb = styled.View<{$isSelected: boolean}>`
  padding: 0 3px;
  flex-grow: 1;
  justify-content: center;
  border: 1px solid
    ${({$isSelected}) => ($isSelected ? color.outline : color.fill)};
  border-radius: ${radius.control - 3}px;
  background-color: ${({$isSelected}) => ($isSelected ? color.surface : color.fill)};
`;
