import {screen} from '@testing-library/react-native';

import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {advanceTime, renderApp} from '@test/renderApp';

const POSITION = {lat: 52.11, lon: 21.02};

async function openShareLocation(geolocationState) {
  const device = createFakeDevice();
  Object.assign(device.geolocation, geolocationState);
  device.geolocation.emitFix(POSITION);
  const app = await renderApp(device);
  await app.user.press(screen.getByRole('button', {name: 'Share location'}));
  return app;
}

it('shares the current fix', async () => {
  const {device, user} = await openShareLocation({permission: 'precise'});

  await user.press(screen.getByRole('button', {name: 'Share'}));

  expect(device.system.sharedTexts).toEqual([
    expect.stringContaining(
      'My location\n52.110000, 21.020000\nhttps://www.openstreetmap.org/',
    ),
  ]);
});

it('centres the map on the fix', async () => {
  const {map} = await openShareLocation({permission: 'precise'});

  expect(map.getProps().camera.target.center).toEqual(POSITION);
});

it('enables Share once the user allows location', async () => {
  const {user} = await openShareLocation({promptAnswer: 'precise'});

  await user.press(screen.getByRole('button', {name: 'Allow location'}));

  expect(screen.getByRole('button', {name: 'Share'})).toBeEnabled();
});

it('acceptance 11: disables Share and says why when location is denied', async () => {
  const {user} = await openShareLocation({promptAnswer: 'denied'});

  await user.press(screen.getByRole('button', {name: 'Allow location'}));

  expect(screen.getByRole('button', {name: 'Share'})).toBeDisabled();
  expect(
    screen.getByText(/not allowed Okolica to use your location/),
  ).toBeOnTheScreen();
});

it('leads to the system settings when location is blocked', async () => {
  const {device, user} = await openShareLocation({permission: 'blocked'});

  await user.press(screen.getByRole('button', {name: 'Open settings'}));

  expect(device.system.openedUrls).toEqual(['app-settings:']);
});

it('disables Share when the last fix is no longer recent', async () => {
  await openShareLocation({permission: 'precise'});

  await advanceTime(120_000);

  expect(screen.getByRole('button', {name: 'Share'})).toBeDisabled();
  expect(screen.getByText('Looking for your location…')).toBeOnTheScreen();
});
