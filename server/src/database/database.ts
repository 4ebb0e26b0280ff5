import {Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';

import {OperatorError} from '../OperatorError';
import type {CatalogueTables} from '../catalogue/tables';
import type {ReportTables} from '../reports/tables';
import type {SearchTables} from '../search/tables';

export type Database = Kysely<CatalogueTables & ReportTables & SearchTables>;

const CONNECTION_TIMEOUT_MS = 5000;

function createPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A database restart emits these events, and an event without a listener ends the process.
  // The pool replaces the connection, and a query in progress is rejected on its own.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const database: Database = new Kysely({
    dialect: new PostgresDialect({pool: createPool(databaseUrl)}),
  });
  try {
    await sql`select 1`.execute(database);
    return database;
  } catch (error) {
    await database.destroy();
    const {host, pathname} = new URL(databaseUrl);
    const {message, code} = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). Start PostgreSQL or correct DATABASE_URL.`,
      {cause: error},
    );
  }
}
