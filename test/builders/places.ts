import type {LatLon} from '@okolica/core/geo/geometry';
import type {MeasuredGeometry} from '@okolica/core/measure/measurement';
import {PLACE_CATEGORIES, type Place} from '@okolica/core/places/place';

import type {KeyValueStore} from '@/platform/KeyValueStore';
import {PLACE_KEY_PREFIX} from '@/services/places/createPlaceStore';

let placeCount = 0;

export function buildPlace(overrides: Partial<Place> = {}): Place {
  placeCount++;
  return {
    id: `00000000-0000-4000-8000-${String(placeCount).padStart(12, '0')}`,
    name: 'Old oak',
    category: 'nature',
    note: '',
    rating: null,
    lat: 52.1,
    lon: 21,
    geometry: null,
    createdAt: '2026-05-04T10:00:00.000Z',
    updatedAt: '2026-05-04T10:00:00.000Z',
    ...overrides,
  };
}

/** A square with its south-west corner at the given point. In Borowin its sides are 100 m long. */
export function buildSquareGeometry(
  {lat, lon}: LatLon = {lat: 52.1, lon: 21},
): MeasuredGeometry {
  const north = lat + 0.0008997;
  const east = lon + 0.0014609;
  return {
    type: 'Polygon',
    coordinates: [
      [
        [lon, lat],
        [east, lat],
        [east, north],
        [lon, north],
        [lon, lat],
      ],
    ],
  };
}

/** Places in rows across Borowin, each with a note. Every tenth is a saved area. */
export function buildPlaces(count: number): Place[] {
  return Array.from({length: count}, (_, index) => {
    const point = {
      lat: 52.07 + (0.06 * index) / count,
      lon: 20.97 + (0.06 * (index % 31)) / 31,
    };
    return buildPlace({
      ...point,
      name: `Miejsce ${index + 1}`,
      category: PLACE_CATEGORIES[index % PLACE_CATEGORIES.length],
      note: 'Cicho, dużo cienia i ładny widok na rzekę. Najlepiej przyjść rano, bo po południu trudno o wolną ławkę.',
      rating: (index % 5) + 1,
      geometry: index % 10 === 0 ? buildSquareGeometry(point) : null,
    });
  });
}

export function buildPlaceEntries(places: Place[]): Record<string, Place> {
  return Object.fromEntries(
    places.map(place => [PLACE_KEY_PREFIX + place.id, place]),
  );
}

/** Call it before the app or its services start. */
export function storePlaces(
  {userStorage}: {userStorage: KeyValueStore},
  places: Place[],
): void {
  for (const [key, place] of Object.entries(buildPlaceEntries(places))) {
    userStorage.set(key, JSON.stringify(place));
  }
}
