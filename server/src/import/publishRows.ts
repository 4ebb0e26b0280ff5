import {sql} from 'kysely';

import type {Database} from '../database/database';
import type {DatasetName} from '../search/tables';
import {DATASETS} from './datasets/datasets';
import type {Georeference} from './regions';

/** Replaces a dataset with the staged rows and returns its previous row count. */
export async function publishRows(
  transaction: Database,
  datasetName: DatasetName,
  {srid, isNorthingFirst}: Georeference,
): Promise<number> {
  const {table, recordColumns, geometryColumns, isNumbered} =
    DATASETS[datasetName];
  const target = sql.table(table);

  function selectInWgs84(column: string) {
    const geometry = sql.ref(column);
    const eastingFirst = isNorthingFirst
      ? sql`st_flipcoordinates(${geometry})`
      : geometry;
    return sql`st_transform(st_setsrid(${eastingFirst}, ${srid}), 4326)`;
  }

  const columns = [...recordColumns, ...geometryColumns].map(column =>
    sql.ref(column),
  );
  const values = [
    ...recordColumns.map(column => sql.ref(column)),
    ...geometryColumns.map(selectInWgs84),
  ];
  if (isNumbered) {
    columns.push(sql.ref('id'));
    values.push(sql.ref('position'));
  }

  // The lock makes a second import of this dataset wait. Unlike TRUNCATE, it blocks no reader.
  await sql`lock table ${target} in exclusive mode`.execute(transaction);
  const {numDeletedRows} = await transaction
    .deleteFrom(table)
    .executeTakeFirst();
  await sql`
    insert into ${target} (${sql.join(columns)}) select ${sql.join(values)} from staged_rows
  `.execute(transaction);

  await sql`
    insert into imports values (${datasetName}, gen_random_uuid(), clock_timestamp())
    on conflict (dataset) do update set version = excluded.version, imported_at = excluded.imported_at
  `.execute(transaction);
  return Number(numDeletedRows);
}
