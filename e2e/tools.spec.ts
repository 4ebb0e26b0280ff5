import {buildPlace, buildPlaceEntries} from '@test/builders/places';

import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {denyLocation, grantLocation, setPosition} from './support/location';

const TOWN_CENTER = {lat: 52.1, lon: 21};
const ONE_KM_NORTH = {lat: 52.1089872, lon: 21};
const HALF_KM_EAST = {lat: 52.1, lon: 21.0072966};

async function countDrawnMarkers(app: AppDriver): Promise<number> {
  await app.map.waitUntilIdle();
  const instance = await app.map.getInstance();
  return instance.evaluate(
    map => map.queryRenderedFeatures({layers: ['place-markers-icon']}).length,
  );
}

async function startMeasuring(app: AppDriver, modeName: string): Promise<void> {
  await app.launch();
  await app.tapButton('Measure');
  await app.tapTab(modeName);
  await app.map.jumpTo(TOWN_CENTER, 14, 480);
  await app.map.waitUntilIdle();
}

test.use({locale: 'en-GB'});

test('acceptance 4: a latitude of 91 gives an inline error and no pin', async ({
  app,
}) => {
  await app.launch();
  await app.tapButton('Coordinates');

  await app.page.getByLabel('Latitude').fill('91');
  await app.page.getByLabel('Longitude').fill('21');
  await app.tapButton('Show');

  await expect(
    app.getText('Latitude must be between −90 and 90.'),
  ).toBeVisible();
  await app.tapButton('Back');
  await app.map.waitUntilIdle();
  await expect(app.map.pin).toHaveCount(0);
});

test('CS92 coordinates place a pin at their WGS84 position', async ({app}) => {
  await app.launch();
  await app.tapButton('Coordinates');
  await app.tapTab('CS92');

  await app.page.getByLabel('X (northing)').fill('472 314,64');
  await app.page.getByLabel('Y (easting)').fill('636 947,02');
  await app.tapButton('Show');

  await expect(app.map.pin).toBeInViewport();
  await expect(app.getText('52.100000, 21.000000')).toBeVisible();
});

test('acceptance 5: two points 1 km apart measure 1.00 km', async ({app}) => {
  await startMeasuring(app, 'Length');

  await app.map.tapPoint(TOWN_CENTER);
  await app.map.tapPoint(ONE_KM_NORTH);

  await expect(app.getText('1.00 km')).toBeVisible();
});

test('acceptance 6: an area appears only with the third vertex', async ({
  app,
}) => {
  await startMeasuring(app, 'Area');
  const area = app.getText(/\d\s(m²|ha)$/);
  await app.map.tapPoint(TOWN_CENTER);
  await app.map.tapPoint(ONE_KM_NORTH);
  await expect(app.getText('Add 1 more point.')).toBeVisible();
  await expect(area).toHaveCount(0);

  await app.map.tapPoint(HALF_KM_EAST);

  await expect(area).toHaveText(/ha$/);
  expect(parseFloat(await area.innerText())).toBeCloseTo(25, 0);
});

test('a tap on a place marker adds a vertex while measuring', async ({app}) => {
  await app.seedUserStorage(buildPlaceEntries([buildPlace(TOWN_CENTER)]));
  await startMeasuring(app, 'Length');

  await app.map.tapPoint(TOWN_CENTER);

  await expect(app.getText('Add 1 more point.')).toBeVisible();
});

test('a tap on a place marker opens its sheet', async ({app}) => {
  await app.seedUserStorage(buildPlaceEntries([buildPlace(TOWN_CENTER)]));
  await app.launch();
  await app.map.waitUntilIdle();

  await app.map.tapPoint(TOWN_CENTER);

  await expect(app.getText('Old oak')).toBeVisible();
});

test('acceptance 10: a deleted place leaves the list and the map', async ({
  app,
}) => {
  await app.launch();
  await app.map.longPressPoint(TOWN_CENTER);
  await app.tapButton('Recommend place');
  await app.page.getByLabel('Name').fill('Old oak');
  await app.page.getByRole('radio', {name: 'Nature'}).tap();
  await app.tapButton('Save place');
  await expect(app.getText('Old oak')).toBeVisible();
  await expect.poll(() => countDrawnMarkers(app)).toBe(1);

  await app.tapButton('Close');
  await app.tapButton('Mine');
  await app.tapButton('Delete: Old oak');
  await app.tapButton('Delete');

  await expect(app.getText('No places yet')).toBeVisible();
  await app.tapButton('Back');
  await expect.poll(() => countDrawnMarkers(app)).toBe(0);
});

test('acceptance 11: Share is disabled and says why when location is denied', async ({
  app,
}) => {
  await denyLocation(app);
  await app.launch();

  await app.tapButton('Share location');
  await app.tapButton('Allow location');

  await expect(app.getText(app.t('location.denied.description'))).toBeVisible();
  await expect(app.getButton('Share')).toBeDisabled();
});

test('Share location hands a map link to the share sheet', async ({app}) => {
  await grantLocation(app);
  await setPosition(app, TOWN_CENTER);
  await app.launch();

  await app.tapButton('Share location');
  await app.tapButton('Share');

  await expect
    .poll(() => app.getDeviceState('sharedText'))
    .toContain('openstreetmap.org/?mlat=52.100000&mlon=21.000000');
});
