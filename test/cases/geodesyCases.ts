import type {LatLon} from '@okolica/core/geo/geometry';
import fc from 'fast-check';

import cases from './geodesy.json';

function convertVertices<Case extends {vertices: number[][]}>({
  vertices,
  ...otherFields
}: Case) {
  return {...otherFields, vertices: vertices.map(([lat, lon]) => ({lat, lon}))};
}

export const CS92_CASES = cases.cs92;
export const LENGTH_CASES = cases.lengths.map(convertVertices);
export const AREA_CASES = cases.areas.map(convertVertices);

/** A fixed seed makes a failure repeatable. */
export const PROPERTY_OPTIONS = {seed: 2180, numRuns: 1000};

/** Uniform, with nine decimals. `fc.double` would give mostly values near zero. */
function createDegreesArbitrary(min: number, max: number) {
  return fc.integer({min: min * 1e9, max: max * 1e9}).map(value => value / 1e9);
}

export const pointInPoland: fc.Arbitrary<LatLon> = fc.record({
  lat: createDegreesArbitrary(49, 56),
  lon: createDegreesArbitrary(14, 24.2),
});

export const pointOnEarth: fc.Arbitrary<LatLon> = fc.record({
  lat: createDegreesArbitrary(-90, 90),
  lon: createDegreesArbitrary(-180, 180),
});
