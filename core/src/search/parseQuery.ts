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
  /(\d[a-z]?)(?:(?: ?m| kl| klatka| lok| lokal| mieszk| mieszkani[ae]) \d+[a-z]?)+(?= |$)/;
/** "i" and "z" are words, and "m" starts a flat number. */
const HOUSE_LETTER_PATTERN = /(\d) ([a-hj-ln-y])(?= |$)/;
const UNFINISHED_DATE_PATTERN = /^\d+ [a-z]$/;
const POSTCODE_PATTERN = /^\d{2}-\d{3}$/;

/** When nothing else is left the last token stays, since it can be the start of a name: "ul. Na". */
function removeFillerWords(tokens: string[]): string[] {
  const otherTokens = tokens.filter(token => !FILLER_WORDS.has(token));
  return otherTokens.length > 0 ? otherTokens : tokens.slice(-1);
}

/** Joins "12 a" and removes the flat number, but leaves "11 l", the start of "11 Listopada". */
function normalizeHouseNumber(text: string): string {
  return UNFINISHED_DATE_PATTERN.test(text)
    ? text
    : text.replace(HOUSE_LETTER_PATTERN, '$1$2').replace(FLAT_PATTERN, '$1');
}

function createTerms(
  tokens: string[],
  townWord: string | undefined,
): QueryTerm[] {
  const terms = tokens.map((text): QueryTerm =>
    isNumberToken(text)
      ? {text, type: 'number', isOptional: POSTCODE_PATTERN.test(text)}
      : {
          text,
          type: 'word',
          isOptional:
            text.length === 1 || text === townWord || OPTIONAL_WORDS.has(text),
        },
  );
  const hasRequiredWord = terms.some(
    term => term.type === 'word' && !term.isOptional,
  );
  return hasRequiredWord
    ? terms
    : terms.map(term => ({...term, isOptional: false}));
}

export function parseQuery(query: string): ParsedQuery {
  const [, unit, precinctNumber, sheetNumber] =
    PLOT_ID_PREFIX_PATTERN.exec(query) ?? [];
  const tokens = tokenizeText(query.replace(PLOT_ID_PREFIX_PATTERN, ' '));
  const text = removeFillerWords(tokens).join(' ');

  const scopeTerms = getPlotTokens({
    unit,
    precinctNumber: precinctNumber ?? PRECINCT_PATTERN.exec(text)?.[1],
    sheetNumber: sheetNumber ?? SHEET_PATTERN.exec(text)?.[1],
  }).map((token): QueryTerm => ({
    text: token,
    type: 'plotScope',
    isOptional: false,
  }));
  // "dz" alone can be the start of a name.
  const isPlotQuery =
    scopeTerms.length > 0 ||
    (tokens.length > 1 && tokens.some(token => PLOT_WORDS.has(token)));
  const otherTokens = normalizeHouseNumber(
    text.replace(PRECINCT_PATTERN, '').replace(SHEET_PATTERN, ''),
  )
    .split(' ')
    .filter(token => token !== '' && !(isPlotQuery && PLOT_WORDS.has(token)));
  // Only some institutions have "w Lublinie" in their name.
  const townWord = / we? ([a-z]+)$/.exec(tokens.join(' '))?.[1];

  return {
    terms: [...scopeTerms, ...createTerms(otherTokens, townWord)],
    isPlotQuery,
  };
}
