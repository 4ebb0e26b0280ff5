import {type Kysely, sql} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table catalogue_entries (
      id text primary key,
      position integer not null unique,
      entry jsonb not null
    )
  `.execute(database);
}
