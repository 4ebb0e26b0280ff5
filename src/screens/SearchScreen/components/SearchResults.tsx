import type {SearchItem} from '@okolica/core/search/searchItem';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';

import type {SearchQuery} from '@/api/fetchSearchResults';
import {EmptyState} from '@/components/EmptyState';
import {ScreenBody} from '@/components/ScreenBody';
import {SkeletonList} from '@/components/SkeletonList';

import {useSearchResults} from '../hooks/useSearchResults';
import {OutdatedNotice} from './OutdatedNotice';
import {ResultList} from './ResultList';
import {SearchUnavailable} from './SearchUnavailable';

interface SearchResultsProps {
  query: SearchQuery;
  onSelect: (item: SearchItem) => void;
  onClearFilter: () => void;
}

export function SearchResults({
  query,
  onSelect,
  onClearFilter,
}: SearchResultsProps) {
  const {t} = useTranslation();
  const {data, isError, isPlaceholderData, refetch} = useSearchResults(query);

  // An earlier query's "Nothing found" would read as the answer to this one.
  if (!data || (isPlaceholderData && data.items.length === 0)) {
    return (
      <ScreenBody>
        {isError ? (
          <SearchUnavailable onRetry={() => void refetch()} />
        ) : (
          <SkeletonList rowCount={6} />
        )}
      </ScreenBody>
    );
  }

  const notice = data.isFromCache ? <OutdatedNotice /> : null;
  if (data.items.length === 0) {
    return (
      <ScreenBody>
        {notice}
        <EmptyState
          icon={SearchX}
          title={t('search.empty.title')}
          description={t(`search.empty.${query.kind ?? 'all'}`)}
          action={
            query.kind && {
              label: t('search.empty.searchAll'),
              onPress: onClearFilter,
            }
          }
        />
      </ScreenBody>
    );
  }

  return (
    <ResultList
      items={data.items}
      query={data.query}
      header={notice}
      onSelect={onSelect}
    />
  );
}
