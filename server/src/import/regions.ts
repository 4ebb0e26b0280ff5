import {POLAND_BOUNDS} from '@okolica/core/geo/poland';
import {type RawBuilder, sql} from 'kysely';

import type {Database} from '../database/database';

/** One way to read the coordinates of a file. */
export interface Georeference {
  srid: number;
  isNorthingFirst: boolean;
}

export interface Region {
  name: string;
  /** An SQL expression for a polygon in WGS84. */
  area: RawBuilder<unknown>;
}

/** Short segments keep the shape of the box in a projection. */
export const POLAND: Region = {
  name: 'Poland',
  area: sql`st_segmentize(st_makeenvelope(${sql.join(POLAND_BOUNDS)}, 4326), 0.5)`,
};

const MUNICIPALITY: Region = {
  name: 'the boundary',
  area: sql`(select st_union(area) from boundary)`,
};

export async function findPublishedRegion(database: Database): Promise<Region> {
  const boundaryImport = await database
    .selectFrom('imports')
    .select('dataset')
    .where('dataset', '=', 'boundary')
    .executeTakeFirst();
  return boundaryImport ? MUNICIPALITY : POLAND;
}

export interface Coverage {
  outsideCount: number;
  firstOutsideRowNumber: number | null;
}

/** Finds the staged rows outside `region`. It projects the region, since projecting a misread row can fail. */
export async function measureCoverage(
  transaction: Database,
  region: Region,
  {srid, isNorthingFirst}: Georeference,
): Promise<Coverage> {
  const area = sql`st_setsrid(st_transform(${region.area}, ${srid}::integer), 0)`;
  const {
    rows: [coverage],
  } = await sql<Coverage>`
    select count(*)::integer as "outsideCount", min(row_number) as "firstOutsideRowNumber"
    from staged_rows
    where not st_intersects((select ${isNorthingFirst ? sql`st_flipcoordinates(${area})` : area}), location)
  `.execute(transaction);
  return coverage ?? {outsideCount: 0, firstOutsideRowNumber: null};
}
