import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import {useSetting} from '@/hooks/useSetting';
import {EnableBackgroundRecordingSheet} from '@/modals/EnableBackgroundRecordingSheet';
import {usePlatform} from '@/platform/PlatformContext';

/** Says that recording is limited to the foreground. Renders nothing when it is not. */
export function BackgroundNotice({
  hasLeftForeground,
}: {
  hasLeftForeground: boolean;
}) {
  const {t} = useTranslation();
  const {openAppSettings} = usePlatform();
  const status = useObservable(useServices().routes.backgroundStatus);
  const isEnabled = useSetting('backgroundTracking');
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const text = hasLeftForeground
    ? t('routes.notice.leftForeground')
    : t('routes.notice.foregroundOnly');

  if (isEnabled) {
    return status === 'denied' ? (
      <Notice
        tone="warning"
        text={`${text} ${t('routes.notice.backgroundDenied')}`}
        action={{
          label: t('common.openSystemSettings'),
          onPress: () => void openAppSettings(),
        }}
      />
    ) : null;
  }
  if (!hasLeftForeground) {
    return <Notice text={text} />;
  }
  return (
    <>
      <Notice
        tone="warning"
        text={text}
        action={{
          label: t('routes.background.enable'),
          onPress: () => setIsWarningOpen(true),
        }}
      />
      {isWarningOpen && (
        <EnableBackgroundRecordingSheet
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}
