import type {z} from 'zod';

import {RowError} from './RowError';
import type {Dataset, DatasetRecord} from './datasets/Dataset';
import {type MappedLayer, getColumnName} from './selectLayer';
import type {SourceRow} from './sources/SourceLayer';

export interface ParsedRow {
  rowNumber: number;
  record: DatasetRecord;
  /** WKT, GeoJSON or hexadecimal WKB, in the coordinates of the file. */
  geometry: string;
}

/** What people and programs write in a cell that has no value. */
const EMPTY_VALUE = /^([-–—]*|brak|b\/d|#?n\/a|null|<null>)$/i;

/** EGiB and PRG files keep superseded versions of a feature, with an end date in one of these columns. */
const END_DATE_COLUMN = /^koniec(Wersj[ai])?Obiektu?$/;

/** Soft hyphens, direction marks and the like, but not the joiner that an emoji needs. */
const INVISIBLE_CHARACTERS = /(?!\u200d)\p{Cf}/gu;

const MAX_QUOTED_LENGTH = 60;

function cleanCell(cell = ''): string | undefined {
  const text = cell
    .normalize()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return EMPTY_VALUE.test(text) ? undefined : text;
}

function describeValue(
  layer: MappedLayer,
  field: string,
  value: string | undefined,
): string {
  const column = getColumnName(layer, field);
  return [
    field,
    column !== field && `(column "${column}")`,
    value && `"${value.slice(0, MAX_QUOTED_LENGTH)}"`,
  ]
    .filter(Boolean)
    .join(' ');
}

function parseRow(
  {rowNumber, cells, geometry}: SourceRow,
  layer: MappedLayer,
  dataset: Dataset,
): ParsedRow {
  const values: DatasetRecord = {};
  for (const [field, index] of layer.mapping) {
    values[field] = cleanCell(cells[index]);
  }
  if (geometry) {
    values.geometry = geometry;
  }

  function parseValues<Output>(schema: z.ZodType<Output>): Output {
    const result = schema.safeParse(values);
    if (result.success) {
      return result.data;
    }
    const causes = result.error.issues.map(({path, message}) => {
      const field = String(path[0]);
      return `${describeValue(layer, field, values[field])} ${message}`;
    });
    throw new RowError(layer.rowNoun, rowNumber, `${causes.join('; ')}.`);
  }

  return {
    rowNumber,
    record: parseValues(dataset.recordSchema),
    geometry: parseValues(layer.geometrySource.schema),
  };
}

/** Validates the rows of a layer, leaving out blank and superseded ones. */
export async function* parseRows(
  layer: MappedLayer,
  dataset: Dataset,
): AsyncGenerator<ParsedRow> {
  const endDateIndexes = layer.columns.flatMap((column, index) =>
    END_DATE_COLUMN.test(column) ? [index] : [],
  );
  for await (const row of layer.readRows()) {
    const isBlank = !row.geometry && !row.cells.some(cell => cleanCell(cell));
    const isSuperseded = endDateIndexes.some(index => row.cells[index]);
    if (!isBlank && !isSuperseded) {
      yield parseRow(row, layer, dataset);
    }
  }
}
