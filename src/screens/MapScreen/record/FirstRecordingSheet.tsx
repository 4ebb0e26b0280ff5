import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Column, Row} from '@/components/Stack';
import {Toggle} from '@/components/Toggle';
import {color} from '@/constants/color';
import {radius} from '@/constants/layout';
import {useServices} from '@/hooks/useServices';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import {BatteryWarningSheet} from '@/modals/BatteryWarningSheet';

interface FirstRecordingSheetProps {
  onContinue: () => void;
  onClose: () => void;
}

/** The battery warning before the first recording, with the choice of background recording. */
export function FirstRecordingSheet({
  onContinue,
  onClose,
}: FirstRecordingSheetProps) {
  const {t} = useTranslation();
  const {settings} = useServices();
  const runStorageWrite = useStorageWrite();
  const [backgroundTracking, setBackgroundTracking] = useState(false);

  function handleConfirm() {
    onClose();
    if (
      runStorageWrite(() =>
        settings.update({backgroundTracking, batteryWarningSeen: true}),
      )
    ) {
      onContinue();
    }
  }

  return (
    <BatteryWarningSheet
      confirmLabel={t('routes.battery.continue')}
      onConfirm={handleConfirm}
      onCancel={onClose}>
      <Option $gap={12}>
        <Column $gap={2} $isFlexible>
          <AppText variant="rowTitle">{t('routes.background.title')}</AppText>
          <AppText variant="caption" colorName="textMuted">
            {t('routes.background.subtitle')}
          </AppText>
        </Column>
        <Toggle
          label={t('routes.background.title')}
          isOn={backgroundTracking}
          onChange={setBackgroundTracking}
        />
      </Option>
    </BatteryWarningSheet>
  );
}

const Option = styled(Row)`
  padding: 12px 16px;
  border: 1px solid ${color.outline};
  border-radius: ${radius.control}px;
`;
