import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import type {SearchQuery} from '@/api/fetchSearchResults';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';

const DEBOUNCE_MS = 150;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** Each query has its own key, so a late response cannot replace a newer one. */
export function useSearchResults({text, kind}: SearchQuery) {
  const {search} = useServices();
  const isOnline = useIsOnline();
  const indexManifest = useObservable(search.indexManifest);
  const debouncedText = useDebouncedText(text);
  const query = {text: isOnline ? debouncedText : text, kind};

  return useQuery({
    queryKey: ['search', query, isOnline, indexManifest?.generation],
    queryFn: async ({signal}) => ({
      ...(await search.findItems(query, signal)),
      query,
    }),
    networkMode: 'always',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
