import {COORDINATE_FORMATS} from '@okolica/core/coordinates/coordinatePair';
import type {Language} from '@okolica/core/language';
import {useTranslation} from 'react-i18next';

import {FormField} from '@/components/FormField';
import {SegmentedControl} from '@/components/SegmentedControl';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import type {Settings} from '@/services/settings/createSettingsStore';

/** Not translated, so that a user finds their language whichever one is active. */
const LANGUAGE_OPTIONS: {value: Language; label: string}[] = [
  {value: 'pl', label: 'Polski'},
  {value: 'en', label: 'English'},
];

export function DisplaySettings() {
  const {t} = useTranslation();
  const {settings} = useServices();
  const {language, coordFormat} = useObservable(settings);
  const runStorageWrite = useStorageWrite();

  function updateSettings(changes: Partial<Settings>) {
    runStorageWrite(() => settings.update(changes));
  }

  return (
    <>
      <FormField label={t('settings.language')}>
        <SegmentedControl
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={value => updateSettings({language: value})}
        />
      </FormField>
      <FormField label={t('settings.coordinateFormat')}>
        <SegmentedControl
          options={COORDINATE_FORMATS.map(value => ({
            value,
            label: t(`coordinates.formats.${value}.option`),
          }))}
          value={coordFormat}
          onChange={value => updateSettings({coordFormat: value})}
        />
      </FormField>
    </>
  );
}
