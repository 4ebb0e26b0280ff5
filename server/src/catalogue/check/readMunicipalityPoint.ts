import type {LatLon} from '@okolica/core/geo/geometry';
import {sql} from 'kysely';

import type {Database} from '../../database/database';

/** A point inside the boundary, once that is imported. */
export async function readMunicipalityPoint(
  database: Database,
): Promise<LatLon | undefined> {
  const {rows} = await sql<LatLon>`
    select st_y(point) as lat, st_x(point) as lon
    from boundary, st_pointonsurface(area) as point
  `.execute(database);
  return rows[0];
}
