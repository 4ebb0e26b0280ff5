import {sql} from 'kysely';
import {Readable} from 'node:stream';

import type {Database} from '../database/database';
import type {Dataset} from './datasets/Dataset';
import type {ParsedRow} from './parseRows';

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
