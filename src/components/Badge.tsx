import type {LucideIcon} from 'lucide-react-native';
import styled from 'styled-components/native';

import {type ColorName, type Tone, color, toneColors} from '@/constants/color';
import {radius} from '@/constants/layout';

import {AppText} from './AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({label, tone, icon: Icon}: BadgeProps) {
  const {foreground, background} = toneColors[tone];

  return (
    <Container $background={background}>
      {Icon && <Icon size={13} color={color[foreground]} />}
      <AppText variant="badge" colorName={foreground}>
        {label}
      </AppText>
    </Container>
  );
}

const Container = styled.View<{$background: ColorName}>`
  padding: 3px 7px;
  flex-direction: row;
  align-items: center;
  gap: 4px;
  border-radius: ${radius.badge}px;
  background-color: ${({$background}) => color[$background]};
`;
