import {z} from 'zod';

import {parsePlotId} from './plotId';
import {FILLER_WORDS} from './polishWords';
import {type SearchItem, searchKindSchema} from './searchItem';
import {splitItem} from './splitItem';
import {convertRomanNumerals, getAcronyms, getPlotTokens, toTag} from './tags';
import {isNumberToken, tokenizeText} from './tokenize';

/** A check of each word would slow the first offline query, and indexing throws on one that is not text. */
const wordsSchema = z.custom<string[]>(Array.isArray);

export const searchGroupSchema = z.object({
  kind: searchKindSchema,
  nameWords: wordsSchema,
  /** The words of the district, the locality and a public point's address. */
  contextWords: wordsSchema,
  firstItemIndex: z.number(),
  /** The number of each item, between spaces: " 1 1a 2 ". One string loads far faster than an array. */
  numbers: z.string(),
});

/** Consecutive items that differ only in their number: a street's houses or a map sheet's plots. A public point is a group of one. */
export type SearchGroup = z.infer<typeof searchGroupSchema>;

function getNameWords(item: SearchItem, name: string): string[] {
  const tokens = tokenizeText(name);
  const numerals = convertRomanNumerals(name);
  if (item.kind === 'poi') {
    return [...tokens, ...[...numerals, ...getAcronyms(name)].map(toTag)];
  }
  // As a tag, the 11 of "11 Listopada" is not completed from house number 1.
  return [
    ...tokens.map(token => (isNumberToken(token) ? toTag(token) : token)),
    ...[...numerals, ...getPlotTokens(parsePlotId(item.id) ?? {})].map(toTag),
  ];
}

function getContextWords(context: string): string[] {
  return tokenizeText(context).filter(token => !FILLER_WORDS.has(token));
}

/** Takes the items one at a time, so that a phone can build its groups during the download. */
export function createGroupBuilder() {
  const groups: SearchGroup[] = [];
  let current: {key: string; group: SearchGroup} | undefined;
  let itemCount = 0;

  function addItem(item: SearchItem): void {
    const {name, scope, number} = splitItem(item);
    const context = [item.subtitle, item.locality, item.address].join(' ');
    const key = [item.kind, name, scope, context].join('\n');

    if (current?.key !== key) {
      const group = {
        kind: item.kind,
        nameWords: getNameWords(item, name),
        contextWords: item.kind === 'plot' ? [] : getContextWords(context),
        firstItemIndex: itemCount,
        numbers: ' ',
      };
      groups.push(group);
      current = {key, group};
    }
    const numberParts = tokenizeText(number.replace(/ /g, ''));
    current.group.numbers += `${numberParts.join('/')} `;
    itemCount++;
  }

  return {groups, addItem};
}

export function buildGroups(items: SearchItem[]): SearchGroup[] {
  const {groups, addItem} = createGroupBuilder();
  items.forEach(addItem);
  return groups;
}
