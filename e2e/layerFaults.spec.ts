import type {WmsFault} from '../dev/wms/faults';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {
  FLOOD_HAZARD_IN_PARK,
  ZONING_IN_PARK,
  ZONING_OUTSIDE_FLOOD_ZONE,
  expectPixel,
  showPark,
} from './support/layerPixels';
import {getLayerRow, launchWithLayers, openLayersSheet} from './support/layers';

const FAULT_CASES: [
  fault: WmsFault,
  status: string,
  zoningPixel: typeof ZONING_IN_PARK,
][] = [
  ['serverError', 'Not responding', ZONING_IN_PARK],
  ['hang', 'Not responding', ZONING_IN_PARK],
  ['notFound', 'Not responding', ZONING_IN_PARK],
  ['rateLimit', 'Not responding', ZONING_IN_PARK],
  ['xmlException', 'Not responding', ZONING_IN_PARK],
  ['intermittentNotFound', 'Tiles missing', ZONING_OUTSIDE_FLOOD_ZONE],
];

/** Recovery waits for the app's own backoff. */
const RECOVERY_OPTIONS = {timeout: 120_000};

async function enableFloodHazardOverZoning(app: AppDriver) {
  const floodRow = getLayerRow(app, 'flood-hazard');
  await launchWithLayers(app, {'flood-hazard': 1, zoning: 1});
  await openLayersSheet(app);
  await floodRow.getByRole('switch').tap();
  await showPark(app);
  await floodRow.getByRole('switch').tap();
  return {floodRow, zoningRow: getLayerRow(app, 'zoning')};
}

for (const [fault, status, zoningPixel] of FAULT_CASES) {
  test(`${fault} affects only its own layer`, async ({app, stack}) => {
    stack.wms.setFault('flood-hazard', fault);

    const {floodRow, zoningRow} = await enableFloodHazardOverZoning(app);

    await expect(floodRow).toContainText(status);
    await expect(zoningRow).toContainText('Visible');
    await expectPixel(app, zoningPixel);
  });

  test(`a layer recovers from ${fault} by itself`, async ({app, stack}) => {
    stack.wms.setFault('flood-hazard', fault);
    const {floodRow} = await enableFloodHazardOverZoning(app);
    await floodRow.getByText(status).waitFor();

    stack.wms.setFault('flood-hazard', 'none');

    await expect(floodRow).toContainText('Visible', RECOVERY_OPTIONS);
    await expectPixel(app, FLOOD_HAZARD_IN_PARK);
  });
}

test('redirect leaves both layers visible', async ({app, stack}) => {
  stack.wms.setFault('flood-hazard', 'redirect');

  const {floodRow, zoningRow} = await enableFloodHazardOverZoning(app);

  await expect(floodRow).toContainText('Visible');
  await expect(zoningRow).toContainText('Visible');
  await expectPixel(app, FLOOD_HAZARD_IN_PARK);
  await expectPixel(app, ZONING_OUTSIDE_FLOOD_ZONE);
});

test('slow shows its own layer as loading, then draws it', async ({
  app,
  stack,
}) => {
  stack.wms.setFault('flood-hazard', 'slow');

  const {floodRow, zoningRow} = await enableFloodHazardOverZoning(app);

  await expect(floodRow).toContainText('Loading');
  await expect(zoningRow).toContainText('Visible');
  await expectPixel(app, ZONING_OUTSIDE_FLOOD_ZONE);
  await expect(floodRow).toContainText('Visible');
  await expectPixel(app, FLOOD_HAZARD_IN_PARK);
});

test('tiles that were missed offline are drawn on reconnection', async ({
  app,
}) => {
  await launchWithLayers(app, {zoning: 1});
  await openLayersSheet(app);
  const zoningRow = getLayerRow(app, 'zoning');
  await zoningRow.getByRole('switch').tap();
  await showPark(app);
  await app.setDeviceState('isOnline', false);
  await zoningRow.getByRole('switch').tap();
  await expect(zoningRow).toContainText('Offline');
  await app.map.waitUntilIdle();

  await app.setDeviceState('isOnline', true);

  await expectPixel(app, ZONING_IN_PARK);
});
