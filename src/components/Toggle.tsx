import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {MIN_TOUCH_SIZE, radius} from '@/constants/layout';

import {Touchable} from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({label, isOn, onChange}: ToggleProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? 20 : 0, {duration: 150})}],
  }));

  return (
    <TouchTarget
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}>
      <Track $isOn={isOn}>
        <Animated.View style={thumbStyle}>
          <Thumb />
        </Animated.View>
      </Track>
    </TouchTarget>
  );
}

const TouchTarget = styled(Touchable)`
  min-height: ${MIN_TOUCH_SIZE}px;
  justify-content: center;
`;

const Track = styled.View<{$isOn: boolean}>`
  width: 48px;
  padding: 2px;
  align-items: flex-start;
  border-radius: ${radius.pill}px;
  background-color: ${({$isOn}) => ($isOn ? color.brand : color.inputBorder)};
`;

const Thumb = styled.View`
  width: 24px;
  height: 24px;
  border-radius: ${radius.pill}px;
  background-color: ${color.surface};
`;
