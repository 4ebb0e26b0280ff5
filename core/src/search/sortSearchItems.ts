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

/**
 * Puts the items of one street or map sheet next to each other, which keeps the groups few.
 * This order also breaks ties between results: public points, shorter names and lower numbers come first.
 */
export function sortSearchItems(items: SearchItem[]): SearchItem[] {
  return items
    .map(item => ({item, key: getSortKey(item)}))
    .sort(
      (first, second) =>
        Number(first.key > second.key) - Number(first.key < second.key),
    )
    .map(({item}) => item);
}
