import RouteIcon from 'lucide-react-native/icons/route';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {Toggle} from '@/components/Toggle';
import {useServices} from '@/hooks/useServices';
import {useSetting} from '@/hooks/useSetting';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import {EnableBackgroundRecordingSheet} from '@/modals/EnableBackgroundRecordingSheet';

export function BackgroundRecordingRow() {
  const {t} = useTranslation();
  const {settings} = useServices();
  const isEnabled = useSetting('backgroundTracking');
  const runStorageWrite = useStorageWrite();
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  function handleChange(isOn: boolean) {
    if (isOn) {
      setIsWarningOpen(true);
    } else {
      runStorageWrite(() => settings.update({backgroundTracking: false}));
    }
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={RouteIcon} />}
        title={t('routes.background.title')}
        subtitle={t('routes.background.subtitle')}
        trailing={
          <Toggle
            label={t('routes.background.title')}
            isOn={isEnabled}
            onChange={handleChange}
          />
        }
      />
      {isWarningOpen && (
        <EnableBackgroundRecordingSheet
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}
