import type {MatchedTerm} from './rankItems';
import type {SearchGroup} from './searchGroup';
import {type Vocabulary, appendToList, createVocabulary} from './vocabulary';

export interface SearchIndex {
  vocabulary: Vocabulary;
  /** The words of districts and localities. */
  areaWords: Set<string>;
  /** The groups that can match `terms`, in the order of their items. Ranking rejects those that do not. */
  findCandidates: (terms: MatchedTerm[]) => SearchGroup[];
}

/** An inverted index: for each word, the groups that have it. */
export function createSearchIndex(groups: SearchGroup[]): SearchIndex {
  const groupsByWord = new Map<string, SearchGroup[]>();
  const areaWords = new Set<string>();
  groups.forEach(group => {
    group.nameWords
      .concat(group.contextWords)
      .forEach(word => appendToList(groupsByWord, word, group));
    if (group.kind === 'address') {
      group.contextWords.forEach(word => areaWords.add(word));
    }
  });

  function getGroupsWithWord({wordCosts}: MatchedTerm): SearchGroup[] {
    const lists = Array.from(
      wordCosts.keys(),
      word => groupsByWord.get(word) ?? [],
    );
    return ([] as SearchGroup[]).concat(...lists);
  }

  function getGroupsWithNumber(term: MatchedTerm): SearchGroup[] {
    const groupsWithWord = new Set(getGroupsWithWord(term));
    const numberStart = ` ${term.text}`;
    return groups.filter(
      group => group.numbers.includes(numberStart) || groupsWithWord.has(group),
    );
  }

  /** Uses the rarest word of the query, or its number when it has no word. */
  function findCandidates(terms: MatchedTerm[]): SearchGroup[] {
    const [fewestGroups] = terms
      .filter(term => term.type !== 'number' && !term.isOptional)
      .map(getGroupsWithWord)
      .sort((first, second) => first.length - second.length);
    if (fewestGroups) {
      return Array.from(new Set(fewestGroups)).sort(
        (first, second) => first.firstItemIndex - second.firstItemIndex,
      );
    }
    return terms[0] ? getGroupsWithNumber(terms[0]) : groups;
  }

  return {
    vocabulary: createVocabulary(Array.from(groupsByWord.keys())),
    areaWords,
    findCandidates,
  };
}
