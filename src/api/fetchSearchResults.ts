import {
  type SearchItem,
  type SearchKind,
  searchItemSchema,
} from '@okolica/core/search/searchItem';
import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import {z} from 'zod';

const searchResultsSchema = z.array(searchItemSchema);

export interface SearchQuery {
  text: string;
  /** Absent for all kinds. */
  kind?: SearchKind;
}

export async function fetchSearchResults(
  apiClient: AxiosInstance,
  {text, kind}: SearchQuery,
  config: Pick<AxiosRequestConfig, 'signal' | 'timeout'>,
): Promise<SearchItem[]> {
  const {data} = await apiClient.get<unknown>('/search', {
    ...config,
    params: {q: text, kind},
  });
  return searchResultsSchema.parse(data);
}
