import {screen} from '@testing-library/react-native';

import {
  createDeviceWithCatalogue,
  setCatalogueResponse,
} from '@test/layers/fakeWmsServices';
import {renderLayersSheet} from '@test/layers/renderLayersSheet';
import {CATALOGUE, NOISE} from '@test/layers/sampleLayers';
import {advanceTime, renderApp} from '@test/renderApp';

it('lists only the layers that match the filter', async () => {
  const {user} = await renderLayersSheet(createDeviceWithCatalogue(CATALOGUE));

  await user.paste(screen.getByRole('searchbox'), 'NOIS');

  expect(screen.getByRole('switch')).toHaveAccessibleName('Noise');
});

it('leads back to all layers from a filter without matches', async () => {
  const {user} = await renderLayersSheet(createDeviceWithCatalogue(CATALOGUE));
  await user.paste(screen.getByRole('searchbox'), 'https://wms.example');

  await user.press(screen.getByRole('button', {name: 'Show all layers'}));

  expect(screen.getAllByRole('switch')).toHaveLength(CATALOGUE.length);
});

it('shows the translated title of a layer', async () => {
  const layer = {
    ...NOISE,
    title: 'Hałas',
    translations: {en: {title: 'Noise'}},
  };

  await renderLayersSheet(createDeviceWithCatalogue([layer]));

  expect(screen.getByRole('switch')).toHaveAccessibleName('Noise');
});

it('dates the cached copy after the request times out', async () => {
  jest.setSystemTime(new Date(2027, 0, 7, 12));
  const {device, unmount} = await renderApp(
    createDeviceWithCatalogue(CATALOGUE),
  );
  unmount();
  jest.setSystemTime(new Date(2027, 0, 9, 12));
  setCatalogueResponse(device, 'hang');

  await renderLayersSheet(device);
  await advanceTime(8000);

  expect(
    screen.getByText('Showing the catalogue saved on 7 January.'),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('switch')).toHaveLength(CATALOGUE.length);
});

it('loads the catalogue on retry when there is no cached copy', async () => {
  const device = createDeviceWithCatalogue(CATALOGUE);
  setCatalogueResponse(device, {status: 500});
  const {user} = await renderLayersSheet(device);
  setCatalogueResponse(device, {data: CATALOGUE});

  await user.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getAllByRole('switch')).toHaveLength(CATALOGUE.length);
});

it('names the missing connection as the cause when offline without a cached copy', async () => {
  const device = createDeviceWithCatalogue(CATALOGUE);
  device.isOnline.set(false);

  await renderLayersSheet(device);

  expect(
    screen.getByText('It will load when you are back online.'),
  ).toBeOnTheScreen();
});
