export interface Vocabulary {
  words: string[];
  wordsByInitial: Map<string, string[]>;
}

export function createVocabulary(words: string[]): Vocabulary {
  const wordsByInitial = new Map<string, string[]>();
  words.forEach(word => appendToList(wordsByInitial, word.charAt(0), word));
  return {words, wordsByInitial};
}

export function appendToList<Value>(
  lists: Map<string, Value[]>,
  key: string,
  value: Value,
): void {
  const list = lists.get(key);
  if (list) {
    list.push(value);
  } else {
    lists.set(key, [value]);
  }
}
