import {Migrator, sql} from 'kysely';

import {OperatorError} from '../OperatorError';
import type {Database} from './database';
import * as catalogue from './migrations/0001-catalogue';
import * as spatialData from './migrations/0002-spatial-data';
import * as reports from './migrations/0003-reports';

/** A released migration never changes; a change to the schema is a new entry. */
const MIGRATIONS = {
  '0001-catalogue': catalogue,
  '0002-spatial-data': spatialData,
  '0003-reports': reports,
};

function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database,
    provider: {getMigrations: () => Promise.resolve(MIGRATIONS)},
  });
}

async function enablePostgis(database: Database): Promise<void> {
  try {
    await sql`create extension if not exists postgis`.execute(database);
  } catch (error) {
    throw new OperatorError(
      `Cannot enable PostGIS (${(error as Error).message}). Install PostGIS on the database server and run "CREATE EXTENSION postgis" in this database as a superuser.`,
    );
  }
}

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  await enablePostgis(database);
  const {error, results = []} =
    await createMigrator(database).migrateToLatest();
  if (error) {
    throw new Error('Migration failed and was rolled back.', {cause: error});
  }
  return results.map(result => result.migrationName);
}

export async function assertMigrated(database: Database): Promise<void> {
  const migrations = await createMigrator(database).getMigrations();
  const pendingMigration = migrations.find(migration => !migration.executedAt);
  if (pendingMigration) {
    throw new OperatorError(
      `Migration ${pendingMigration.name} is pending. Run "npm run operator -- migrate".`,
    );
  }
}
