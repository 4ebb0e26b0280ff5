import {AREA_CASES, LENGTH_CASES} from '@test/cases/geodesyCases';

import {buildMeasurement, getLengthM, getMarkerPoint} from './measurement';

/** `path` lists "x,y" cells of a grid whose step, 1/1024°, is exact in floating point. */
function parseVertices(path) {
  return path.split(' ').map(cell => {
    const [x, y] = cell.split(',');
    return {lat: 52 + y / 1024, lon: 21 + x / 1024};
  });
}

describe('buildMeasurement', () => {
  it.each([
    ['length', '0,0', 1],
    ['area', '0,0', 2],
    ['area', '0,0 1,0', 1],
  ])(
    'counts the vertices that the %s "%s" lacks',
    (mode, path, missingVertexCount) => {
      expect(buildMeasurement(mode, parseVertices(path))).toEqual({
        status: 'incomplete',
        missingVertexCount,
      });
    },
  );

  it.each([
    ['a triangle', '0,0 2,0 0,2'],
    ['a concave outline', '0,0 4,0 4,4 2,1 0,4'],
    ['a vertex within a straight side', '0,0 1,0 2,0 0,2'],
    ['separate edges on one line', '0,0 1,0 1,1 2,1 2,0 3,0 3,2 0,2'],
  ])('accepts %s as an area', (_description, path) => {
    expect(buildMeasurement('area', parseVertices(path)).status).toBe(
      'complete',
    );
  });

  it.each([
    ['two drawn edges', '0,0 2,2 2,0 0,2'],
    ['the closing edge', '0,0 2,0 0,2 2,2'],
    ['a vertex on another edge', '0,0 4,0 4,4 2,0 0,4'],
  ])('detects a self-intersection by %s', (_description, path) => {
    expect(buildMeasurement('area', parseVertices(path)).status).toBe(
      'selfIntersecting',
    );
  });

  it('lets a length cross itself', () => {
    expect(
      buildMeasurement('length', parseVertices('0,0 2,2 2,0 0,2')).status,
    ).toBe('complete');
  });
});

describe('getLengthM', () => {
  it.each(LENGTH_CASES)(
    'sums the segments of $name and back',
    ({vertices: [from, to], haversineM}) => {
      const {geometry} = buildMeasurement('length', [from, to, from]);

      expect(getLengthM(geometry)).toBeCloseTo(2 * haversineM, 1);
    },
  );

  it.each(AREA_CASES)(
    'gives the perimeter of the $name within 0.5 %',
    ({vertices, perimeterM}) => {
      const {geometry} = buildMeasurement('area', vertices);

      expect(Math.abs(getLengthM(geometry) / perimeterM - 1)).toBeLessThan(
        0.005,
      );
    },
  );
});

describe('getMarkerPoint', () => {
  it.each([
    ['the centre of an area', 'area', '0,0 4,0 4,4 0,4', '2,2'],
    [
      'a vertex of an area whose centre is outside it',
      'area',
      '0,0 4,0 1,1 0,4',
      '1,1',
    ],
    ['the middle vertex of a line', 'length', '0,0 1,3 4,4', '1,3'],
  ])('chooses %s', (_description, mode, path, expectedCell) => {
    const {geometry} = buildMeasurement(mode, parseVertices(path));

    expect(getMarkerPoint(geometry)).toEqual(parseVertices(expectedCell)[0]);
  });
});
