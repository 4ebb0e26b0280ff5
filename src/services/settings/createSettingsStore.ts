import {COORDINATE_FORMATS} from '@okolica/core/coordinates/coordinatePair';
import {languageSchema} from '@okolica/core/language';
import {z} from 'zod';

import type {Platform} from '@/platform/Platform';
import {createStoredValue} from '@/storage/createStoredValue';
import type {Observable} from '@/utils/observable';

const settingsSchema = z.object({
  language: languageSchema,
  coordFormat: z.enum(COORDINATE_FORMATS),
  backgroundTracking: z.boolean(),
  batteryWarningSeen: z.boolean(),
  recentSearches: z.array(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore extends Observable<Settings> {
  /** Throws, and changes nothing, when the write fails. */
  update: (changes: Partial<Settings>) => void;
}

export function createSettingsStore({
  userStorage,
  deviceLocale,
}: Platform): SettingsStore {
  const {get, set, subscribe} = createStoredValue<Settings>({
    storage: userStorage,
    key: 'settings',
    schema: settingsSchema,
    defaultValue: {
      language: /^pl\b/i.test(deviceLocale) ? 'pl' : 'en',
      coordFormat: 'wgs84',
      backgroundTracking: false,
      batteryWarningSeen: false,
      recentSearches: [],
    },
  });
  return {get, subscribe, update: changes => set({...get(), ...changes})};
}
