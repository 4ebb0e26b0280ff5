import type {LucideIcon} from 'lucide-react-native';
import styled from 'styled-components/native';

import {type ColorName, color} from '@/constants/color';
import {MIN_TOUCH_SIZE, floatingShadow, radius} from '@/constants/layout';

import {AppText} from './AppText';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANTS = {
  outline: {
    foreground: 'textPrimary',
    background: 'surface',
    border: 'outline',
  },
  brand: {foreground: 'brand', background: 'brandTint', border: 'brand'},
  floating: {
    foreground: 'textPrimary',
    background: 'surface',
    border: 'surface',
  },
} as const;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Names what a press does, after a label that states a problem. Never truncated. */
  actionLabel?: string;
  icon?: LucideIcon;
  iconColorName?: ColorName;
  /** `floating` is for chips and status pills over the map. */
  variant?: keyof typeof VARIANTS;
}

export function Chip({
  label,
  actionLabel,
  icon: Icon,
  iconColorName,
  variant = 'outline',
  ...touchableProps
}: ChipProps) {
  const {foreground, background, border} = VARIANTS[variant];

  return (
    <TouchTarget {...touchableProps}>
      <Pill
        $background={background}
        $border={border}
        style={variant === 'floating' ? floatingShadow : undefined}>
        {Icon && <Icon size={16} color={color[iconColorName ?? foreground]} />}
        <Label variant="chip" colorName={foreground} numberOfLines={1}>
          {label}
        </Label>
        {actionLabel !== undefined && (
          <AppText variant="label" colorName="brand">
            {actionLabel}
          </AppText>
        )}
      </Pill>
    </TouchTarget>
  );
}

const TouchTarget = styled(Touchable)`
  max-width: 100%;
  min-height: ${MIN_TOUCH_SIZE}px;
  justify-content: center;
`;

const Pill = styled.View<{$background: ColorName; $border: ColorName}>`
  min-height: 36px;
  padding: 4px 12px;
  flex-direction: row;
  align-items: center;
  gap: 6px;
  border: 1px solid ${({$border}) => color[$border]};
  border-radius: ${radius.pill}px;
  background-color: ${({$background}) => color[$background]};
`;

const Label = styled(AppText)`
  flex-shrink: 1;
`;
