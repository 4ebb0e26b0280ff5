import {act, screen} from '@testing-library/react-native';

import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {getShape} from '@test/map/mapQueries';
import {renderApp} from '@test/renderApp';

async function pressLocate(promptAnswer = 'precise') {
  const app = await renderApp();
  app.device.geolocation.promptAnswer = promptAnswer;
  await app.user.press(screen.getByRole('button', {name: 'Show my location'}));
  return app;
}

it('launches without a permission prompt or a dot', async () => {
  const {device, map} = await renderApp();

  expect(device.geolocation.promptCount).toBe(0);
  expect(getShape(map, 'location')).toBeUndefined();
});

it('says that it is waiting for a fix', async () => {
  await pressLocate();

  expect(screen.getByText('Locating…')).toBeOnTheScreen();
});

it('draws the dot with its accuracy', async () => {
  const {device, map} = await pressLocate();

  act(() => device.geolocation.emitFix({lat: 60, lon: 21, accuracyM: 20}));

  expect(getShape(map, 'location').data).toMatchObject({
    geometry: {coordinates: [21, 60]},
    properties: {maxZoomRadiusPx: expect.closeTo(536, 0)},
  });
});

it('follows the location', async () => {
  const {device, map} = await pressLocate();
  act(() => device.geolocation.emitFix());

  act(() => device.geolocation.emitFix({lat: 52.11, lon: 21.01}));

  expect(map.getProps().camera.target).toEqual({
    center: {lat: 52.11, lon: 21.01},
    zoom: 16,
  });
});

it('stops following when the user pans', async () => {
  const {device, map} = await pressLocate();
  act(() => device.geolocation.emitFix());

  act(() => map.panCamera({center: {lat: 52.08, lon: 21}}));
  act(() => device.geolocation.emitFix({lat: 52.11}));

  expect(map.getProps().camera).toBeNull();
});

it('offers to ask again after a refusal', async () => {
  const {device, user} = await pressLocate('denied');
  device.geolocation.promptAnswer = 'precise';

  await user.press(screen.getByRole('button', {name: 'Allow location'}));

  expect(screen.getByText('Locating…')).toBeOnTheScreen();
});

it('leads to the settings of the app when the permission is blocked', async () => {
  const {device, user} = await pressLocate('blocked');

  await user.press(screen.getByRole('button', {name: 'Open settings'}));

  expect(device.system.openedUrls).toEqual(['app-settings:']);
});

it('leads to the location settings when the services are off', async () => {
  const {device, user} = await pressLocate('servicesOff');

  await user.press(screen.getByRole('button', {name: 'Open settings'}));

  expect(device.geolocation.hasOpenedSettings).toBe(true);
});

it('explains an approximate location', async () => {
  const {user} = await pressLocate('approximate');

  await user.press(screen.getByRole('button', {name: 'Approximate'}));

  expect(screen.getByText('Precise location is off')).toBeOnTheScreen();
});

it('stops GPS under another screen', async () => {
  const device = createFakeDevice();
  device.geolocation.permission = 'precise';
  const {user} = await renderApp(device);

  await user.press(screen.getByRole('button', {name: 'Mine'}));

  expect(device.geolocation.isWatching).toBe(false);
});
