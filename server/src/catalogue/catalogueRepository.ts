import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {sql} from 'kysely';

import type {Database} from '../database/database';

export async function readCatalogue(database: Database): Promise<WmsLayer[]> {
  const rows = await database
    .selectFrom('catalogue_entries')
    .select('entry')
    .orderBy('position')
    .execute();
  return rows.map(row => row.entry);
}

export async function replaceCatalogue(
  database: Database,
  layers: WmsLayer[],
): Promise<void> {
  await database.transaction().execute(async transaction => {
    // Serialises concurrent publications; readers are not blocked.
    await sql`lock table catalogue_entries in exclusive mode`.execute(
      transaction,
    );
    await transaction.deleteFrom('catalogue_entries').execute();
    if (layers.length > 0) {
      await transaction
        .insertInto('catalogue_entries')
        .values(
          layers.map((layer, position) => ({
            id: layer.id,
            position,
            entry: JSON.stringify(layer),
          })),
        )
        .execute();
    }
  });
}
