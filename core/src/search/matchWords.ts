import {COST} from './costs';
import type {QueryTerm} from './parseQuery';
import {getStem, getSynonyms, isFormOfStem} from './polishWords';
import {isTag, toTag} from './tags';
import {isNumberToken} from './tokenize';
import type {Vocabulary} from './vocabulary';

const MIN_TYPO_LENGTH = 5;

/** The cost of each word that a term can stand for. */
export type WordCosts = Map<string, number>;

/** True when `word` starts with `text` but for one wrong, extra, missing or swapped letter. */
function startsWithOneTypo(word: string, text: string): boolean {
  let index = 0;
  while (index < text.length && text[index] === word[index]) {
    index++;
  }
  const rest = text.slice(index + 1);
  return (
    word.startsWith(rest, index + 1) ||
    word.startsWith(rest, index) ||
    word.startsWith(text.slice(index), index + 1) ||
    (text[index] === word[index + 1] &&
      text[index + 1] === word[index] &&
      word.startsWith(rest.slice(1), index + 2))
  );
}

function findCorrections(text: string, words: string[]): string[] {
  // One typo leaves one of these two pairs intact, which rules out most words quickly.
  const firstPair = text.slice(0, 2);
  const laterPair = text.slice(3, 5);
  return words.filter(
    word =>
      word.length >= text.length - 1 &&
      (word.startsWith(firstPair) || word.includes(laterPair)) &&
      !isTag(word) &&
      startsWithOneTypo(word, text),
  );
}

/** Typos are considered only for a word that starts none of `words`, so "Makowa" never finds "Łąkowa". */
export function matchWords(
  {text, type}: QueryTerm,
  {words, wordsByInitial}: Vocabulary,
): WordCosts {
  const costs: WordCosts = new Map();
  const stem = getStem(text);
  const firstLetters = text.slice(0, 3);
  const similarWords = (wordsByInitial.get(text.charAt(0)) ?? []).filter(word =>
    word.startsWith(firstLetters),
  );
  const completions = similarWords.filter(word => word.startsWith(text));

  // From the highest cost to the lowest, so that the best reading of a word is kept.
  if (
    type === 'word' &&
    text.length >= MIN_TYPO_LENGTH &&
    completions.length === 0
  ) {
    for (const word of findCorrections(text, words)) {
      const isWholeWord = word.length <= text.length + 1;
      costs.set(word, isWholeWord ? COST.typo : COST.typoInPrefix);
    }
  }
  similarWords
    .filter(word => isFormOfStem(word, stem))
    .forEach(word => costs.set(word, COST.otherWordForm));
  completions.forEach(word =>
    costs.set(word, type === 'number' ? COST.numberPrefix : COST.wordPrefix),
  );
  getSynonyms(text).forEach(word =>
    costs.set(isNumberToken(word) ? toTag(word) : word, COST.synonym),
  );
  return costs.set(text, 0).set(toTag(text), 0);
}
