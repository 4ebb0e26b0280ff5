import type {PlotIdParts} from './plotId';
import {isNumberToken, tokenizeText} from './tokenize';

const ROMAN_NUMERAL_PATTERN = /\b[IVX]+\b/g;
const ROMAN_UNITS = [
  '',
  'I',
  'II',
  'III',
  'IV',
  'V',
  'VI',
  'VII',
  'VIII',
  'IX',
];

/** What follows one of these words is not part of an institution's acronym. */
const NAME_TAIL_PATTERN = / (?:nr|im|imienia|w|we|z|dla|przy) .*/;

/** A tag is a word that matches only when typed in full. No token starts with "#", so none is its prefix. */
export function toTag(token: string): string {
  return `#${token}`;
}

export function isTag(word: string): boolean {
  return word.startsWith('#');
}

/** The tokens by which a query names a cadastral unit, a precinct and a map sheet. */
export function getPlotTokens({
  unit,
  precinctNumber,
  sheetNumber,
}: Partial<PlotIdParts>): string[] {
  return [
    unit ? [`unit:${unit}`] : [],
    precinctNumber ? [`precinct:${Number(precinctNumber)}`] : [],
    sheetNumber
      ? [`sheet:${sheetNumber.toLowerCase().replace(/^0+/, '')}`]
      : [],
  ].flat();
}

/** "XIV Liceum" gives "14". */
export function convertRomanNumerals(name: string): string[] {
  return (name.match(ROMAN_NUMERAL_PATTERN) ?? []).map(numeral => {
    const units = numeral.replace(/^X+/, '');
    const tenCount = numeral.length - units.length;
    return String(10 * tenCount + ROMAN_UNITS.indexOf(units));
  });
}

/** The initials of the first and of the last words: "Prywatna Szkoła Podstawowa nr 3" gives "ps", "sp" and "psp". */
export function getAcronyms(name: string): string[] {
  const initials = tokenizeText(name.replace(ROMAN_NUMERAL_PATTERN, ''))
    .filter(token => !isNumberToken(token))
    .join(' ')
    .replace(NAME_TAIL_PATTERN, '')
    .replace(/\B\w| /g, '');

  const acronyms = new Set<string>();
  for (let length = 2; length <= initials.length; length++) {
    acronyms.add(initials.slice(0, length)).add(initials.slice(-length));
  }
  return [...acronyms];
}
