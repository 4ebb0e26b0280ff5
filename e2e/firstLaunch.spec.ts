import {getBounds} from '@okolica/core/geo/bounds';

import {BOROWIN_DIRECTORY} from '../dev/defaults';
import {readMunicipality} from '../scripts/municipality/readMunicipality';
import type {Rgb} from './support/MapDriver';
import {expect, test} from './support/fixtures';

const LAKE = {lat: 52.1037, lon: 20.9805};
const WATER_COLOR: Rgb = [0xa9, 0xd3, 0xf2];

test('acceptance 1: the first launch draws the municipality', async ({app}) => {
  await app.launch();

  await expect.poll(() => app.map.readPixel(LAKE)).toEqual(WATER_COLOR);
});

test('acceptance 1: the boundary spans the width of the screen', async ({
  app,
}) => {
  const {boundary} = await readMunicipality(BOROWIN_DIRECTORY);
  const [west, south, east] = getBounds(boundary);

  await app.launch();

  const westEdge = await app.map.projectPoint({lat: south, lon: west});
  const eastEdge = await app.map.projectPoint({lat: south, lon: east});
  expect([westEdge.x, eastEdge.x].map(Math.round)).toEqual([20, 370]);
});

for (const tabName of ['Places', 'Routes', 'Reports']) {
  test(`acceptance 1: My ${tabName} is empty on the first launch`, async ({
    app,
  }) => {
    await app.launch();

    await app.tapButton('Mine');
    await app.tapTab(tabName);

    await expect(
      app.getText(new RegExp(`no ${tabName} yet`, 'i')),
    ).toBeVisible();
  });
}

test('the base map is drawn without a network', async ({app}) => {
  await app.setDeviceState('isOnline', false);

  await app.launch();

  await expect.poll(() => app.map.readPixel(LAKE)).toEqual(WATER_COLOR);
});
