import type {LucideIcon} from 'lucide-react-native';
import styled from 'styled-components/native';

import {type ColorName, color} from '@/constants/color';
import {MIN_TOUCH_SIZE, floatingShadow, radius} from '@/constants/layout';

import {Touchable, type TouchableProps} from './Touchable';

const VARIANTS = {
  plain: {size: 44, iconSize: 22, background: 'transparent'},
  filled: {size: 36, iconSize: 18, background: color.fill},
  floating: {size: 48, iconSize: 22, background: color.surface},
};

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof VARIANTS;
  colorName?: ColorName;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  colorName = 'textPrimary',
  ...touchableProps
}: IconButtonProps) {
  const {size, iconSize, background} = VARIANTS[variant];

  return (
    <TouchTarget aria-label={label} {...touchableProps}>
      <Disc
        $size={size}
        $background={background}
        style={variant === 'floating' ? floatingShadow : undefined}>
        <Icon size={iconSize} color={color[colorName]} />
      </Disc>
    </TouchTarget>
  );
}

const TouchTarget = styled(Touchable)`
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
`;

const Disc = styled.View<{$size: number; $background: string}>`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.pill}px;
  background-color: ${({$background}) => $background};
`;
