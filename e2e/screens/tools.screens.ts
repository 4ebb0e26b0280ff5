import type {CoordinateFormat} from '@okolica/core/coordinates/coordinatePair';
import type {LatLon} from '@okolica/core/geo/geometry';
import type {MeasureMode} from '@okolica/core/measure/measurement';

import type {AppDriver} from '../support/AppDriver';
import {test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';
import {denyLocation, grantLocation} from '../support/location';

const TOWN_CENTER = {lat: 52.1, lon: 21};
const NORTH_WEST = {lat: 52.101, lon: 20.9977};
const NORTH_EAST = {lat: 52.1014, lon: 21.0012};
const SOUTH_EAST = {lat: 52.0993, lon: 21.002};
const SOUTH_WEST = {lat: 52.0991, lon: 20.9985};

async function enterCoordinates(
  app: AppDriver,
  format: CoordinateFormat,
  north: string,
  east: string,
): Promise<void> {
  await app.launch();
  await app.tapButton(app.t('map.coordinates'));
  await app.tapTab(app.t(`coordinates.formats.${format}.option`));
  await app.page.getByRole('textbox').first().fill(north);
  await app.page.getByRole('textbox').last().fill(east);
}

async function measureVertices(
  app: AppDriver,
  mode: MeasureMode,
  vertices: LatLon[],
): Promise<void> {
  await app.launch();
  await app.tapButton(app.t('map.toolbar.measure'));
  await app.tapTab(app.t(`measure.${mode}`));
  await app.map.jumpTo(TOWN_CENTER, 15, 330);
  for (const vertex of vertices) {
    await app.map.tapPoint(vertex);
  }
}

test('point-sheet', async ({app}) => {
  await app.launch();
  await app.map.jumpTo(TOWN_CENTER, 16);
  await app.map.longPressPoint(TOWN_CENTER);
  await inspectScreen(app);
});

test('point-sheet-cs92', async ({app}) => {
  await app.launch();
  await app.tapButton(app.t('map.settings'));
  await app.tapTab(app.t('coordinates.formats.cs92.option'));
  await app.tapButton(app.t('common.back'));
  await app.map.waitUntilIdle();
  await app.map.longPressPoint(TOWN_CENTER);
  await inspectScreen(app);
});

test('point-outside-municipality', async ({app}) => {
  await enterCoordinates(app, 'wgs84', '52.12', '21.08');
  await app.tapButton(app.t('coordinates.show'));
  await app.getText(app.t('point.outsideMunicipality')).waitFor();
  await inspectScreen(app);
});

test('share-location', async ({app}) => {
  await grantLocation(app);
  await app.launch();
  await app.tapButton(app.t('map.shareLocation'));
  await app.getText(app.t('point.shareLocation.accuracy')).waitFor();
  await inspectScreen(app);
});

test('share-location-waiting', async ({app}) => {
  await grantLocation(app);
  await app.setDeviceState('hasGpsSignal', false);
  await app.launch();
  await app.tapButton(app.t('map.shareLocation'));
  await inspectScreen(app);
});

test('share-location-denied', async ({app}) => {
  await denyLocation(app);
  await app.launch();
  await app.tapButton(app.t('map.shareLocation'));
  await app.tapButton(app.t('location.allow'));
  await inspectScreen(app);
});

test('coordinates-empty', async ({app}) => {
  await app.launch();
  await app.tapButton(app.t('map.coordinates'));
  await inspectScreen(app);
});

test('coordinates-errors', async ({app}) => {
  await enterCoordinates(app, 'cs92', '472,314,64', '7 500 000');
  await inspectScreen(app);
});

test('coordinates-swapped', async ({app}) => {
  await enterCoordinates(app, 'cs92', '636 945,20', '472 312,80');
  await inspectScreen(app);
});

test('coordinates-not-converted', async ({app}) => {
  await enterCoordinates(app, 'wgs84', '40.7', '-74');
  await app.tapTab(app.t('coordinates.formats.cs92.option'));
  await inspectScreen(app);
});

test('measure-empty', async ({app}) => {
  await measureVertices(app, 'length', []);
  await inspectScreen(app);
});

test('measure-length', async ({app}) => {
  await measureVertices(app, 'length', [NORTH_WEST, NORTH_EAST, SOUTH_EAST]);
  await inspectScreen(app);
});

test('measure-area-incomplete', async ({app}) => {
  await measureVertices(app, 'area', [NORTH_WEST, NORTH_EAST]);
  await inspectScreen(app);
});

test('measure-area', async ({app}) => {
  await measureVertices(app, 'area', [
    NORTH_WEST,
    NORTH_EAST,
    SOUTH_EAST,
    SOUTH_WEST,
  ]);
  await inspectScreen(app);
});

test('measure-self-intersecting', async ({app}) => {
  await measureVertices(app, 'area', [
    NORTH_WEST,
    NORTH_EAST,
    SOUTH_WEST,
    SOUTH_EAST,
  ]);
  await inspectScreen(app);
});
