import type {Settings} from '@/services/settings/createSettingsStore';

import {useObservableSelector} from './useObservable';
import {useServices} from './useServices';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useObservableSelector(
    useServices().settings,
    settings => settings[name],
  );
}
