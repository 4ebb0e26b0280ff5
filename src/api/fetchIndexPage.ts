import {AxiosError, type AxiosInstance, isAxiosError} from 'axios';
import {z} from 'zod';

/** Both limits allow for a server that sends the whole index in one response. */
const PAGE_TIMEOUT_MS = 60_000;
const MAX_PAGE_BYTES = 60_000_000;

/** Only the query of the link is followed, so the download never leaves `API_URL`. */
const NEXT_LINK_PATTERN = /\?([^>]*)>\s*;\s*rel="?next\b/;

const headersSchema = z.object({
  etag: z.string().optional(),
  link: z.string().default(''),
  'x-total-count': z.coerce.number().optional(),
  'x-total-bytes': z.coerce.number().optional(),
});

interface IndexPageRequest {
  query: string;
  /** The ETag of the copy that the caller already has. */
  knownEtag?: string;
  maxBytes: number;
  signal: AbortSignal;
}

/** A server without paging sends one page and none of the optional fields. */
export interface IndexPage {
  /** Not validated: a caller does that in short steps. */
  items: unknown[];
  etag?: string;
  nextQuery?: string;
  totalCount?: number;
}

export class IndexTooLargeError extends Error {
  constructor(
    readonly maxBytes: number,
    readonly sizeBytes?: number,
  ) {
    super(`The search index exceeds maxBytes (${maxBytes}).`);
  }
}

function isOversizedResponse(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    error.code === AxiosError.ERR_BAD_RESPONSE &&
    !error.response
  );
}

/** Returns null when the index still has `knownEtag`. */
export async function fetchIndexPage(
  apiClient: AxiosInstance,
  {query, knownEtag, maxBytes, signal}: IndexPageRequest,
): Promise<IndexPage | null> {
  const response = await apiClient
    .get<unknown>(`/search/index?${query}`, {
      headers: {'If-None-Match': knownEtag},
      maxContentLength: Math.min(maxBytes, MAX_PAGE_BYTES),
      timeout: PAGE_TIMEOUT_MS,
      signal,
      validateStatus: status => status === 200 || status === 304,
    })
    .catch((error: unknown) => {
      throw isOversizedResponse(error)
        ? new IndexTooLargeError(maxBytes)
        : error;
    });

  const headers = headersSchema.parse({...response.headers});
  // The system's HTTP cache can turn a 304 into a 200.
  if (response.status === 304 || (knownEtag && headers.etag === knownEtag)) {
    return null;
  }
  if ((headers['x-total-bytes'] ?? 0) > maxBytes) {
    throw new IndexTooLargeError(maxBytes, headers['x-total-bytes']);
  }
  return {
    items: z.array(z.unknown()).parse(response.data),
    etag: headers.etag,
    nextQuery: NEXT_LINK_PATTERN.exec(headers.link)?.[1],
    totalCount: headers['x-total-count'],
  };
}
