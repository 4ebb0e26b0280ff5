import {getBounds, getBoundsCenter} from '@okolica/core/geo/bounds';
import {getDistanceM} from '@okolica/core/geo/distance';
import {
  type AreaGeometry,
  type LatLon,
  isInsideArea,
} from '@okolica/core/geo/geometry';
import type {Municipality} from '@okolica/core/municipality';
import axios from 'axios';

import {BOROWIN_WALK} from '../../borowinWalk';

const GRID_FRACTIONS = Array.from({length: 21}, (_, index) => index / 20);

/** The most central grid point inside `boundary`. The centre itself is outside a ring-shaped municipality. */
function findCentralPoint(boundary: AreaGeometry): LatLon {
  const bounds = getBounds(boundary);
  const [west, south, east, north] = bounds;
  const center = getBoundsCenter(bounds);

  const [nearestPoint = center] = GRID_FRACTIONS.flatMap(y =>
    GRID_FRACTIONS.map(x => ({
      lat: south + y * (north - south),
      lon: west + x * (east - west),
    })),
  )
    .filter(point => isInsideArea(point, boundary))
    .sort(
      (first, second) =>
        getDistanceM(first, center) - getDistanceM(second, center),
    );
  return nearestPoint;
}

/** In Borowin this is the start of the replayed track, so that a replay begins without a jump. */
export async function fetchDefaultPosition(): Promise<LatLon> {
  const {data} = await axios.get<Municipality>(
    '/municipality/municipality.json',
  );
  const [trackStart] = BOROWIN_WALK;
  return trackStart && isInsideArea(trackStart, data.boundary)
    ? trackStart
    : findCentralPoint(data.boundary);
}
