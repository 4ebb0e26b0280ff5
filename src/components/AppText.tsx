import type {TextProps} from 'react-native';
import styled from 'styled-components/native';

import {type ColorName, color} from '@/constants/color';
import {type TextVariant, typography} from '@/constants/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  colorName?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  colorName = 'textPrimary',
  isCentered = false,
  ...textProps
}: AppTextProps) {
  return (
    <StyledText
      $variant={variant}
      $colorName={colorName}
      $isCentered={isCentered}
      {...textProps}
    />
  );
}

const StyledText = styled.Text<{
  $variant: TextVariant;
  $colorName: ColorName;
  $isCentered: boolean;
}>`
  font-family: '${({$variant}) => typography[$variant].family}';
  font-size: ${({$variant}) => typography[$variant].size}px;
  line-height: ${({$variant}) => typography[$variant].lineHeight}px;
  color: ${({$colorName}) => color[$colorName]};
  text-align: ${({$isCentered}) => ($isCentered ? 'center' : 'left')};
  ${({$variant}) => $variant === 'readout' && 'font-variant: tabular-nums;'}
`;
