/** The whole ranking. An item's cost is the sum over the query's terms; an exact match costs 0, and the lowest sum is first. */
export const COST = {
  synonym: 1,
  wordPrefix: 3,
  otherWordForm: 4,
  typo: 6,
  typoInPrefix: 8,
  missingOptionalTerm: 5,
  /** Added when the word is in the item's district, locality or address, not in its name. */
  contextWord: 8,
  /** Added so that "Kopernika 2" is the house before it is "Szkoła nr 2 im. Kopernika". */
  numberInName: 1,

  /** "12" for plot 12/1 or house 12-14, and "12/3" for flat 3 of house 12. */
  numberPart: 2,
  /** "12" for 12A or 120. */
  numberPrefix: 6,
  /** "12" for house 10-12 or the corner house 10/12. */
  secondNumber: 7,
  /** Added so that "3 Maja 1" is house 1 before it is house 3 of "1 Maja". */
  numberBeforeName: 7,
  /** Added so that a number alone is a plot before it is a house. */
  addressWithoutName: 3,
} as const;
