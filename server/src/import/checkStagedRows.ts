import {sql} from 'kysely';

import type {Database} from '../database/database';
import {RowError} from './RowError';
import type {Dataset, UniqueKey} from './datasets/Dataset';
import type {MappedLayer} from './selectLayer';

async function assertValidGeometries(
  transaction: Database,
  {rowNoun}: MappedLayer,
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

async function assertUnique(
  transaction: Database,
  {rowNoun}: MappedLayer,
  {fields, advice}: UniqueKey,
): Promise<void> {
  const values = sql.join(fields.map(field => sql.ref(field)));
  const {
    rows: [duplicate],
  } = await sql<{key: string; first_row: number; last_row: number}>`
    select concat_ws(' ', ${values}) collate "C" as key, min(row_number) as first_row, max(row_number) as last_row
    from staged_rows
    group by 1 having count(*) > 1
    order by last_row limit 1
  `.execute(transaction);
  if (duplicate) {
    throw new RowError(
      rowNoun,
      duplicate.last_row,
      `"${duplicate.key}" is a duplicate of ${rowNoun} ${duplicate.first_row}. ${advice}`,
    );
  }
}

/** Runs the checks that need PostGIS or all of the rows. */
export async function checkStagedRows(
  transaction: Database,
  layer: MappedLayer,
  dataset: Dataset,
): Promise<void> {
  await assertValidGeometries(transaction, layer, dataset);
  const uniqueKey = dataset.getUniqueKey?.([...layer.mapping.keys()]);
  if (uniqueKey) {
    await assertUnique(transaction, layer, uniqueKey);
  }
}
