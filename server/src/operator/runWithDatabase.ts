import {readConfig} from '../config';
import {type Database, connectDatabase} from '../database/database';
import {assertMigrated} from '../database/migrate';

type DatabaseAction = (database: Database) => Promise<void>;

/** Runs `action` on the database at DATABASE_URL and closes the connection. */
export async function runWithDatabase(action: DatabaseAction): Promise<void> {
  const database = await connectDatabase(readConfig(process.env).databaseUrl);
  try {
    await action(database);
  } finally {
    await database.destroy();
  }
}

export function runWithMigratedDatabase(action: DatabaseAction): Promise<void> {
  return runWithDatabase(async database => {
    await assertMigrated(database);
    await action(database);
  });
}
