import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';

export function UnreadableRecordsNotice({count}: {count: number}) {
  const {t} = useTranslation();

  return count > 0 ? (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      text={t('common.unreadableRecords', {count})}
    />
  ) : null;
}
