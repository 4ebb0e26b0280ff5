import {foldText} from '@okolica/core/text/foldText';

import {OperatorError} from '../OperatorError';
import type {Dataset, FieldAliases} from './datasets/Dataset';
import {GEOMETRY_ALIASES} from './geometrySource';

/** The index of the column that holds each field. */
export type ColumnMapping = Map<string, number>;

/** Column names by field, from `--field`. */
export type FieldOverrides = Record<string, string>;

/** Drops case, diacritics, punctuation and a bracketed remark: "Szerokość (WGS84)" becomes "szerokosc". */
function normalizeName(name: string): string {
  return foldText(name).replace(/[([].*[)\]]|[^a-z0-9]/g, '');
}

/** A Shapefile cuts names to 10 bytes, or to 9 where the tenth would split a letter. */
function isTruncatedAlias(column: string, alias: string): boolean {
  return (
    [9, 10].includes(Buffer.byteLength(column)) &&
    normalizeName(column).length >= 7 &&
    normalizeName(alias).startsWith(normalizeName(column))
  );
}

function findIndexes(
  columns: string[],
  isMatch: (column: string) => boolean,
): number[] {
  return columns.flatMap((column, index) => (isMatch(column) ? [index] : []));
}

/** Returns the indexes of the columns that match the best of `aliases`. */
function findAliasIndexes(columns: string[], aliases: string[]): number[] {
  const matches = aliases.flatMap(alias => [
    findIndexes(
      columns,
      column => normalizeName(column) === normalizeName(alias),
    ),
    findIndexes(columns, column => isTruncatedAlias(column, alias)),
  ]);
  return matches.find(indexes => indexes.length > 0) ?? [];
}

function findOverrideIndexes(columns: string[], name: string): number[] {
  return columns.includes(name)
    ? findIndexes(columns, column => column === name)
    : findAliasIndexes(columns, [name]);
}

export function getAliases(dataset: Dataset): FieldAliases {
  return {...dataset.aliases, ...GEOMETRY_ALIASES[dataset.geometryType]};
}

export function countKnownColumns(
  columns: string[],
  dataset: Dataset,
  overrides: FieldOverrides,
): number {
  return [
    ...Object.values(getAliases(dataset)),
    ...Object.values(overrides).map(name => [name]),
  ].filter(aliases => findAliasIndexes(columns, aliases).length > 0).length;
}

export function mapColumns(
  columns: string[],
  dataset: Dataset,
  overrides: FieldOverrides,
): ColumnMapping {
  const mapping: ColumnMapping = new Map();
  for (const [field, aliases] of Object.entries(getAliases(dataset))) {
    const override = overrides[field];
    const indexes = override
      ? findOverrideIndexes(columns, override)
      : findAliasIndexes(columns, aliases);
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
