import {parsePlotId} from '@okolica/core/search/plotId';
import type {SearchItem} from '@okolica/core/search/searchItem';

const COMMON_FIELDS = {
  subtitle: 'Śródmieście',
  lat: 52.1,
  lon: 21,
  polygon: null,
  updatedAt: '2026-01-01T00:00:00Z',
};

export function buildAddress(
  label: string,
  overrides: Partial<SearchItem> = {},
): SearchItem {
  return {
    ...COMMON_FIELDS,
    id: label,
    kind: 'address',
    label,
    locality: 'Borowin',
    postcode: '05-990',
    ...overrides,
  };
}

export function buildPublicPoint(
  label: string,
  overrides: Partial<SearchItem> = {},
): SearchItem {
  return {...COMMON_FIELDS, id: label, kind: 'poi', label, ...overrides};
}

/** A rectangle of about 137 × 111 m. */
export function buildPlot(
  id: string,
  overrides: Partial<SearchItem> = {},
): SearchItem {
  const ring = [
    [20.999, 52.0995],
    [21.001, 52.0995],
    [21.001, 52.1005],
    [20.999, 52.1005],
    [20.999, 52.0995],
  ];
  return {
    ...COMMON_FIELDS,
    id,
    kind: 'plot',
    label: parsePlotId(id)?.plotNumber ?? id,
    subtitle: 'Zarzecze',
    polygon: {type: 'Polygon', coordinates: [ring]},
    ...overrides,
  };
}
