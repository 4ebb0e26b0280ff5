import type {AxiosInstance} from 'axios';
import type {i18n} from 'i18next';

import type {Platform} from '@/platform/Platform';

import type {SettingsStore} from './settings/createSettingsStore';

export interface ServiceDependencies {
  platform: Platform;
  apiClient: AxiosInstance;
  settings: SettingsStore;
  i18n: i18n;
}
