import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator} from 'react-native';
import styled from 'styled-components/native';

import {type ColorName, color} from '@/constants/color';
import {radius} from '@/constants/layout';

import {AppText} from './AppText';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'brand', foreground: 'surface'},
  secondary: {background: 'fill', foreground: 'textPrimary'},
  danger: {background: 'danger', foreground: 'surface'},
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  const {background, foreground} = VARIANTS[variant];

  return (
    <Container
      $background={background}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}>
      {isBusy && <ActivityIndicator aria-hidden color={color[foreground]} />}
      {!isBusy && Icon && <Icon size={20} color={color[foreground]} />}
      <Label variant="rowTitle" colorName={foreground} isCentered>
        {label}
      </Label>
    </Container>
  );
}

const Container = styled(Touchable)<{$background: ColorName}>`
  min-height: 52px;
  padding: 4px 12px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  border-radius: ${radius.control}px;
  background-color: ${({$background}) => color[$background]};
`;

const Label = styled(AppText)`
  flex-shrink: 1;
`;
