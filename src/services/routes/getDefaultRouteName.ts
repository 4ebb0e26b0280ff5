import type {TFunction} from 'i18next';

/** Names a route after the local time of day. */
export function getDefaultRouteName(t: TFunction): string {
  const hour = new Date().getHours();
  if (hour < 5 || hour >= 22) {
    return t('routes.defaultName.night');
  }
  if (hour < 12) {
    return t('routes.defaultName.morning');
  }
  return hour < 18
    ? t('routes.defaultName.afternoon')
    : t('routes.defaultName.evening');
}
