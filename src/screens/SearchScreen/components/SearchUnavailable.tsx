import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {useIsOnline} from '@/hooks/useIsOnline';

/** Neither the server nor an offline copy can answer. */
export function SearchUnavailable({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const cause = isOnline ? 'unavailable' : 'offline';

  return (
    <EmptyState
      isError
      icon={isOnline ? CloudOff : WifiOff}
      title={t(`search.${cause}.title`)}
      description={t(`search.${cause}.description`)}
      action={{label: t('common.retry'), icon: RefreshCw, onPress: onRetry}}
    />
  );
}
