import {readFile} from 'node:fs/promises';

import {buildPointNorth} from '@test/builders/routes';

import {type Rgb, getColorDistance} from './support/MapDriver';
import {expect, test} from './support/fixtures';
import {setPosition} from './support/location';
import {
  exportKml,
  openMyRoutes,
  replayTrack,
  startRecording,
} from './support/routes';

const ROUTE_COLOR: Rgb = [0xe8, 0x50, 0x2a];

test.beforeEach(async ({app}) => {
  await setPosition(app, buildPointNorth(0));
  await app.launch();
  await startRecording(app);
  await replayTrack(app, [0, 50, 100, 150].map(buildPointNorth));
});

test('acceptance 7: a recorded walk appears in My Routes with distance and duration', async ({
  app,
}) => {
  await expect(app.page.getByRole('timer')).not.toHaveText('00:00:00');

  await app.tapButton('Stop');
  await app.tapButton('Back');
  await openMyRoutes(app);

  await expect(app.getText(/^150\sm · 00:(?!00:00)\d\d:\d\d$/)).toBeVisible();
});

test('acceptance 7: a recorded walk is exported as a KML file with a LineString', async ({
  app,
}) => {
  await app.tapButton('Stop');

  const {fileName, filePath} = await exportKml(app);

  expect(fileName).toMatch(/^route-\d{8}-\d{4}\.kml$/);
  expect(await readFile(filePath, 'utf8')).toMatch(
    /<LineString>.*<coordinates>21.0000000,52.1000000,110 /s,
  );
});

test('acceptance 12: after a kill the route is Paused with its points', async ({
  app,
}) => {
  await app.launch();

  await app.tapButton('Route recovered and paused');

  await expect(app.getText('Paused')).toBeVisible();
  await expect(app.page.getByLabel('Points: 4')).toBeVisible();
});

test('draws the recorded track on the map', async ({app}) => {
  await app.map.waitUntilIdle();

  const pixel = await app.map.readPixel(buildPointNorth(75));

  expect(getColorDistance(pixel, ROUTE_COLOR)).toBeLessThan(20);
});

test('draws no route line across a pause', async ({app}) => {
  await app.tapButton('Pause');
  await setPosition(app, buildPointNorth(300));
  await app.tapButton('Resume');
  await replayTrack(app, [300, 350].map(buildPointNorth));

  await app.tapButton('Stop');
  await app.map.waitUntilIdle();

  const pixel = await app.map.readPixel(buildPointNorth(225));
  expect(getColorDistance(pixel, ROUTE_COLOR)).toBeGreaterThan(100);
});
