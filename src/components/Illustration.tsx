import type {LucideIcon} from 'lucide-react-native';
import Svg, {Ellipse, Path} from 'react-native-svg';
import styled from 'styled-components/native';

import {type ColorName, color} from '@/constants/color';

import {Pin} from './Pin';

interface IllustrationProps {
  icon?: LucideIcon;
  colorName?: ColorName;
}

/** The logo's motif: a pin on two stacked map layers, carrying the icon of the subject. */
export function Illustration({icon, colorName}: IllustrationProps) {
  return (
    <Container aria-hidden>
      <Svg width={184} height={128} viewBox="0 0 184 128">
        <Path d="M92 52 180 88 92 124 4 88Z" fill={color.brandSoft} />
        <Path
          d="M92 32 182 70 92 108 2 70Z"
          fill={color.brandTint}
          stroke={color.surface}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Path
          d="M34 56 124 95M60 95 150 56"
          stroke={color.surface}
          strokeWidth={5}
        />
        <Ellipse cx={92} cy={67} rx={13} ry={5} fill={color.brandSoft} />
      </Svg>
      <PinFrame>
        <Pin icon={icon} colorName={colorName} scale={1.5} />
      </PinFrame>
    </Container>
  );
}

const Container = styled.View`
  align-items: center;
`;

const PinFrame = styled.View`
  position: absolute;
`;
