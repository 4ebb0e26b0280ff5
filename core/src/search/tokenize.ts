import {foldText} from '../text/foldText';

/** A word, or a number with its letter and parts: `12`, `12a`, `1234/5`, `10-12`. */
export const TOKEN_PATTERN =
  /[a-z]+|\d+(?:[a-z]{1,2}\b)?(?:[/-]\d+(?:[a-z]{1,2}\b)?)*/g;

export function isNumberToken(token: string): boolean {
  return /^\d/.test(token);
}

/** Splits names and queries alike into lower-case tokens without diacritics. */
export function tokenizeText(text: string): string[] {
  return (
    foldText(text)
      .replace(/ *[/\\] */g, '/')
      .replace(/ *[-–] */g, '-')
      // An ordinal ending: "3-go Maja".
      .replace(/(\d)[- ]?(?:t?e)?go\b/g, '$1')
      .match(TOKEN_PATTERN) ?? []
  );
}
