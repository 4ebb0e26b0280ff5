import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {color} from '@/constants/color';

import {AppText} from './AppText';
import {Column, Row} from './Stack';

export interface FormFieldProps {
  label: string;
  isOptional?: boolean;
  /** Shown at the end of the label line, such as "5/1000". */
  counter?: string;
  error?: string;
}

export function FormField({
  label,
  isOptional = false,
  counter,
  error,
  children,
}: PropsWithChildren<FormFieldProps>) {
  const {t} = useTranslation();

  return (
    <Column $gap={8}>
      <Row $gap={8}>
        <Row $gap={4} $isFlexible $canWrap>
          <AppText variant="label">{label}</AppText>
          {isOptional && (
            <AppText variant="caption" colorName="textMuted">
              {t('common.optional')}
            </AppText>
          )}
        </Row>
        {counter !== undefined && (
          <AppText variant="caption" colorName="textMuted">
            {counter}
          </AppText>
        )}
      </Row>
      {children}
      {error !== undefined && (
        <Row $gap={6} accessible role="alert" aria-live="polite">
          <CircleAlert size={14} color={color.danger} />
          <Column $isFlexible>
            <AppText variant="caption" colorName="danger">
              {error}
            </AppText>
          </Column>
        </Row>
      )}
    </Column>
  );
}
