import type {LatLon} from '@okolica/core/geo/geometry';

import type {AppDriver} from './support/AppDriver';
import {type Rgb, getColorDistance} from './support/MapDriver';
import {expect, test} from './support/fixtures';
import {
  enterSearchQuery,
  launchOfflineWithIndex,
  openFirstResult,
  waitForSearchIndex,
} from './support/search';

const OUTLINE_COLOR: Rgb = [0x16, 0x59, 0xd9];
const EDGE_OF_PLOT_1234_5 = {lat: 52.090579, lon: 20.9934305};

async function expectOutlineAt(app: AppDriver, point: LatLon) {
  await expect
    .poll(async () => {
      await app.map.waitUntilIdle();
      return getColorDistance(await app.map.readPixel(point), OUTLINE_COLOR);
    })
    .toBeLessThan(60);
}

test('acceptance 2: a plot search zooms the map and outlines the plot', async ({
  app,
}) => {
  await app.launch();

  await openFirstResult(app, '1234/5');

  await expectOutlineAt(app, EDGE_OF_PLOT_1234_5);
  expect(await app.map.getZoom()).toBeGreaterThan(16);
});

test('acceptance 2: a plot search works after an offline launch', async ({
  app,
}) => {
  await launchOfflineWithIndex(app);
  await app.launch();

  await openFirstResult(app, '1234/5');

  await expectOutlineAt(app, EDGE_OF_PLOT_1234_5);
  expect(await app.map.getZoom()).toBeGreaterThan(16);
});

test('outlines the hole of a plot', async ({app}) => {
  await app.launch();

  await openFirstResult(app, '149901_1.0001.AR_2.36/3');

  await expectOutlineAt(app, {lat: 52.099804, lon: 20.999695});
});

test('outlines both parts of a divided plot', async ({app}) => {
  await app.launch();

  await openFirstResult(app, '149901_1.0007.1451/4');

  await expectOutlineAt(app, {lat: 52.0763605, lon: 20.988361});
  await expectOutlineAt(app, {lat: 52.0822755, lon: 20.9874875});
});

test('asks for one page when the index is unchanged', async ({app, stack}) => {
  await app.launch();
  await waitForSearchIndex(app);
  stack.proxy.reset();

  await app.launch();
  await waitForSearchIndex(app);

  expect(
    stack.proxy.requests.filter(({endpoint}) => endpoint === 'searchIndex'),
  ).toHaveLength(1);
});

test('answers from the offline copy when a response is oversized', async ({
  app,
  stack,
}) => {
  await app.launch();
  await waitForSearchIndex(app);
  stack.proxy.setFault('search', 'oversized');

  await enterSearchQuery(app, 'makowa 19');

  await expect(app.getText('Makowa 19')).toBeVisible();
});
