import {
  DESCRIPTION_LENGTH,
  normalizeDescription,
} from '@okolica/core/reports/reportInput';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {TextField} from '@/components/TextField';

import type {ReportForm} from '../hooks/useReportForm';

/** Has no `maxLength`, which would silently truncate pasted text. */
export function DescriptionField({control}: Pick<ReportForm, 'control'>) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'description'});
  const {min, max} = DESCRIPTION_LENGTH;
  const length = Array.from(normalizeDescription(field.value)).length;

  return (
    <TextField
      ref={field.ref}
      multiline
      // iOS then scrolls the form, not the field, to keep the caret above the keyboard.
      scrollEnabled={false}
      label={t('reports.form.description')}
      placeholder={t('reports.form.descriptionPlaceholder')}
      counter={`${length}/${max}`}
      value={field.value}
      onChangeText={field.onChange}
      error={
        length > max
          ? t('reports.form.descriptionTooLong', {max})
          : fieldState.error && t('reports.form.descriptionTooShort', {min})
      }
    />
  );
}
