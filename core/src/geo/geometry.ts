import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import type {MultiPolygon, Polygon, Position} from 'geojson';
import {z} from 'zod';

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** A WGS84 point in decimal degrees. */
export type LatLon = z.infer<typeof latLonSchema>;

export type AreaGeometry = Polygon | MultiPolygon;

export const positionSchema = z.array(z.number()).min(2);

const ringsSchema = z.array(z.array(positionSchema));

export const areaGeometrySchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('Polygon'), coordinates: ringsSchema}),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(ringsSchema),
  }),
]);

export function toPosition({lat, lon}: LatLon): [lon: number, lat: number] {
  return [lon, lat];
}

export function toLatLon([lon = NaN, lat = NaN]: Position): LatLon {
  return {lat, lon};
}

export function isInsideArea(point: LatLon, area: AreaGeometry): boolean {
  return booleanPointInPolygon(toPosition(point), area);
}
