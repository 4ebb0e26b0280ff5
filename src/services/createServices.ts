import {createApiClient} from '@/api/createApiClient';
import {createI18n} from '@/i18n/createI18n';
import type {Platform} from '@/platform/Platform';
import {migrateStorage} from '@/storage/migrateStorage';
import {type Unsubscribe, combineUnsubscribes} from '@/utils/observable';

import {createLayerServices} from './layers/createLayerServices';
import {createLocationService} from './location/createLocationService';
import {createPlaceStore} from './places/createPlaceStore';
import {createReportServices} from './reports/createReportServices';
import {createRouteServices} from './routes/createRouteServices';
import {createSearchServices} from './search/createSearchServices';
import {createSettingsStore} from './settings/createSettingsStore';

/** Reads the stored state. No timer, request or subscription exists before `startServices`. */
export function createServices(platform: Platform) {
  migrateStorage(platform.userStorage);

  const settings = createSettingsStore(platform);
  const i18n = createI18n(settings.get().language);
  const apiClient = createApiClient(platform, () => settings.get().language);
  const dependencies = {platform, apiClient, settings, i18n};
  const location = createLocationService(dependencies);

  return {
    apiClient,
    i18n,
    settings,
    location,
    layers: createLayerServices(dependencies),
    places: createPlaceStore(dependencies),
    reports: createReportServices(dependencies),
    routes: createRouteServices({...dependencies, location}),
    search: createSearchServices(dependencies),
  };
}

export type Services = ReturnType<typeof createServices>;

/** Starts the work that outlives screens, and returns the function that stops it. */
export function startServices(services: Services): Unsubscribe {
  return combineUnsubscribes([
    services.settings.subscribe(({language}) => {
      if (language !== services.i18n.language) {
        void services.i18n.changeLanguage(language);
      }
    }),
    services.location.start(),
    services.layers.start(),
    services.reports.start(),
    services.routes.start(),
    services.search.start(),
  ]);
}
