import type {LatLon} from '@okolica/core/geo/geometry';
import {act} from '@testing-library/react-native';
import type {Feature} from 'geojson';

import type {createFakeMap} from '../fakes/createFakeMap';

type FakeMap = ReturnType<typeof createFakeMap>;

export function getShape(map: FakeMap, shapeId: string) {
  return map.getProps().shapes?.find(shape => shape.id === shapeId);
}

/** Empty when the map has no feature collection with `shapeId`. */
export function getShapeFeatures(map: FakeMap, shapeId: string): Feature[] {
  const data = getShape(map, shapeId)?.data;
  return data?.type === 'FeatureCollection' ? data.features : [];
}

export async function tapMap(map: FakeMap, ...points: LatLon[]): Promise<void> {
  for (const point of points) {
    await act(async () => map.getProps().onPress?.(point));
  }
}

export async function longPressMap(map: FakeMap, point: LatLon): Promise<void> {
  await act(async () => map.getProps().onLongPress?.(point));
}

/** As on the real map, the press goes to the map itself when the markers have no handler. */
export async function tapPlaceMarker(
  map: FakeMap,
  {id, lat, lon}: LatLon & {id: string},
): Promise<void> {
  const onFeaturePress = getShape(map, 'place-markers')?.onFeaturePress;
  await (onFeaturePress
    ? act(async () => onFeaturePress({placeId: id}))
    : tapMap(map, {lat, lon}));
}
