import {useTranslation} from 'react-i18next';

import {useServices} from '@/hooks/useServices';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import {usePlatform} from '@/platform/PlatformContext';

import {BatteryWarningSheet} from './BatteryWarningSheet';

/** The battery warning that precedes each activation of background recording. */
export function EnableBackgroundRecordingSheet({
  onClose,
}: {
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const {backgroundTask} = usePlatform();
  const {settings} = useServices();
  const runStorageWrite = useStorageWrite();

  async function handleConfirm() {
    onClose();
    await backgroundTask.requestPermission();
    runStorageWrite(() =>
      settings.update({backgroundTracking: true, batteryWarningSeen: true}),
    );
  }

  return (
    <BatteryWarningSheet
      confirmLabel={t('routes.background.confirm')}
      onConfirm={() => void handleConfirm()}
      onCancel={onClose}
    />
  );
}
