import type {CoordinateFormat, CoordinatePair} from './coordinatePair';
import {parseCoordinate} from './parseCoordinate';

const MAX_TEXT_LENGTH = 500;
const MAX_DEGREES = 180;

/** Includes CS2000, so that such a pair reaches the form and gets its own error there. */
const GRID_RANGE_M = {min: 10_000, max: 10_000_000};

function detectFormat(values: number[]): CoordinateFormat | null {
  if (values.every(value => Math.abs(value) <= MAX_DEGREES)) {
    return 'wgs84';
  }
  const {min, max} = GRID_RANGE_M;
  return values.every(value => value >= min && value < max) ? 'cs92' : null;
}

function buildPair(
  firstText: string,
  secondText: string,
): CoordinatePair | null {
  const first = parseCoordinate(firstText);
  const second = parseCoordinate(secondText);
  if (!first || !second || (first.axis && first.axis === second.axis)) {
    return null;
  }
  const isEastFirst = first.axis === 'east' || second.axis === 'north';
  const [north, east] = isEastFirst
    ? [second.value, first.value]
    : [first.value, second.value];
  const format = detectFormat([north, east]);
  return format && {format, north, east};
}

/** Commas and spaces also occur within a number, so `text` is a pair only if exactly one split gives one. */
function splitPair(text: string, separator: RegExp): CoordinatePair | null {
  const [pair = null, ...otherPairs] = Array.from(
    text.matchAll(separator),
    match =>
      buildPair(
        text.slice(0, match.index),
        text.slice(match.index + match[0].length),
      ),
  ).filter(Boolean);
  return otherPairs.length === 0 ? pair : null;
}

function parseWholeText(text: string): CoordinatePair | null {
  // "52,21" is one number, but "472 314 636 947" is too large to be one.
  const singleCoordinate = parseCoordinate(text);
  if (singleCoordinate && singleCoordinate.value < GRID_RANGE_M.max) {
    return null;
  }
  return splitPair(text, /,?[\s;/]+/g) ?? splitPair(text, /,/g);
}

/** Reads two coordinates from `text` or from one of its lines. The size of the values gives their format. */
export function parseCoordinatePair(text: string): CoordinatePair | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const textWithoutBrackets = text.replace(/[()[\]]/g, '');
  const candidates = [textWithoutBrackets, ...textWithoutBrackets.split('\n')];
  return candidates.map(parseWholeText).find(Boolean) ?? null;
}
