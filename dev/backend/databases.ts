import {
  type Database,
  connectDatabase,
} from '@okolica/server/database/database';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';

import {DATABASE_URL} from '../defaults';

const UNKNOWN_DATABASE_CODE = '3D000';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), {pathname: `/${name}`}).href;
}

async function runMaintenanceStatement(
  databaseUrl: string,
  statement: ReturnType<typeof sql>,
): Promise<void> {
  const database = await connectDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
  );
  await statement.execute(database).finally(() => database.destroy());
}

function createDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runMaintenanceStatement(
    databaseUrl,
    sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`,
  );
}

export async function connectOrCreateDatabase(
  databaseUrl: string,
): Promise<Database> {
  try {
    return await connectDatabase(databaseUrl);
  } catch (error) {
    if (
      (error as {cause?: {code?: string}}).cause?.code !== UNKNOWN_DATABASE_CODE
    ) {
      throw error;
    }
    await createDatabase(databaseUrl);
    return connectDatabase(databaseUrl);
  }
}

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates an empty database on the server of DATABASE_URL, for a test or a benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `okolica_test_${randomUUID().slice(0, 8)}`;
  const url = replaceDatabaseName(DATABASE_URL, name);
  await createDatabase(url);
  return {
    url,
    drop: () =>
      runMaintenanceStatement(
        url,
        sql`drop database ${sql.id(name)} with (force)`,
      ),
  };
}
