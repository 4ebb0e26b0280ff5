import {act, screen, userEvent} from '@testing-library/react-native';

import {
  type RouteInput,
  buildPointNorth,
  storeRoutes,
} from '../builders/routes';
import {type FakeDevice, createFakeDevice} from '../fakes/createFakeDevice';
import {advanceTime, renderApp} from '../renderApp';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(screen.getByRole('button', {name}));
}

/** Launches the app and starts its first recording, with background recording off. */
export async function renderRecording(device?: FakeDevice) {
  const app = await renderApp(device);
  await pressButton('Record');
  await pressButton('Start');
  await pressButton('Continue');
  return app;
}

/** Emits a fix every 10 s, at each distance north of the default position. */
export async function replayTrack(
  device: FakeDevice,
  distancesM: number[],
): Promise<void> {
  for (const distanceM of distancesM) {
    await advanceTime(10_000);
    await act(async () =>
      device.geolocation.emitFix(buildPointNorth(distanceM)),
    );
  }
}

export async function openMyRoutes(): Promise<void> {
  await pressButton('Mine');
  await userEvent.press(screen.getByRole('tab', {name: 'Routes'}));
}

/** Launches the app with `routes` in storage and opens their list. */
export async function renderMyRoutes(
  routes: RouteInput[],
  device = createFakeDevice(),
) {
  storeRoutes(device.userStorage, routes);
  const app = await renderApp(device);
  await openMyRoutes();
  return app;
}
