import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import styled from 'styled-components/native';

import {Screen} from '@/components/Screen';
import {SearchField} from '@/components/SearchField';
import {SegmentedControl} from '@/components/SegmentedControl';
import {SCREEN_PADDING} from '@/constants/layout';
import {useMapActions} from '@/hooks/useMapActions';
import {getSearchItemTarget} from '@/map/getSearchItemTarget';
import {MAX_QUERY_LENGTH} from '@okolica/core/search/parseQuery';
import type {SearchItem} from '@okolica/core/search/searchItem';

import {RecentSearches} from './components/RecentSearches';
import {SearchResults} from './components/SearchResults';
import {useRecentSearches} from './hooks/useRecentSearches';

const FILTERS = ['all', 'poi', 'plot', 'address'] as const;

export function SearchScreen() {
  const {t} = useTranslation();
  const {showOnMap} = useMapActions();
  const {addSearch} = useRecentSearches();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const queryText = text.trim();

  function handleSelect(item: SearchItem) {
    addSearch(queryText);
    Keyboard.dismiss();
    showOnMap({type: 'searchResult', item}, getSearchItemTarget(item));
  }

  return (
    <Screen
      title={
        <SearchField
          autoFocus
          maxLength={MAX_QUERY_LENGTH}
          placeholder={t('map.search')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => addSearch(queryText)}
        />
      }>
      <FilterBar>
        <SegmentedControl
          options={FILTERS.map(value => ({
            value,
            label: t(`search.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </FilterBar>
      {queryText === '' ? (
        <RecentSearches onSelect={setText} />
      ) : (
        <SearchResults
          query={{text: queryText, kind: filter === 'all' ? undefined : filter}}
          onSelect={handleSelect}
          onClearFilter={() => setFilter('all')}
        />
      )}
    </Screen>
  );
}

const FilterBar = styled.View`
  padding: 4px ${SCREEN_PADDING}px 8px;
`;
