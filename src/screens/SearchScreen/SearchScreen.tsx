import {MAX_QUERY_LENGTH} from '@okolica/core/search/parseQuery';
import type {SearchItem, SearchKind} from '@okolica/core/search/searchItem';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Screen} from '@/components/Screen';
import {SearchField} from '@/components/SearchField';
import {useMapActions} from '@/hooks/useMapActions';
import {getSearchItemTarget} from '@/map/getSearchItemTarget';

import {KindFilter} from './components/KindFilter';
import {RecentSearches} from './components/RecentSearches';
import {SearchResults} from './components/SearchResults';
import {useRecentSearches} from './hooks/useRecentSearches';

export function SearchScreen() {
  const {t} = useTranslation();
  const {showOnMap} = useMapActions();
  const {addSearch} = useRecentSearches();
  const [text, setText] = useState('');
  const [kind, setKind] = useState<SearchKind>();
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
      <KindFilter kind={kind} onChange={setKind} />
      {queryText === '' ? (
        <RecentSearches onSelect={setText} />
      ) : (
        <SearchResults
          query={{text: queryText, kind}}
          onSelect={handleSelect}
          onClearFilter={() => setKind(undefined)}
        />
      )}
    </Screen>
  );
}
