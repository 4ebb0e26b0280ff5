import {createReadStream} from 'node:fs';

import {OperatorError} from '../../OperatorError';

export function createEncodingError(encoding = 'UTF-8'): OperatorError {
  return new OperatorError(
    `the text is not valid ${encoding}. Name its encoding with --encoding, such as --encoding windows-1250.`,
  );
}

/** Yields the text of a file in chunks, without a byte order mark. */
export async function* readText(
  filePath: string,
  encoding?: string,
): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, {fatal: true});
  try {
    for await (const chunk of createReadStream(filePath)) {
      yield decoder.decode(chunk as Buffer, {stream: true});
    }
    yield decoder.decode();
  } catch (error) {
    const {code} = error as NodeJS.ErrnoException;
    throw code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
      ? createEncodingError(encoding)
      : error;
  }
}
