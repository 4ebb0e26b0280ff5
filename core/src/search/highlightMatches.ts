import {foldText} from '../text/foldText';
import {matchWords} from './matchWords';
import {type QueryTerm, parseQuery} from './parseQuery';
import {TOKEN_PATTERN} from './tokenize';
import {createVocabulary} from './vocabulary';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

function getMatchLength(token: string, term: QueryTerm): number {
  if (token.startsWith(term.text)) {
    return term.text.length;
  }
  const isHouseOfFlat = term.text.startsWith(`${token}/`);
  return isHouseOfFlat || matchWords(term, createVocabulary([token])).has(token)
    ? token.length
    : 0;
}

/** Splits `label` into the parts that `query` matches and the parts between them. */
export function highlightMatches(label: string, query: string): TextSegment[] {
  const {terms} = parseQuery(query);
  // Folding composed text keeps every letter at its index.
  const text = label.normalize('NFC');
  const segments: TextSegment[] = [];
  let segmentStart = 0;

  for (const {0: token, index} of foldText(text).matchAll(TOKEN_PATTERN)) {
    const matchEnd =
      index + Math.max(0, ...terms.map(term => getMatchLength(token, term)));
    if (matchEnd > index) {
      segments.push(
        {text: text.slice(segmentStart, index), isMatch: false},
        {text: text.slice(index, matchEnd), isMatch: true},
      );
      segmentStart = matchEnd;
    }
  }
  segments.push({text: text.slice(segmentStart), isMatch: false});
  return segments.filter(segment => segment.text !== '');
}
