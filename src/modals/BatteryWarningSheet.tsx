import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from './ConfirmSheet';

interface BatteryWarningSheetProps extends PropsWithChildren {
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function BatteryWarningSheet(sheetProps: BatteryWarningSheetProps) {
  const {t} = useTranslation();

  return (
    <ConfirmSheet
      icon={BatteryWarning}
      tone="warning"
      title={t('routes.battery.title')}
      description={t('routes.battery.description')}
      {...sheetProps}
    />
  );
}
