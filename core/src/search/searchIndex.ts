import type {MatchedTerm} from './rankItems';
import type {SearchGroup} from './searchGroup';

export interface SearchIndex {
  /** Every distinct word of the groups. */
  words: string[];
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
    group.nameWords.concat(group.contextWords).forEach(word => {
      const wordGroups = groupsByWord.get(word) ?? [];
      wordGroups.push(group);
      groupsByWord.set(word, wordGroups);
    });
    if (group.kind === 'address') {
      group.contextWords.forEach(word => areaWords.add(word));
    }
  });

  function filterByTerm(candidates: SearchGroup[], term: MatchedTerm) {
    const groupsWithWord = new Set(
      Array.from(term.wordCosts.keys()).flatMap(
        word => groupsByWord.get(word) ?? [],
      ),
    );
    const digits = /^\d+/.exec(term.text)?.[0];
    return candidates.filter(
      group =>
        groupsWithWord.has(group) ||
        (digits !== undefined && group.numbers.includes(digits)),
    );
  }

  return {
    words: Array.from(groupsByWord.keys()),
    areaWords,
    findCandidates: terms =>
      terms.filter(term => !term.isOptional).reduce(filterByTerm, groups),
  };
}
