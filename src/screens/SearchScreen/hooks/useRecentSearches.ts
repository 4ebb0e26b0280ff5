import {foldText} from '@okolica/core/text/foldText';

import {useServices} from '@/hooks/useServices';
import {useSetting} from '@/hooks/useSetting';
import {useStorageWrite} from '@/hooks/useStorageWrite';

const MAX_RECENT_SEARCH_COUNT = 10;

export function useRecentSearches() {
  const {settings} = useServices();
  const recentSearches = useSetting('recentSearches');
  const runStorageWrite = useStorageWrite();

  function getOtherSearches(text: string): string[] {
    return recentSearches.filter(other => foldText(other) !== foldText(text));
  }

  function saveSearches(searches: string[]): void {
    runStorageWrite(() =>
      settings.update({
        recentSearches: searches.slice(0, MAX_RECENT_SEARCH_COUNT),
      }),
    );
  }

  function addSearch(text: string): void {
    if (text !== '') {
      saveSearches([text, ...getOtherSearches(text)]);
    }
  }

  function removeSearch(text: string): void {
    saveSearches(getOtherSearches(text));
  }

  return {recentSearches, addSearch, removeSearch};
}
