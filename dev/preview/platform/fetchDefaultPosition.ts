import axios from 'axios';

import {getBounds, getBoundsCenter} from '@okolica/core/geo/bounds';
import {getDistanceM} from '@okolica/core/geo/distance';
import {type LatLon, isInsideArea} from '@okolica/core/geo/geometry';
import type {Municipality} from '@okolica/core/municipality';

const GRID_FRACTIONS = Array.from({length: 21}, (_, index) => index / 20);

/** The most central grid point inside the municipality. The centre itself is outside a ring-shaped one. */
export async function fetchDefaultPosition(): Promise<LatLon> {
  const {data} = await axios.get<Municipality>(
    '/municipality/municipality.json',
  );
  const bounds = getBounds(data.boundary);
  const [west, south, east, north] = bounds;
  const center = getBoundsCenter(bounds);

  const [nearestPoint = center] = GRID_FRACTIONS.flatMap(y =>
    GRID_FRACTIONS.map(x => ({
      lat: south + y * (north - south),
      lon: west + x * (east - west),
    })),
  )
    .filter(point => isInsideArea(point, data.boundary))
    .sort(
      (first, second) =>
        getDistanceM(first, center) - getDistanceM(second, center),
    );
  return nearestPoint;
}
