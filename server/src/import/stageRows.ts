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

async function createStagingTable(
  transaction: Database,
  {recordColumns}: Dataset,
): Promise<void> {
  const columns = [
    sql`position integer generated always as identity, row_number integer, area geometry, location geometry`,
    ...recordColumns.map(column => sql`${sql.ref(column)} text`),
  ];
  await sql`create temporary table staged_rows (${sql.join(columns)}) on commit drop`.execute(
    transaction,
  );
}

async function insertBatch(
  transaction: Database,
  batch: ParsedRow[],
  {geometryType, recordColumns}: Dataset,
): Promise<void> {
  const columns = sql.join(
    ['row_number', ...recordColumns].map(column => sql.ref(column)),
  );
  const arrays = sql.join([
    sql`${batch.map(row => row.rowNumber)}::integer[]`,
    ...recordColumns.map(
      column => sql`${batch.map(row => row.record[column])}::text[]`,
    ),
    // No geometry holds a line feed, and one string needs no escaping.
    sql`string_to_array(${batch.map(row => row.geometry).join('\n')}, chr(10))`,
  ]);
  // Cadastral rings often touch or cross themselves. st_makevalid keeps their outline.
  await sql`
    with parsed as materialized (
      select ${columns}, st_collectionhomogenize(st_collectionextract(
        st_makevalid(parse_geometry(geometry)), ${GEOMETRY_TYPE_CODES[geometryType]}
      )) as area
      from unnest(${arrays}) as batch (${columns}, geometry)
    )
    insert into staged_rows (${columns}, area, location) select *, st_pointonsurface(area) from parsed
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
  await createStagingTable(transaction, dataset);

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
