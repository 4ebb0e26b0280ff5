/**
 * Cuts the objects of the top-level "features" array out of a JSON text that arrives in chunks, so that
 * JSON.parse can read them one at a time. A streaming parser written in JavaScript is several times slower.
 */
export function createFeatureSplitter() {
  let objectDepth = 0;
  let isInString = false;
  let isEscaped = false;
  /** The latest string of the top-level object. Inside a member's value, it is the member's name. */
  let memberName = '';
  let pendingText = '';
  let rootText = '';

  /** Returns whether `character` opens or closes a feature. */
  function readCharacter(character: string): boolean {
    if (isInString) {
      isInString = isEscaped || character !== '"';
      isEscaped = !isEscaped && character === '\\';
      if (isInString && objectDepth === 1) {
        memberName += character;
      }
    } else if (character === '"') {
      isInString = true;
      memberName = objectDepth === 1 ? '' : memberName;
    } else if (character === '{') {
      objectDepth += 1;
      return objectDepth === 2 && memberName === 'features';
    } else if (character === '}') {
      objectDepth -= 1;
      return objectDepth === 1 && memberName === 'features';
    }
    return false;
  }

  /** Returns the text of each feature that ends in `chunk`. */
  function splitChunk(chunk: string): string[] {
    const featureTexts: string[] = [];
    let startIndex = 0;
    for (let index = 0; index < chunk.length; index++) {
      const character = chunk.charAt(index);
      if (!readCharacter(character)) {
        continue;
      }
      if (character === '{') {
        rootText += `${pendingText}${chunk.slice(startIndex, index).trim()}null`;
        startIndex = index;
      } else {
        featureTexts.push(pendingText + chunk.slice(startIndex, index + 1));
        startIndex = index + 1;
      }
      pendingText = '';
    }
    pendingText += chunk.slice(startIndex);
    return featureTexts;
  }

  return {
    splitChunk,
    /** The text so far, with null in place of each feature. */
    getRootText: () => rootText + pendingText,
  };
}
