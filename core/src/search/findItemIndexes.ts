import {matchWords} from './matchWords';
import {parseQuery} from './parseQuery';
import {type MatchedTerm, rankItems} from './rankItems';
import type {SearchIndex} from './searchIndex';
import {type SearchKind, searchKindSchema} from './searchItem';

interface Attempt {
  terms: MatchedTerm[];
  kinds: SearchKind[];
}

/** Readings of the query without one word that registers often lack. */
function getRelaxedAttempts(
  {terms, kinds}: Attempt,
  areaWords: Set<string>,
): Attempt[] {
  const [firstTerm, ...laterTerms] = terms.filter(
    term => term.type !== 'number' && !term.isOptional,
  );
  const lastTerm = laterTerms[laterTerms.length - 1];
  const attempts: Attempt[] = [];

  // The town after a public point or a plot: "policja Lublin".
  if (lastTerm && areaWords.has(lastTerm.text)) {
    attempts.push({terms: terms.filter(term => term !== lastTerm), kinds});
  }
  // A first name: "Tadeusza Kościuszki" where the street is just "Kościuszki".
  if (laterTerms.some(term => !areaWords.has(term.text))) {
    attempts.push({
      terms: terms.filter(term => term !== firstTerm),
      kinds: kinds.filter(kind => kind === 'address'),
    });
  }
  return attempts;
}

/** The search of both the phone and the server. Returns the indexes of the best items, best first. */
export function findItemIndexes(
  index: SearchIndex,
  query: string,
  requestedKind?: SearchKind,
): number[] {
  const {terms, isPlotQuery} = parseQuery(query);
  if (terms.length === 0 && !isPlotQuery) {
    return [];
  }
  const strictAttempt = {
    terms: terms.map(term => ({
      ...term,
      wordCosts: matchWords(term, index.vocabulary),
    })),
    kinds: (requestedKind ? [requestedKind] : searchKindSchema.options).filter(
      kind => kind === 'plot' || !isPlotQuery,
    ),
  };

  for (const attempt of [
    strictAttempt,
    ...getRelaxedAttempts(strictAttempt, index.areaWords),
  ]) {
    const itemIndexes = rankItems(
      attempt.terms,
      index
        .findCandidates(attempt.terms)
        .filter(group => attempt.kinds.includes(group.kind)),
    );
    if (itemIndexes.length > 0) {
      return itemIndexes;
    }
  }
  return [];
}
