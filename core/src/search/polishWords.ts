function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Say nothing about which item is meant. */
export const FILLER_WORDS = new Set(
  splitWords(
    'ul ulica ulicy w we na przy gm nr numer ew ewid ewidencyjna ewidencyjny',
  ),
);

/** Limit a query to plots. */
export const PLOT_WORDS = new Set(
  splitWords('dz dzialka dzialki parcela obr obreb obrebie ark arkusz'),
);

/** Street types and titles. Both registers and residents abbreviate or omit them. */
const TITLES = [
  'al aleja aleje alei',
  'pl plac placu',
  'os osiedle osiedlu',
  'im imienia',
  'sw swietego swietej swietych',
  'bl blogoslawionego blogoslawionej',
  'ks ksiedza ksiecia',
  'bp bpa biskupa',
  'abp abpa arcybiskupa',
  'kard kardynala',
  'dr dra doktora',
  'prof profesora',
  'inz inzyniera',
  'prez prezydenta',
  'marsz marszalka',
  'hetm hetmana',
  'gen generala',
  'plk pulkownika',
  'pplk podpulkownika',
  'mjr majora',
  'kpt kapitana',
  'rtm rotmistrza',
  'por porucznika',
  'ppor podporucznika',
].map(splitWords);

/** An item that lacks one of these can still match. */
export const OPTIONAL_WORDS = new Set([...TITLES.flat(), 'polska']);

const SYNONYM_SETS = [
  ...TITLES,
  ...[
    '1 pierwszy pierwszego',
    '2 drugi drugiego',
    '3 trzeci trzeciego',
    '11 jedenastego',
    'miasta miejski gminy',
    'basen plywalnia',
    'kosciol parafia',
    'przychodnia poradnia',
    'pkp kolejowy',
    'pks autobusowy',
  ].map(splitWords),
];

export function getSynonyms(word: string): string[] {
  return SYNONYM_SETS.find(synonyms => synonyms.includes(word)) ?? [];
}

const ENDING = '(?:i?ego|i?ej|ie|[aeiouy])';
const STEM_PATTERN = new RegExp(`^([a-z]{4,}?)${ENDING}$`);
const SUFFIX_PATTERN = new RegExp(`^(?:ow)?${ENDING}?$`);

/** `word` without its case ending, or without the "e" that "zamek" loses in "zamku". Short words stay whole. */
export function getStem(word: string): string {
  return STEM_PATTERN.exec(word)?.[1] ?? word.replace(/(...)ek$/, '$1k');
}

/** True for another case of `stem` ("policj": "policji") and for its adjective ("poczt": "pocztowy"). */
export function isFormOfStem(word: string, stem: string): boolean {
  return word.startsWith(stem) && SUFFIX_PATTERN.test(word.slice(stem.length));
}
