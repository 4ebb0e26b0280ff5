import type {SearchItem} from '@okolica/core/search/searchItem';

export function SearchResultSheet(_props: {item: SearchItem}) {
  return null;
}
