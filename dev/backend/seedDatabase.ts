import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {replaceCatalogue} from '@okolica/server/catalogue/catalogueRepository';
import type {Database} from '@okolica/server/database/database';
import {sql} from 'kysely';

import {readMunicipality} from '../../scripts/municipality/readMunicipality';
import {importMunicipality} from './importMunicipality';

/** Publishes a municipality's data once, so that what a developer publishes later survives a restart. */
export async function seedDatabase(
  database: Database,
  municipalityDirectory: string,
  catalogue: WmsLayer[],
): Promise<void> {
  const {name} = await readMunicipality(municipalityDirectory);
  await sql`create table if not exists dev_seed (municipality text not null)`.execute(
    database,
  );
  const {rows} =
    await sql`select from dev_seed where municipality = ${name}`.execute(
      database,
    );
  if (rows.length > 0) {
    return;
  }

  await sql`delete from dev_seed`.execute(database);
  await importMunicipality(database, municipalityDirectory);
  await replaceCatalogue(database, catalogue);
  await sql`insert into dev_seed values (${name})`.execute(database);
}
