import {COST} from './costs';
import type {SearchGroup} from './searchGroup';
import type {SearchKind} from './searchItem';

/** Selects the items of a group whose entry in `numbers` contains `substring`. */
export interface NumberRule {
  substring: string;
  cost: number;
}

export const ANY_NUMBER = ' ';

/** The ways in which a typed number can be a house or plot number. None of them changes a digit. */
export function getNumberRules(
  number: string,
  hasName: boolean,
): Record<SearchKind, NumberRule[]> {
  const exact = {substring: ` ${number} `, cost: 0};
  const plotRules = [
    exact,
    {substring: ` ${number}/`, cost: COST.numberPart},
    {substring: ` ${number}`, cost: COST.numberPrefix},
  ];
  const numberWithoutFlat = number.replace(/\/[^/]+$/, '');
  const addressRules = [
    ...plotRules,
    {substring: ` ${numberWithoutFlat} `, cost: COST.numberPart},
    {substring: ` ${number}-`, cost: COST.numberPart},
    {substring: `-${number} `, cost: COST.secondNumber},
    {substring: `/${number} `, cost: COST.secondNumber},
  ];

  return {
    poi: [],
    plot: plotRules,
    address: hasName
      ? addressRules
      : [{...exact, cost: COST.addressWithoutName}],
  };
}

/** The indexes of the first `limit` items that `substring` selects. */
export function selectItemIndexes(
  {numbers, firstItemIndex}: SearchGroup,
  substring: string,
  limit: number,
): number[] {
  const itemIndexes: number[] = [];
  let itemIndex = firstItemIndex;
  let entryEnd = numbers.indexOf(' ', 1);
  let matchStart = numbers.indexOf(substring);

  while (matchStart >= 0 && entryEnd >= 0 && itemIndexes.length < limit) {
    if (matchStart < entryEnd) {
      itemIndexes.push(itemIndex);
      matchStart = numbers.indexOf(substring, entryEnd);
    }
    itemIndex++;
    entryEnd = numbers.indexOf(' ', entryEnd + 1);
  }
  return itemIndexes;
}
