import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {MIN_TOUCH_SIZE, radius} from '@/constants/layout';
import {typography} from '@/constants/typography';

import {IconButton} from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(inputProps: SearchFieldProps) {
  const {t} = useTranslation();

  return (
    <Container>
      <Search size={18} color={color.textMuted} />
      <Input
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={color.textMuted}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          label={t('common.clearText')}
          colorName="textMuted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Container>
  );
}

const Container = styled.View`
  padding-left: 12px;
  flex-direction: row;
  align-items: center;
  border-radius: ${radius.control}px;
  background-color: ${color.fill};
`;

const Input = styled.TextInput`
  min-width: 0;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 0 8px;
  flex: 1;
  outline-style: solid;
  outline-width: 0;
  font-family: '${typography.body.family}';
  font-size: ${typography.body.size}px;
  color: ${color.textPrimary};
`;
