import {useMemo} from 'react';

import {type Formatters, createFormatters} from '@/i18n/formatters';

import {useSetting} from './useSetting';

export function useFormatters(): Formatters {
  const language = useSetting('language');
  return useMemo(() => createFormatters(language), [language]);
}
