import {foldText} from '../text/foldText';
import type {SearchItem} from './searchItem';
import {splitItem} from './splitItem';

const KIND_ORDER = {poi: 0, address: 1, plot: 2};

function getSortKey(item: SearchItem): string {
  const {name, scope, number} = splitItem(item);
  const fields =
    item.kind === 'plot'
      ? [scope, name]
      : [name.split(' ').length, name, scope];
  return foldText(
    [KIND_ORDER[item.kind], ...fields, number].join('\t'),
  ).replace(/\d+/g, digits => digits.padStart(6, '0'));
}

function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/**
 * Puts the items of one street or map sheet next to each other, which keeps the groups few.
 * This order also breaks ties between results: public points, shorter names and lower numbers come first.
 */
export function sortSearchItems(items: SearchItem[]): SearchItem[] {
  return items
    .map(item => ({item, key: getSortKey(item)}))
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(({item}) => item);
}
