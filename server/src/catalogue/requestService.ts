import axios from 'axios';

import {OperatorError} from '../OperatorError';

const TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 20_000_000;

function describeFailure(error: unknown): string {
  if (axios.isCancel(error)) {
    return `No response within ${TIMEOUT_MS / 1000} s`;
  }
  if (axios.isAxiosError(error) && error.response) {
    return `HTTP ${error.response.status}`;
  }
  return (error as Error).message;
}

/** Returns the response body. Follows redirects. */
export async function requestService(url: string): Promise<Buffer> {
  try {
    const response = await axios.get<Buffer>(url, {
      responseType: 'arraybuffer',
      maxContentLength: MAX_RESPONSE_BYTES,
      // Unlike axios's `timeout`, a signal also ends a slow download.
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return response.data;
  } catch (error) {
    throw new OperatorError(describeFailure(error));
  }
}

export async function requestText(url: string): Promise<string> {
  return new TextDecoder().decode(await requestService(url));
}
