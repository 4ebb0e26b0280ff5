import {FILLER_WORDS, OPTIONAL_WORDS, PLOT_WORDS} from './polishWords';
import {getPlotTokens} from './tags';
import {isNumberToken, tokenizeText} from './tokenize';

export const MAX_QUERY_LENGTH = 200;

export interface QueryTerm {
  text: string;
  /** A `plotScope` names a cadastral unit, a precinct or a map sheet. */
  type: 'word' | 'number' | 'plotScope';
  isOptional: boolean;
}

interface ParsedQuery {
  terms: QueryTerm[];
  isPlotQuery: boolean;
}

/** Also matches an identifier that is still being typed. */
const PLOT_ID_PREFIX_PATTERN =
  /(\d{6}_\d)(?:\.(\d{4})(?:\.AR_([^.\s]+)|\.AR?_?$)?|\.\d*$)?/i;
const PRECINCT_PATTERN = /\b(?:obr(?:eb|ebie)? |(?=0\d{3}))(\d{1,4})(?= |$)/;
const SHEET_PATTERN = /\b(?:ar|ark|arkusz|am|km)(?: mapy)? (\d+)(?= |$)/;
const FLAT_PATTERN =
  /(\d[a-z]?)(?: ?m| lok| lokal| mieszk[a-z]*)(?: \d+[a-z]?(?= |$))/;
/** "i", "w" and "z" are words, and "m" starts a flat number. */
const HOUSE_LETTER_PATTERN = /(\d) ([a-hj-ln-v])(?= |$)/;
const UNFINISHED_DATE_PATTERN = /^\d+ [a-z]$/;
const POSTCODE_PATTERN = /^\d{2}-\d{3}$/;

/** A lone token is kept, since it can be the start of a name: "ul" of "Ułanów". */
function removeWords(tokens: string[], words: Set<string>): string[] {
  return tokens.length > 1 ? tokens.filter(token => !words.has(token)) : tokens;
}

/** Joins "12 a" and removes the flat number, but leaves "11 l", the start of "11 Listopada". */
function normalizeHouseNumber(text: string): string {
  return UNFINISHED_DATE_PATTERN.test(text)
    ? text
    : text.replace(HOUSE_LETTER_PATTERN, '$1$2').replace(FLAT_PATTERN, '$1');
}

function isOptionalToken(token: string): boolean {
  return isNumberToken(token)
    ? POSTCODE_PATTERN.test(token)
    : token.length === 1 || OPTIONAL_WORDS.has(token);
}

function createTerms(tokens: string[]): QueryTerm[] {
  const hasRequiredWord = tokens.some(
    token => !isNumberToken(token) && !isOptionalToken(token),
  );
  return tokens.map(token => ({
    text: token,
    type: isNumberToken(token) ? 'number' : 'word',
    isOptional: hasRequiredWord && isOptionalToken(token),
  }));
}

export function parseQuery(query: string): ParsedQuery {
  const [, unit, precinctNumber, sheetNumber] =
    PLOT_ID_PREFIX_PATTERN.exec(query) ?? [];
  const tokens = tokenizeText(query.replace(PLOT_ID_PREFIX_PATTERN, ' '));
  const text = removeWords(tokens, FILLER_WORDS).join(' ');

  const scopeTerms = getPlotTokens({
    unit,
    precinctNumber: precinctNumber ?? PRECINCT_PATTERN.exec(text)?.[1],
    sheetNumber: sheetNumber ?? SHEET_PATTERN.exec(text)?.[1],
  }).map((token): QueryTerm => ({
    text: token,
    type: 'plotScope',
    isOptional: false,
  }));
  const isPlotQuery =
    scopeTerms.length > 0 ||
    removeWords(tokens, PLOT_WORDS).length < tokens.length;
  const otherTokens = normalizeHouseNumber(
    text.replace(PRECINCT_PATTERN, '').replace(SHEET_PATTERN, ''),
  )
    .split(' ')
    .filter(token => token !== '' && !(isPlotQuery && PLOT_WORDS.has(token)));

  return {terms: [...scopeTerms, ...createTerms(otherTokens)], isPlotQuery};
}
