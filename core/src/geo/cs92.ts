import proj4 from 'proj4';

import type {LatLon} from './geometry';

/** A point in CS92 (EPSG:2180), in metres. In Polish surveying X points north and Y east. */
export interface Cs92Point {
  northingX: number;
  eastingY: number;
}

const projection = proj4(
  '+proj=tmerc +lat_0=0 +lon_0=19 +k=0.9993 +x_0=500000 +y_0=-5300000 +ellps=GRS80 +units=m +no_defs',
);

export function toCs92({lat, lon}: LatLon): Cs92Point {
  const {x, y} = projection.forward({x: lon, y: lat});
  return {northingX: y, eastingY: x};
}

export function fromCs92({northingX, eastingY}: Cs92Point): LatLon {
  const {x, y} = projection.inverse({x: eastingY, y: northingX});
  return {lat: y, lon: x};
}
