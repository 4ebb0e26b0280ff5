/** Latitude and X are `north`; longitude and Y are `east`. */
export type Axis = 'north' | 'east';

export interface ParsedCoordinate {
  value: number;
  /** The number of digits that were written after the decimal separator. */
  decimalCount: number;
  /** Set when the text names its axis, as in "Y=636947" or "52.1°N". */
  axis?: Axis;
}

const AXIS_BY_LETTER: Partial<Record<string, Axis>> = {
  N: 'north',
  S: 'north',
  X: 'north',
  E: 'east',
  W: 'east',
  Y: 'east',
};

/** An axis letter, a sign, the magnitude, a hemisphere letter. */
const COORDINATE = /^(?:([NSEWXY]) ?[:=]? ?)?([-+]?) ?(.+?) ?([NSEW])?$/;

/** The integer part and the fraction, each optionally in groups of three digits, and a unit. */
const DECIMAL =
  /^(\d{1,3}(?: \d{3})+|\d+)(?:[.,](\d{3} \d{3}[ \d]*|\d*))? ?[°M]?$/;

/** Degrees, minutes and optional seconds. */
const SEXAGESIMAL =
  /^(\d+) ?° ?([0-5]?\d(?:\.\d+)?) ?['′’](?: ?([0-5]?\d(?:\.\d+)?) ?(?:["″”]|''))?$/;

function parseDecimal(text: string): ParsedCoordinate | null {
  const [, integerPart, fraction = ''] = DECIMAL.exec(text) ?? [];
  if (integerPart === undefined) {
    return null;
  }
  return {
    value: Number(`${integerPart}.${fraction}`.replaceAll(' ', '')),
    decimalCount: fraction.replaceAll(' ', '').length,
  };
}

function parseSexagesimal(text: string): ParsedCoordinate | null {
  const [, degrees, minutes, seconds = 0] =
    SEXAGESIMAL.exec(text.replaceAll(',', '.')) ?? [];
  if (degrees === undefined) {
    return null;
  }
  return {
    value: Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600,
    decimalCount: 0,
  };
}

/** Reads one coordinate without checking its range. Returns `null` when `text` is not one number. */
export function parseCoordinate(text: string): ParsedCoordinate | null {
  const normalizedText = text
    .trim()
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-');
  const [, prefix, sign, digits = '', suffix] =
    COORDINATE.exec(normalizedText) ?? [];
  const magnitude = parseDecimal(digits) ?? parseSexagesimal(digits);
  if (!magnitude || (prefix && suffix)) {
    return null;
  }

  const letter = prefix ?? suffix ?? '';
  const isNegative = sign === '-' || letter === 'S' || letter === 'W';
  return {
    value: isNegative ? -magnitude.value : magnitude.value,
    decimalCount: magnitude.decimalCount,
    axis: AXIS_BY_LETTER[letter],
  };
}
