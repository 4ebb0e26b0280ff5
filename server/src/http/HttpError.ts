import type {Language} from '@okolica/core/language';

export type LocalizedMessage = Record<Language, string>;

/** A refusal whose message is shown to the resident in their language. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly localizedMessage: LocalizedMessage,
  ) {
    super(localizedMessage.en);
  }
}
