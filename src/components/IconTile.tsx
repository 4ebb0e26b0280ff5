import type {LucideIcon} from 'lucide-react-native';
import styled from 'styled-components/native';

import {type ColorName, type Tone, color, toneColors} from '@/constants/color';
import {radius} from '@/constants/layout';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon: Icon,
  tone = 'brand',
  size = 40,
}: IconTileProps) {
  const {foreground, background} = toneColors[tone];

  return (
    <Container $background={background} $size={size}>
      <Icon size={size / 2} color={color[foreground]} />
    </Container>
  );
}

const Container = styled.View<{$background: ColorName; $size: number}>`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.tile}px;
  background-color: ${({$background}) => color[$background]};
`;
