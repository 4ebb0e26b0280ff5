import {sql} from 'kysely';
import {Readable} from 'node:stream';

import type {Database} from '../database/database';
import {RowError} from './RowError';
import type {Dataset} from './datasets/Dataset';
import type {ParsedRow} from './parseRows';
import type {SourceLayer} from './sources/SourceLayer';

const BATCH_SIZE = 2000;

/** The type argument of st_collectionextract. */
const GEOMETRY_TYPE_CODES = {point: 1, polygon: 3};

async function* groupIntoBatches(
  rows: AsyncIterable<ParsedRow>,
): AsyncGenerator<ParsedRow[]> {
  const batch: ParsedRow[] = [];
  for await (const row of rows) {
    if (batch.length === BATCH_SIZE) {
      yield batch.splice(0);
    }
    batch.push(row);
  }
  if (batch.length > 0) {
    yield batch;
  }
}

/** Cadastral rings often touch or cross themselves. st_makevalid keeps their outline, and leaves a valid geometry as it is. */
async function insertBatch(
  transaction: Database,
  batch: ParsedRow[],
  {geometryType}: Dataset,
): Promise<void> {
  await sql`
    with parsed as materialized (
      select "rowNumber", record,
        st_collectionhomogenize(st_collectionextract(
          st_makevalid(parse_geometry(geometry)), ${GEOMETRY_TYPE_CODES[geometryType]}
        )) as area
      from jsonb_to_recordset(${JSON.stringify(batch)}) as batch ("rowNumber" integer, record jsonb, geometry text)
    )
    insert into staged_rows select "rowNumber", record, area, st_pointonsurface(area) from parsed
  `.execute(transaction);
}

/** Copies `rows` to the temporary table staged_rows, in the coordinates of the file, and returns their count. */
export async function stageRows(
  transaction: Database,
  rows: AsyncIterable<ParsedRow>,
  dataset: Dataset,
  onProgress?: (rowCount: number) => void,
): Promise<number> {
  // The cost estimates of PostGIS trigger JIT compilation, which takes longer than these queries.
  await sql`set local jit = off`.execute(transaction);
  await sql`
    create temporary table staged_rows (row_number integer, record jsonb, area geometry, location geometry)
    on commit drop
  `.execute(transaction);

  // The stream reads the next batch while the database inserts this one.
  const batches: AsyncIterable<ParsedRow[]> = Readable.from(
    groupIntoBatches(rows),
  );
  let rowCount = 0;
  for await (const batch of batches) {
    await insertBatch(transaction, batch, dataset);
    rowCount += batch.length;
    onProgress?.(rowCount);
  }
  return rowCount;
}

export async function assertValidGeometries(
  transaction: Database,
  {rowNoun}: SourceLayer,
  {geometryType}: Dataset,
): Promise<void> {
  const {
    rows: [invalidRow],
  } = await sql<{row_number: number}>`
    select row_number from staged_rows
    where area is null or st_isempty(area) or geometrytype(area) = 'MULTIPOINT'
    order by row_number limit 1
  `.execute(transaction);
  if (invalidRow) {
    throw new RowError(
      rowNoun,
      invalidRow.row_number,
      `geometry is not a valid ${geometryType}.`,
    );
  }
}

export async function assertUniqueIds(
  transaction: Database,
  {rowNoun}: SourceLayer,
): Promise<void> {
  const {
    rows: [duplicate],
  } = await sql<{id: string; first_row: number; last_row: number}>`
    select record->>'id' collate "C" as id, min(row_number) as first_row, max(row_number) as last_row
    from staged_rows where record ? 'id'
    group by 1 having count(*) > 1
    order by last_row limit 1
  `.execute(transaction);
  if (duplicate) {
    throw new RowError(
      rowNoun,
      duplicate.last_row,
      `id "${duplicate.id}" is a duplicate of ${rowNoun} ${duplicate.first_row}.`,
    );
  }
}
