import {reportCategorySchema} from '@okolica/core/reports/reportInput';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {OptionGroup} from '@/components/OptionGroup';
import {REPORT_CATEGORY_ICONS} from '@/components/reports/categoryIcons';

import type {ReportForm} from '../hooks/useReportForm';

export function CategoryField({control}: Pick<ReportForm, 'control'>) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'category'});

  return (
    <OptionGroup
      label={t('reports.form.category')}
      options={reportCategorySchema.options.map(category => ({
        value: category,
        label: t(`reports.categories.${category}`),
        icon: REPORT_CATEGORY_ICONS[category],
      }))}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error && t('reports.form.categoryRequired')}
    />
  );
}
