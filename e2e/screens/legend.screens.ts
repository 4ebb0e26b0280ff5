import type {AppDriver} from '../support/AppDriver';
import {expect, test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';
import {
  getLegendImages,
  openLayersSheet,
  openLegend,
  stubCatalogue,
  stubLegendImage,
} from '../support/layers';

async function launchIntoLegend(
  app: AppDriver,
  layerId: string,
): Promise<void> {
  await app.launch();
  await openLayersSheet(app);
  await openLegend(app, layerId);
}

test('legend', async ({app}) => {
  await launchIntoLegend(app, 'zoning');
  await expect(getLegendImages(app)).toBeInViewport();
  await inspectScreen(app);
});

test('legend-several-images', async ({app}) => {
  await launchIntoLegend(app, 'utilities');
  await expect(getLegendImages(app).nth(3)).toBeInViewport();
  await inspectScreen(app);
});

test('legend-wide', async ({app, stack}) => {
  await stubCatalogue(app, [
    {
      ...stack.wms.getCatalogueEntry('flood-hazard'),
      description:
        'Obszary, na których prawdopodobieństwo powodzi jest niskie, średnie lub wysokie, według map zagrożenia powodziowego.',
      attribution: 'Państwowe Gospodarstwo Wodne Wody Polskie',
      minZoom: 11,
      maxZoom: 17,
      legendPixelRatio: 1,
    },
  ]);
  await stubLegendImage(app, 490, 80);
  await launchIntoLegend(app, 'flood-hazard');
  await expect(getLegendImages(app)).toBeInViewport();
  await inspectScreen(app);
});

test('legend-loading', async ({app, stack}) => {
  stack.wms.setFault('zoning', 'hang');
  await launchIntoLegend(app, 'zoning');
  await expect(app.page.getByRole('progressbar')).toBeInViewport();
  await inspectScreen(app);
});

test('legend-failed', async ({app, stack}) => {
  stack.wms.setFault('zoning', 'xmlException');
  await launchIntoLegend(app, 'zoning');
  await expect(app.getText(app.t('layers.legend.failed'))).toBeInViewport();
  await inspectScreen(app);
});

test('legend-absent', async ({app, stack}) => {
  await stubCatalogue(app, [
    {...stack.wms.getCatalogueEntry('plots'), legendUrl: null},
  ]);
  await launchIntoLegend(app, 'plots');
  await expect(app.getText(app.t('layers.legend.absent'))).toBeInViewport();
  await inspectScreen(app);
});
