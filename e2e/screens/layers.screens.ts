import {expect, test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';
import {
  getLayerRow,
  launchWithLayers,
  openLayersSheet,
  stubCatalogue,
} from '../support/layers';

const OLD_TOWN = {lat: 52.1, lon: 21};

test('layers-catalogue', async ({app}) => {
  await app.launch();
  await openLayersSheet(app);
  await getLayerRow(app, 'zoning').getByRole('switch').tap();
  await app.getText(app.t('layers.status.visible')).waitFor();
  await inspectScreen(app);
});

test('layers-catalogue-cached-copy', async ({app, stack}) => {
  await launchWithLayers(app, {zoning: 0.5});
  await openLayersSheet(app);
  await app.tapTab(app.t('layers.tabs.catalogue'));
  stack.proxy.setFault('catalogue', 'serverError');
  await app.setDeviceState('isForeground', false);
  await app.setDeviceState('isForeground', true);
  await app.page.getByRole('searchbox').tap();
  await app
    .getText(new RegExp(app.t('layers.catalogue.cachedCopy', {date: '.*'})))
    .waitFor();
  await inspectScreen(app);
});

test('layers-catalogue-no-match', async ({app}) => {
  await app.launch();
  await openLayersSheet(app);
  await app.page.getByRole('searchbox').fill('metro');
  await app.getText(app.t('layers.catalogue.noMatchTitle')).waitFor();
  await inspectScreen(app);
});

test('layers-catalogue-loading', async ({app, stack}) => {
  stack.proxy.setFault('catalogue', 'hang');
  await app.launch();
  await app.map.waitUntilIdle();
  await openLayersSheet(app);
  await expect(app.page.getByRole('progressbar')).toBeInViewport();
  await inspectScreen(app);
});

test('layers-catalogue-failed', async ({app, stack}) => {
  stack.proxy.setFault('catalogue', 'serverError');
  await app.launch();
  await openLayersSheet(app);
  await expect(app.getButton(app.t('common.retry'))).toBeInViewport();
  await inspectScreen(app);
});

test('layers-catalogue-empty', async ({app}) => {
  await stubCatalogue(app, []);
  await app.launch();
  await openLayersSheet(app);
  await expect(
    app.getText(app.t('layers.catalogue.emptyTitle')),
  ).toBeInViewport();
  await inspectScreen(app);
});

test('layers-none-enabled', async ({app}) => {
  await app.launch();
  await openLayersSheet(app);
  await app.tapTab(app.t('layers.tabs.onMap'));
  await inspectScreen(app);
});

test('layers-on-map', async ({app, stack}) => {
  stack.wms.setFault('flood-hazard', 'serverError');
  await launchWithLayers(app, {plots: 1, 'flood-hazard': 0.7, zoning: 0.5});
  await openLayersSheet(app);
  await app.map.jumpTo(OLD_TOWN, 14.4, 250);
  await app.getText(app.t('layers.status.notResponding')).waitFor();
  await inspectScreen(app);
});

test('layers-on-map-long-texts', async ({app, stack}) => {
  await stubCatalogue(app, [
    {
      ...stack.wms.getCatalogueEntry('zoning'),
      title:
        'Miejscowe plany zagospodarowania przestrzennego wraz z rysunkami planów',
      attribution: 'Główny Urząd Geodezji i Kartografii',
      format: 'image/jpeg',
      thumbnailUrl: undefined,
      translations: undefined,
    },
    stack.wms.getCatalogueEntry('noise'),
    stack.wms.getCatalogueEntry('heritage'),
  ]);
  await launchWithLayers(app, {zoning: 1, noise: 0.7, heritage: 0});
  await openLayersSheet(app);
  await app.getText(app.t('layers.status.covered')).waitFor();
  await inspectScreen(app);
});

test('layers-on-map-offline', async ({app}) => {
  await launchWithLayers(app, {noise: 0.7, zoning: 0.5});
  await openLayersSheet(app);
  await expect(app.getText(app.t('layers.status.visible'))).toHaveCount(2);
  await app.setDeviceState('isOnline', false);
  await inspectScreen(app);
});

test('layers-status-pill', async ({app, stack}) => {
  stack.wms.setFault('flood-hazard', 'intermittentNotFound');
  await launchWithLayers(app, {plots: 1, 'flood-hazard': 0.7, zoning: 0.5});
  await app.page.getByText(app.t('layers.status.tilesMissing')).waitFor();
  await inspectScreen(app);
});

test('layers-unavailable-pill', async ({app, stack}) => {
  stack.proxy.setFault('catalogue', 'serverError');
  await launchWithLayers(app, {zoning: 0.5});
  await app.getText(app.t('layers.pill.catalogueFailed')).waitFor();
  await inspectScreen(app);
});
