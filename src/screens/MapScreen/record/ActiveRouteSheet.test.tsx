import {act, screen} from '@testing-library/react-native';

import {renderRecording, replayTrack} from '@test/routes/renderRoutes';

it('says that the signal is weak while fixes are dropped for their accuracy', async () => {
  const {device} = await renderRecording();

  act(() => device.geolocation.emitFix({accuracyM: 48}));

  expect(screen.getByText(/The GPS signal is weak/)).toBeOnTheScreen();
});

it('removes the weak signal notice after an accurate fix', async () => {
  const {device} = await renderRecording();
  act(() => device.geolocation.emitFix({accuracyM: 48}));

  act(() => device.geolocation.emitFix({accuracyM: 8}));

  expect(screen.queryByText(/The GPS signal is weak/)).toBeNull();
});

it('says on return that nothing was recorded in the background', async () => {
  const {device} = await renderRecording();
  await act(async () => device.isForeground.set(false));

  await act(async () => device.isForeground.set(true));

  expect(screen.getByText(/Nothing was recorded while/)).toBeOnTheScreen();
});

it.each([
  ['the permission is revoked', geolocation => geolocation.revokePermission()],
  [
    'location services are turned off',
    geolocation => geolocation.setServicesEnabled(false),
  ],
])('pauses, with the reason, when %s', async (_event, triggerEvent) => {
  const {device} = await renderRecording();

  await act(async () => triggerEvent(device.geolocation));

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(
    screen.getByText(/your location became unavailable/),
  ).toBeOnTheScreen();
});

it('asks for free space when a point cannot be stored', async () => {
  const {device} = await renderRecording();
  device.userStorage.isFull = true;

  await replayTrack(device, [0]);

  expect(
    screen.getByText(/Free up space on your phone and resume/),
  ).toBeOnTheScreen();
});
