import type {Database} from '@okolica/server/database/database';
import {sql} from 'kysely';

const TIMEOUT_MS = 30_000;

/** Returns the process id of a connection to `database` as soon as one waits for a lock. */
export async function waitForBlockedConnection(
  database: Database,
): Promise<number> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const {rows} = await sql<{pid: number}>`
      select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `.execute(database);
    if (rows[0]) {
      return rows[0].pid;
    }
  }
  throw new Error(`No connection waited for a lock within ${TIMEOUT_MS} ms.`);
}
