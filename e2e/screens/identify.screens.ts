import {test} from '../support/fixtures';
import {identifyPoint} from '../support/identify';
import {inspectScreen} from '../support/inspectScreen';
import {launchWithLayers} from '../support/layers';

const LONG_RESPONSE = `<table>
  <tr><th>przeznaczenie<th>symbol
  <tr><td>Tereny zabudowy mieszkaniowej jednorodzinnej z dopuszczeniem usług nieuciążliwych
      <td>https://bip.borowin.example/uchwaly/2026/XXVI-277?zalacznik=rysunek-planu
  <tr><td>Strefa ochrony konserwatorskiej<td>4OK
</table>`;

test('identify-results', async ({app}) => {
  await launchWithLayers(app, {plots: 1, zoning: 0.5});
  await identifyPoint(app);
  await app.getText('1234/5').waitFor();
  await app.getText('9 m').waitFor();
  await inspectScreen(app);
});

test('identify-loading', async ({app}) => {
  await app.page.route(/GetFeatureInfo/, () => {});
  await launchWithLayers(app, {plots: 1, zoning: 0.5});
  await identifyPoint(app);
  await app.getText(app.t('identify.title')).waitFor();
  await inspectScreen(app);
});

test('identify-failed-and-empty', async ({app, stack}) => {
  stack.wms.setFault('flood-hazard', 'serverError');
  await launchWithLayers(app, {'flood-hazard': 0.7, heritage: 1, plots: 1});
  await identifyPoint(app);
  await app.getText(app.t('identify.noData')).waitFor();
  await app.getText('1234/5').waitFor();
  await inspectScreen(app);
});

test('identify-offline', async ({app}) => {
  await launchWithLayers(app, {plots: 1, zoning: 0.5});
  await app.map.waitUntilIdle();
  await app.setDeviceState('isOnline', false);
  await identifyPoint(app);
  await app.getText(app.t('identify.title')).waitFor();
  await inspectScreen(app);
});

test('identify-long-text', async ({app}) => {
  await app.page.route(/GetFeatureInfo/, route =>
    route.fulfill({body: LONG_RESPONSE}),
  );
  await launchWithLayers(app, {zoning: 0.5});
  await identifyPoint(app);
  await app.getText('4OK').waitFor();
  await inspectScreen(app);
});
