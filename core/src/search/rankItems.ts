import {COST} from './costs';
import {ANY_NUMBER, getNumberRules, selectItemIndexes} from './matchNumbers';
import type {WordCosts} from './matchWords';
import type {QueryTerm} from './parseQuery';
import type {SearchGroup} from './searchGroup';

export const MAX_RESULT_COUNT = 50;

export interface MatchedTerm extends QueryTerm {
  wordCosts: WordCosts;
}

/** The items of `group` that `substring` selects all match at `cost`. */
interface GroupMatch {
  group: SearchGroup;
  substring: string;
  cost: number;
}

function getLowestCost({wordCosts}: MatchedTerm, words: string[]): number {
  return words.reduce(
    (lowest, word) => Math.min(lowest, wordCosts.get(word) ?? Infinity),
    Infinity,
  );
}

/** The cost of reading every term as a word of `group`; Infinity when a required one is absent. */
function getWordsCost(terms: MatchedTerm[], group: SearchGroup): number {
  return terms.reduce(
    (sum, term) =>
      sum +
      (term.type === 'number' ? COST.numberInName : 0) +
      Math.min(
        getLowestCost(term, group.nameWords),
        getLowestCost(term, group.contextWords) + COST.contextWord,
        term.isOptional ? COST.missingOptionalTerm : Infinity,
      ),
    0,
  );
}

/** Reads the query as a name alone, such as "3 Maja". */
function matchWholeGroups(
  terms: MatchedTerm[],
  groups: SearchGroup[],
): GroupMatch[] {
  // In "3 Maja 3" both numbers match the street's name, but one of them is the house.
  const hasItemNumber =
    terms.filter(term => term.type === 'number' && !term.isOptional).length > 1;
  return groups
    .filter(group => group.kind === 'poi' || !hasItemNumber)
    .map(group => ({
      group,
      substring: ANY_NUMBER,
      cost: getWordsCost(terms, group),
    }));
}

/** Reads `numberTerm` as the house or plot number, and the other terms as words. */
function matchNumberedItems(
  numberTerm: MatchedTerm,
  terms: MatchedTerm[],
  groups: SearchGroup[],
): GroupMatch[] {
  const otherTerms = terms.filter(term => term !== numberTerm);
  const nextTerm = terms[terms.indexOf(numberTerm) + 1];
  const rules = getNumberRules(numberTerm.text, otherTerms.length > 0);

  return groups.flatMap(group => {
    const isBeforeName =
      nextTerm && getLowestCost(nextTerm, group.nameWords) < Infinity;
    const wordsCost =
      getWordsCost(otherTerms, group) +
      (isBeforeName ? COST.numberBeforeName : 0);
    return rules[group.kind].map(({substring, cost}) => ({
      group,
      substring,
      cost: wordsCost + cost,
    }));
  });
}

/** The indexes of the best items of `groups`, by cost and then in the order of `groups`. */
export function rankItems(
  terms: MatchedTerm[],
  groups: SearchGroup[],
): number[] {
  const matches = terms
    .filter(term => term.type === 'number')
    .flatMap(term => matchNumberedItems(term, terms, groups))
    .concat(matchWholeGroups(terms, groups))
    .filter(match => match.cost < Infinity);

  // Costs are small integers, so a bucket for each sorts thousands of matches in one pass.
  const matchesByCost: GroupMatch[][] = [];
  matches.forEach(match => (matchesByCost[match.cost] ??= []).push(match));

  const itemIndexes = new Set<number>();
  for (const {group, substring} of matchesByCost.flat()) {
    selectItemIndexes(group, substring, MAX_RESULT_COUNT).forEach(itemIndex =>
      itemIndexes.add(itemIndex),
    );
    if (itemIndexes.size >= MAX_RESULT_COUNT) {
      break;
    }
  }
  return Array.from(itemIndexes).slice(0, MAX_RESULT_COUNT);
}
