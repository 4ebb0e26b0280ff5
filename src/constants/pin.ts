export const PIN_SIZE = {width: 36, height: 46} as const;

/** SVG outline of a pin, with its head centred on (18, 18) and its tip at the bottom edge. */
export const PIN_PATH =
  'M18 44.5C18 44.5 2 30.5 2 18a16 16 0 0 1 32 0C34 30.5 18 44.5 18 44.5Z';
