import {foldText} from '@okolica/core/text/foldText';

import {OperatorError} from '../OperatorError';
import type {Dataset, FieldAliases} from './datasets/Dataset';
import {GEOMETRY_ALIASES} from './geometrySource';

/** The index of the column that holds each field. */
export type ColumnMapping = Map<string, number>;

/** Column names by field, from `--field`. */
export type FieldOverrides = Record<string, string>;

/** Returns the indexes of the columns that match the best of `aliases`. */
type FindColumns = (aliases: string[]) => number[];

const MIN_TRUNCATED_NAME_LENGTH = 7;

/** Drops case, diacritics, punctuation and a bracketed remark: "Szerokość (WGS84)" becomes "szerokosc". */
function normalizeName(name: string): string {
  return foldText(name).replace(/[([].*[)\]]|[^a-z0-9]/g, '');
}

function createColumnFinder(columns: string[]): FindColumns {
  const candidates = columns.map((column, index) => {
    const name = normalizeName(column);
    // A Shapefile cuts names to 10 bytes, and a Polish letter takes one or two.
    const canBeTruncated =
      column.length <= 10 &&
      Buffer.byteLength(column) >= 9 &&
      name.length >= MIN_TRUNCATED_NAME_LENGTH;
    return {index, name, canBeTruncated};
  });

  return aliases => {
    const matchesByRank = aliases
      .map(normalizeName)
      .flatMap(alias => [
        candidates.filter(({name}) => name === alias),
        candidates.filter(
          ({name, canBeTruncated}) => canBeTruncated && alias.startsWith(name),
        ),
      ]);
    const bestMatches = matchesByRank.find(matches => matches.length > 0) ?? [];
    return bestMatches.map(({index}) => index);
  };
}

export function getAliases(dataset: Dataset): FieldAliases {
  return {...dataset.aliases, ...GEOMETRY_ALIASES[dataset.geometryType]};
}

export function countKnownColumns(
  columns: string[],
  dataset: Dataset,
  overrides: FieldOverrides,
): number {
  const findColumns = createColumnFinder(columns);
  return [
    ...Object.values(getAliases(dataset)),
    ...Object.values(overrides).map(name => [name]),
  ].filter(aliases => findColumns(aliases).length > 0).length;
}

export function mapColumns(
  columns: string[],
  dataset: Dataset,
  overrides: FieldOverrides,
): ColumnMapping {
  const findColumns = createColumnFinder(columns);
  const mapping: ColumnMapping = new Map();
  for (const [field, aliases] of Object.entries(getAliases(dataset))) {
    const override = overrides[field];
    const indexes =
      override && columns.includes(override)
        ? [columns.indexOf(override)]
        : findColumns(override ? [override] : aliases);
    if (indexes.length > 1) {
      const names = indexes.map(index => `"${columns[index]}"`).join(' and ');
      throw new OperatorError(
        `the columns ${names} could each be ${field}. Rename one, or choose with --field ${field}=COLUMN.`,
      );
    }
    if (indexes[0] !== undefined) {
      mapping.set(field, indexes[0]);
    } else if (override) {
      throw new OperatorError(
        `there is no column "${override}" for --field ${field}.`,
      );
    }
  }

  const missingFields = dataset.requiredFields.find(
    fields => !fields.some(field => mapping.has(field)),
  );
  if (missingFields) {
    throw new OperatorError(
      `no column is recognised as ${missingFields.join(' or ')}. Name it with --field ${missingFields[0]}=COLUMN.`,
    );
  }
  return mapping;
}
