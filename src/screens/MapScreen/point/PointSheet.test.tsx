import {screen} from '@testing-library/react-native';

import {createSettingsStore} from '@/services/settings/createSettingsStore';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {longPressMap} from '@test/map/mapQueries';
import {renderApp} from '@test/renderApp';

const POINT = {lat: 52.1, lon: 21};
const NEW_YORK = {lat: 40.7, lon: -74};

async function openPointSheet(point, settings = {}) {
  const device = createFakeDevice();
  createSettingsStore(device).update(settings);
  const app = await renderApp(device);
  await longPressMap(app.map, point);
  return app;
}

it.each([
  ['wgs84', 'Copy: WGS84', '52.100000, 21.000000'],
  ['cs92', 'Copy: CS92', 'X=472314.64 Y=636947.02'],
])(
  'copies the coordinates in the chosen format %s',
  async (coordFormat, name, expectedText) => {
    const {device, user} = await openPointSheet(POINT, {coordFormat});

    await user.press(screen.getByRole('button', {name}));

    expect(device.system.clipboardText).toBe(expectedText);
  },
);

it('shows WGS84 in place of CS92 outside Poland', async () => {
  await openPointSheet(NEW_YORK, {coordFormat: 'cs92'});

  expect(screen.getByText('40.700000, -74.000000')).toBeOnTheScreen();
});

it('shares coordinates and a link with decimal points, also in Polish', async () => {
  const {device, user} = await openPointSheet(POINT, {language: 'pl'});

  await user.press(screen.getByRole('button', {name: 'Udostępnij'}));

  expect(device.system.sharedTexts).toEqual([
    '52.100000, 21.000000\nhttps://www.openstreetmap.org/?mlat=52.100000&mlon=21.000000#map=17/52.100000/21.000000',
  ]);
});

it('says so when the share sheet fails', async () => {
  const {device, user} = await openPointSheet(POINT);
  device.shareSheet.shareText = () => Promise.reject(new Error('No activity.'));

  await user.press(screen.getByRole('button', {name: 'Share'}));

  expect(
    await screen.findByText('Sharing failed. Try again.'),
  ).toBeOnTheScreen();
});

it.each(['Report here', 'Recommend place'])(
  'opens a form with the point as its pin on "%s"',
  async name => {
    const {map, user} = await openPointSheet(POINT);

    await user.press(screen.getByRole('button', {name}));

    expect(map.getProps().marker).toMatchObject({
      point: POINT,
      onDragEnd: expect.any(Function),
    });
  },
);

it('leads back to the municipality from a point outside it', async () => {
  const {map, user} = await openPointSheet(NEW_YORK);

  await user.press(
    screen.getByRole('button', {name: 'Back to the municipality'}),
  );

  expect(map.getProps().camera.target).toEqual({
    bounds: [20.96, 52.06, 21.04, 52.14],
  });
});
