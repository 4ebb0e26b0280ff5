import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/hooks/useServices';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import {usePlatform} from '@/platform/PlatformContext';

import {ConfirmSheet} from './ConfirmSheet';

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
    <ConfirmSheet
      icon={BatteryWarning}
      tone="warning"
      title={t('routes.battery.title')}
      description={t('routes.battery.description')}
      confirmLabel={t('routes.background.confirm')}
      onConfirm={() => void handleConfirm()}
      onCancel={onClose}
    />
  );
}
