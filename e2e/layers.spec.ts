import type {AppDriver} from './support/AppDriver';
import type {Rgb} from './support/MapDriver';
import {expect, test} from './support/fixtures';
import {
  FLOOD_HAZARD_IN_PARK,
  ZONING_IN_PARK,
  ZONING_OUTSIDE_FLOOD_ZONE,
  blendPixel,
  expectPixel,
  showPark,
} from './support/layerPixels';
import {
  dragLayerRow,
  getLayerRow,
  getLegendImages,
  launchWithLayers,
  openLayersSheet,
  openLegend,
  startOpacityDrag,
  stubCatalogue,
  stubLegendImage,
} from './support/layers';
import {dragByTouch, getScreenPoint} from './support/touch';

const SIX_LAYERS = {
  plots: 1,
  utilities: 1,
  noise: 1,
  heritage: 1,
  precincts: 1,
  zoning: 1,
};

/** Returns the colour of the base map under the layer. */
async function enableZoning(app: AppDriver): Promise<Rgb> {
  await app.launch();
  await openLayersSheet(app);
  await showPark(app);
  await app.map.waitUntilIdle();
  const baseColor = await app.map.readPixel(ZONING_OUTSIDE_FLOOD_ZONE.point);
  await app.page.getByRole('switch', {name: 'Zoning plan'}).tap();
  return baseColor;
}

test('acceptance 3: an enabled layer appears', async ({app}) => {
  const baseColor = await enableZoning(app);

  await expectPixel(app, blendPixel(ZONING_OUTSIDE_FLOOD_ZONE, 0.6, baseColor));
});

test('acceptance 3: 50 % opacity dims the overlay', async ({app}) => {
  const baseColor = await enableZoning(app);

  await (await startOpacityDrag(app, 'zoning', 0.5)).release();

  await expect(getLayerRow(app, 'zoning')).toContainText('50%');
  await expectPixel(app, blendPixel(ZONING_OUTSIDE_FLOOD_ZONE, 0.5, baseColor));
});

test('opacity changes while the finger is still on the slider', async ({
  app,
}) => {
  await launchWithLayers(app, {'flood-hazard': 1, zoning: 1});
  await openLayersSheet(app);
  await showPark(app);

  await startOpacityDrag(app, 'flood-hazard', 0.25);

  await expectPixel(
    app,
    blendPixel(FLOOD_HAZARD_IN_PARK, 0.25, ZONING_IN_PARK.color),
  );
});

test('dragging a row by its handle changes which overlay is on top', async ({
  app,
}) => {
  await launchWithLayers(app, {'flood-hazard': 1, zoning: 1});
  await openLayersSheet(app);
  await showPark(app);
  await expectPixel(app, FLOOD_HAZARD_IN_PARK);

  await dragLayerRow(app, 'zoning', 'flood-hazard');

  await expectPixel(app, ZONING_IN_PARK);
});

test('dragging the title expands the sheet', async ({app}) => {
  await app.launch();
  await openLayersSheet(app);
  const title = await getScreenPoint(
    app.page.getByRole('heading', {name: 'Layers'}),
  );

  await dragByTouch(app.page, title, {...title, y: 100});

  await expect(getLayerRow(app, 'precincts')).toBeInViewport({ratio: 1});
});

test('the last row scrolls fully into the half-height sheet', async ({app}) => {
  await launchWithLayers(app, SIX_LAYERS);
  await openLayersSheet(app);
  const start = await getScreenPoint(app.getText('Noise'));

  await dragByTouch(app.page, start, {...start, y: 100});

  await expect(getLayerRow(app, 'zoning')).toBeInViewport({ratio: 1});
});

for (const tabName of ['On the map', 'Catalogue']) {
  test(`closing a legend restores the scroll position of "${tabName}"`, async ({
    app,
  }) => {
    await launchWithLayers(app, SIX_LAYERS);
    await openLayersSheet(app);
    await app.tapTab(tabName);
    const row = getLayerRow(app, 'precincts');
    const {y} = await getScreenPoint(row);
    await openLegend(app, 'precincts');

    await app.tapButton('Close');

    await expect(row).toBeInViewport({ratio: 1});
    await expect.poll(async () => (await getScreenPoint(row)).y).toBe(y);
  });
}

test('a 300 × 3,000 legend at full size scrolls to the details', async ({
  app,
  stack,
}) => {
  await stubCatalogue(app, [
    {...stack.wms.getCatalogueEntry('zoning'), legendPixelRatio: 1},
  ]);
  await stubLegendImage(app, 300, 3000);
  await app.launch();
  await openLayersSheet(app);
  await openLegend(app, 'zoning');
  await expect(getLegendImages(app)).toHaveCSS('height', '3000px');

  await app.getText('At every scale').scrollIntoViewIfNeeded();

  await expect(app.getText('At every scale')).toBeInViewport();
  await expect(app.getButton('Close')).toBeInViewport();
});
