import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import styled from 'styled-components/native';

import {type ColorName, color} from '@/constants/color';
import {PIN_PATH, PIN_SIZE} from '@/constants/pin';

interface PinProps {
  /** Replaces the dot in the head of the pin. */
  icon?: LucideIcon;
  colorName?: ColorName;
  scale?: number;
}

export function Pin({icon: Icon, colorName = 'brand', scale = 1}: PinProps) {
  const {width, height} = PIN_SIZE;

  return (
    <View
      collapsable={false}
      style={{width: width * scale, height: height * scale}}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={PIN_PATH}
          fill={color[colorName]}
          stroke={color.surface}
          strokeWidth={2}
        />
        {!Icon && (
          <Circle cx={width / 2} cy={width / 2} r={5.5} fill={color.surface} />
        )}
      </Svg>
      {Icon && (
        <Head $size={width * scale}>
          <Icon size={17 * scale} color={color.surface} />
        </Head>
      )}
    </View>
  );
}

const Head = styled.View<{$size: number}>`
  position: absolute;
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  align-items: center;
  justify-content: center;
`;
