import {expect, test} from './support/fixtures';
import {identifyPoint} from './support/identify';
import {launchWithLayers} from './support/layers';

test('a tap lists what each layer has at that point, from GML, JSON and HTML', async ({
  app,
}) => {
  await launchWithLayers(app, {plots: 1, precincts: 1, zoning: 0.5});

  await identifyPoint(app);

  await expect(app.page.getByRole('group')).toContainText([
    /Plots.*Number1234\/5/,
    /Precincts.*NameZarzecze/,
    /Zoning plan.*Land useZabudowa mieszkaniowa jednorodzinna/,
  ]);
});

test('an oversized response fails its layer', async ({app}) => {
  await app.page.route(/GetFeatureInfo/, route =>
    route.fulfill({body: ' '.repeat(6_000_000)}),
  );
  await launchWithLayers(app, {zoning: 0.5});

  await identifyPoint(app);

  await expect(app.page.getByRole('group')).toContainText('Not responding');
});
