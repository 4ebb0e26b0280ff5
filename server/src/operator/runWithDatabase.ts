import {readConfig} from '../config';
import {type Database, connectDatabase} from '../database/database';
import {assertMigrated} from '../database/migrate';

type DatabaseAction<Result> = (database: Database) => Promise<Result>;

/** Runs `action` on the database at DATABASE_URL and closes the connection. */
export async function runWithDatabase<Result>(
  action: DatabaseAction<Result>,
): Promise<Result> {
  const database = await connectDatabase(readConfig(process.env).databaseUrl);
  try {
    return await action(database);
  } finally {
    await database.destroy();
  }
}

export function runWithMigratedDatabase<Result>(
  action: DatabaseAction<Result>,
): Promise<Result> {
  return runWithDatabase(async database => {
    await assertMigrated(database);
    return action(database);
  });
}
