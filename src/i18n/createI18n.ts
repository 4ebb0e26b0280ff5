import type {Language} from '@okolica/core/language';
import {createInstance, type i18n} from 'i18next';

import {en} from './en';
import {pl} from './pl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof pl};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {pl: {translation: pl}, en: {translation: en}},
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
