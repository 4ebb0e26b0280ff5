import {findItemIndexes} from '@okolica/core/search/findItemIndexes';
import {buildGroups} from '@okolica/core/search/searchGroup';
import {createSearchIndex} from '@okolica/core/search/searchIndex';
import {
  type SearchItem,
  searchKindSchema,
} from '@okolica/core/search/searchItem';

import type {FakeHttp, FakeResponse} from '../fakes/FakeHttp';

interface PublicationOptions {
  version?: string;
  totalBytes?: number;
  /** Replaces the response for a page number. */
  pageFaults?: Record<number, FakeResponse>;
}

/** Serves `items` from both search endpoints, with one item on each page of the index. */
export function publishSearchItems(
  http: FakeHttp,
  items: SearchItem[],
  {version = 'v1', totalBytes = 1000, pageFaults = {}}: PublicationOptions = {},
): void {
  const index = createSearchIndex(buildGroups(items));
  const etag = `"${version}"`;

  http.setHandler('/search', ({url: {searchParams}}) => {
    const kind = searchKindSchema.safeParse(searchParams.get('kind')).data;
    const itemIndexes = findItemIndexes(
      index,
      searchParams.get('q') ?? '',
      kind,
    );
    return {data: itemIndexes.map(itemIndex => items[itemIndex])};
  });

  http.setHandler('/search/index', ({url, headers}) => {
    if (headers.get('If-None-Match') === etag) {
      return {status: 304};
    }
    const page = Number(url.searchParams.get('page'));
    const link = `</search/index?page=${page + 1}>; rel="next"`;
    return (
      pageFaults[page] ?? {
        data: items.slice(page - 1, page),
        headers: {
          etag,
          'x-total-count': String(items.length),
          'x-total-bytes': String(totalBytes),
          ...(page < items.length && {link}),
        },
      }
    );
  });
}
