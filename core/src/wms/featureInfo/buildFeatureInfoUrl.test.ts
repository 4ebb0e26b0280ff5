import proj4 from 'proj4';

import {buildWmsLayer} from '@test/builders/wmsLayers';

import {buildFeatureInfoUrl} from './buildFeatureInfoUrl';

const featureInfo = {format: 'text/html', attributes: []};

function getParameters(overrides = {}) {
  const layer = buildWmsLayer({layers: 'a,b', featureInfo, ...overrides});
  const url = buildFeatureInfoUrl(layer, {lat: 52.1, lon: 21}, 16);
  return Object.fromEntries(new URL(url).searchParams);
}

it('queries the pixel whose centre is the point', () => {
  const [expectedX, expectedY] = proj4('EPSG:3857', [21, 52.1]);

  const {BBOX, I, J, WIDTH} = getParameters();

  const [minX, , maxX, maxY] = BBOX.split(',').map(Number);
  const pixelSizeM = (maxX - minX) / Number(WIDTH);
  expect(minX + (Number(I) + 0.5) * pixelSizeM).toBeCloseTo(expectedX);
  expect(maxY - (Number(J) + 0.5) * pixelSizeM).toBeCloseTo(expectedY);
});

it.each([
  ['1.3.0', {CRS: 'EPSG:3857', I: '256', J: '256'}],
  ['1.1.1', {SRS: 'EPSG:3857', X: '256', Y: '256'}],
])('uses the parameter names of WMS %s', (wmsVersion, expectedParameters) => {
  expect(getParameters({wmsVersion})).toMatchObject(expectedParameters);
});

it('queries every layer of the entry by default', () => {
  expect(getParameters().QUERY_LAYERS).toBe('a,b');
});

it('queries only the layers that featureInfo names', () => {
  expect(
    getParameters({featureInfo: {...featureInfo, layers: 'b'}}),
  ).toMatchObject({LAYERS: 'a,b', QUERY_LAYERS: 'b'});
});
