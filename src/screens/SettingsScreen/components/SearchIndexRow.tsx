import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import styled from 'styled-components/native';
import {P, match} from 'ts-pattern';

import {IconButton} from '@/components/IconButton';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {color} from '@/constants/color';
import {MIN_TOUCH_SIZE} from '@/constants/layout';
import {useFormatters} from '@/hooks/useFormatters';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';

export function SearchIndexRow() {
  const {t} = useTranslation();
  const {formatBytes, formatDate} = useFormatters();
  const {search} = useServices();
  const isOnline = useIsOnline();
  const copy = useObservable(search.indexManifest);
  const update = useObservable(search.indexUpdate);
  const isBusy = ['checking', 'downloading'].includes(update.status);
  const hasFailed = ['failed', 'storageFull'].includes(update.status);

  const copyText = copy
    ? t('search.index.stored', {
        date: formatDate(copy.downloadedAt),
        size: formatBytes(copy.sizeBytes),
      })
    : t('search.index.missing');
  const updateText = match(update)
    .with({status: 'idle'}, () =>
      isOnline || copy ? null : t('search.index.offline'),
    )
    .with({status: 'downloading'}, ({progress}) =>
      t('search.index.downloading', {percent: Math.round(progress * 100)}),
    )
    .with({status: 'waitingForWifi', sizeBytes: P.number}, ({sizeBytes}) =>
      t('search.index.waitingForWifiWithSize', {size: formatBytes(sizeBytes)}),
    )
    .otherwise(({status}) => t(`search.index.${status}`));

  return (
    <ListRow
      leading={
        <IconTile icon={Search} tone={hasFailed ? 'warning' : 'brand'} />
      }
      title={t('search.index.title')}
      subtitle={updateText ? `${copyText}\n${updateText}` : copyText}
      trailing={
        isBusy ? (
          <Spinner aria-label={t('common.loading')} color={color.brand} />
        ) : (
          <IconButton
            variant="filled"
            icon={copy ? RefreshCw : Download}
            label={t(copy ? 'search.index.refresh' : 'search.index.download')}
            colorName="brand"
            isDisabled={!isOnline}
            onPress={() => void search.updateIndex()}
          />
        )
      }
    />
  );
}

const Spinner = styled(ActivityIndicator)`
  width: ${MIN_TOUCH_SIZE}px;
`;
