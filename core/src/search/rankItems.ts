import {COST} from './costs';
import {ANY_NUMBER, getNumberRules, selectItemIndexes} from './matchNumbers';
import type {WordCosts} from './matchWords';
import type {QueryTerm} from './parseQuery';
import type {SearchGroup} from './searchGroup';

export const MAX_RESULT_COUNT = 50;

export interface MatchedTerm extends QueryTerm {
  wordCosts: WordCosts;
}

/** Records that the items of `group` which `substring` selects match at `cost`. */
type AddMatch = (group: SearchGroup, substring: string, cost: number) => void;

function getLowestCost({wordCosts}: MatchedTerm, words: string[]): number {
  let lowestCost = Infinity;
  for (const word of words) {
    const cost = wordCosts.get(word);
    if (cost !== undefined && cost < lowestCost) {
      lowestCost = cost;
    }
  }
  return lowestCost;
}

/** The cost of reading every term as a word of `group`; Infinity when a required one is absent. */
function getWordsCost(terms: MatchedTerm[], group: SearchGroup): number {
  let cost = 0;
  for (const term of terms) {
    cost += term.type === 'number' ? COST.numberInName : 0;
    cost += Math.min(
      getLowestCost(term, group.nameWords),
      getLowestCost(term, group.contextWords) + COST.contextWord,
      term.isOptional ? COST.missingOptionalTerm : Infinity,
    );
    if (cost === Infinity) {
      break;
    }
  }
  return cost;
}

/** Reads the query as a name alone, such as "3 Maja". */
function matchWholeGroups(
  terms: MatchedTerm[],
  groups: SearchGroup[],
  addMatch: AddMatch,
): void {
  // In "3 Maja 3" both numbers match the street's name, but one of them is the house.
  const hasItemNumber =
    terms.filter(term => term.type === 'number' && !term.isOptional).length > 1;

  for (const group of groups) {
    if (group.kind === 'poi' || !hasItemNumber) {
      addMatch(group, ANY_NUMBER, getWordsCost(terms, group));
    }
  }
}

/** Reads `numberTerm` as the house or plot number, and the other terms as words. */
function matchNumberedItems(
  numberTerm: MatchedTerm,
  terms: MatchedTerm[],
  groups: SearchGroup[],
  addMatch: AddMatch,
): void {
  const otherTerms = terms.filter(term => term !== numberTerm);
  const nextTerm = terms[terms.indexOf(numberTerm) + 1];
  const rules = getNumberRules(numberTerm.text, otherTerms.length > 0);

  for (const group of groups) {
    const isBeforeName =
      nextTerm && getLowestCost(nextTerm, group.nameWords) < Infinity;
    const wordsCost =
      getWordsCost(otherTerms, group) +
      (isBeforeName ? COST.numberBeforeName : 0);
    for (const rule of rules[group.kind]) {
      addMatch(group, rule.substring, wordsCost + rule.cost);
    }
  }
}

/** The indexes of the best items of `groups`, by cost and then in the order of `groups`. */
export function rankItems(
  terms: MatchedTerm[],
  groups: SearchGroup[],
): number[] {
  // Costs are small integers, so a bucket for each sorts thousands of matches in one pass.
  const matchesByCost: {group: SearchGroup; substring: string}[][] = [];
  const addMatch: AddMatch = (group, substring, cost) => {
    if (cost < Infinity) {
      (matchesByCost[cost] ??= []).push({group, substring});
    }
  };
  terms
    .filter(term => term.type === 'number')
    .forEach(term => matchNumberedItems(term, terms, groups, addMatch));
  matchWholeGroups(terms, groups, addMatch);

  const itemIndexes = new Set<number>();
  for (const matches of matchesByCost.filter(Boolean)) {
    for (const {group, substring} of matches) {
      for (const itemIndex of selectItemIndexes(
        group,
        substring,
        MAX_RESULT_COUNT,
      )) {
        itemIndexes.add(itemIndex);
        if (itemIndexes.size === MAX_RESULT_COUNT) {
          return Array.from(itemIndexes);
        }
      }
    }
  }
  return Array.from(itemIndexes);
}
