import {type Ref, useState} from 'react';
import type {TextInput, TextInputProps} from 'react-native';
import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {radius} from '@/constants/layout';
import {typography} from '@/constants/typography';

import {FormField, type FormFieldProps} from './FormField';

interface TextFieldProps
  extends FormFieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  ref?: Ref<TextInput>;
  onBlur?: () => void;
}

export function TextField({
  label,
  isOptional,
  counter,
  error,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? color.brand : color.inputBorder;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FormField
      label={label}
      isOptional={isOptional}
      counter={counter}
      error={error}>
      <Input
        $borderColor={error ? color.danger : validBorderColor}
        $borderWidth={error || isFocused ? 2 : 1}
        aria-label={label}
        placeholderTextColor={color.textMuted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...inputProps}
      />
    </FormField>
  );
}

const Input = styled.TextInput<{$borderColor: string; $borderWidth: number}>`
  min-height: ${({multiline}) => (multiline ? 104 : 52)}px;
  padding: ${({$borderWidth}) => 15 - $borderWidth}px;
  border: ${({$borderWidth}) => $borderWidth}px solid
    ${({$borderColor}) => $borderColor};
  border-radius: ${radius.control}px;
  outline-style: solid;
  outline-width: 0;
  font-family: '${typography.body.family}';
  font-size: ${typography.body.size}px;
  color: ${color.textPrimary};
`;
