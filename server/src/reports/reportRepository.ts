import type {ReportInput} from '@okolica/core/reports/reportInput';
import {sql} from 'kysely';

import type {Database} from '../database/database';
import {REPORT_DETAIL_COLUMNS, type StaffReport} from './tables';

export interface ReportSubmission extends ReportInput {
  idempotencyKey: string | null;
  photo: Buffer | null;
}

export interface ReportFilter {
  /** Selects reports that were received or edited at this time or later. */
  since?: Date;
  afterId?: number;
}

/** Commits the report and returns its server id. A known `idempotencyKey` updates that report. */
export async function saveReport(
  database: Database,
  {idempotencyKey, category, description, location, photo}: ReportSubmission,
): Promise<string> {
  const {id} = await database
    .insertInto('reports')
    .values({
      idempotency_key: idempotencyKey,
      category,
      description,
      location: sql`st_setsrid(st_makepoint(${location.lon}, ${location.lat}), 4326)`,
      photo,
    })
    .onConflict(conflict =>
      conflict.column('idempotency_key').doUpdateSet(builder => ({
        category: builder.ref('excluded.category'),
        description: builder.ref('excluded.description'),
        location: builder.ref('excluded.location'),
        photo: builder.ref('excluded.photo'),
        updated_at: sql`case
          when (reports.category, reports.description, reports.location, reports.photo)
            is distinct from (excluded.category, excluded.description, excluded.location, excluded.photo)
          then now() else reports.updated_at end`,
      })),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return `r-${id}`;
}

/**
 * Concurrent inserts can commit out of id order. The lock waits for those in progress, so no report can
 * appear later below the returned id, where a reader that continues with `afterId` would miss it.
 */
function getLastCommittedId(database: Database): Promise<number> {
  return database.transaction().execute(async transaction => {
    await sql`lock table reports in share mode`.execute(transaction);
    const {lastId} = await transaction
      .selectFrom('reports')
      .select(sql<number>`coalesce(max(id), 0)`.as('lastId'))
      .executeTakeFirstOrThrow();
    return lastId;
  });
}

/** Oldest first. */
export async function findReports(
  database: Database,
  {since = new Date(0), afterId = 0}: ReportFilter = {},
): Promise<StaffReport[]> {
  return database
    .selectFrom('staff_reports')
    .select(['id', 'has_photo', ...REPORT_DETAIL_COLUMNS])
    .where('updated_at', '>=', since)
    .where('id', '>', afterId)
    .where('id', '<=', await getLastCommittedId(database))
    .orderBy('id')
    .execute();
}

export async function findPhoto(
  database: Database,
  id: number,
): Promise<Buffer | null> {
  const report = await database
    .selectFrom('reports')
    .select('photo')
    .where('id', '=', id)
    .executeTakeFirst();
  return report?.photo ?? null;
}

/** Returns whether the report existed. */
export async function deleteReport(
  database: Database,
  id: number,
): Promise<boolean> {
  const {numDeletedRows} = await database
    .deleteFrom('reports')
    .where('id', '=', id)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Returns the number of deleted reports. */
export async function deleteReportsBefore(
  database: Database,
  receivedBefore: Date,
): Promise<number> {
  const {numDeletedRows} = await database
    .deleteFrom('reports')
    .where('received_at', '<', receivedBefore)
    .executeTakeFirst();
  return Number(numDeletedRows);
}
