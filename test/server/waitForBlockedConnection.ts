import {sql} from 'kysely';

import type {Database} from '@okolica/server/database/database';

/** Returns the process id of a connection to `database` as soon as one waits for a lock. */
export async function waitForBlockedConnection(
  database: Database,
): Promise<number> {
  const {rows} = await sql<{pid: number}>`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows[0]?.pid ?? waitForBlockedConnection(database);
}
