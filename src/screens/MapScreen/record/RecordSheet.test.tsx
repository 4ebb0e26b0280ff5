import {screen} from '@testing-library/react-native';

import {buildStraightTrack, storeRoutes} from '@test/builders/routes';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {advanceTime, renderApp} from '@test/renderApp';
import {
  openMyRoutes,
  pressButton,
  renderRecording,
  replayTrack,
} from '@test/routes/renderRoutes';

it('acceptance 7: a recorded walk appears in My Routes with distance and duration', async () => {
  const {device} = await renderRecording();
  await replayTrack(device, [0, 60, 120]);

  await pressButton('Stop');
  await pressButton('Back');
  await openMyRoutes();

  expect(screen.getByText('120 m · 00:00:30')).toBeOnTheScreen();
});

it('acceptance 7: a recorded walk is exported as a KML file with a LineString', async () => {
  const {device} = await renderRecording();
  await replayTrack(device, [0, 100]);
  await pressButton('Stop');

  await pressButton('Export KML');

  expect(device.system.sharedFiles[0].content).toMatch(
    /<LineString>.*>21.0000000,52.1000000,110 21.0000000,52.1008993,110</s,
  );
});

it('acceptance 12: after a kill the route is Paused with its points', async () => {
  const {device, unmount} = await renderRecording();
  await replayTrack(device, [0, 60, 120]);

  unmount();
  await renderApp(device);
  await pressButton('Route recovered and paused');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.getByLabelText('Points: 3')).toBeOnTheScreen();
});

it('shows the distance, the point count and the accuracy', async () => {
  const {device} = await renderRecording();

  await replayTrack(device, [0, 60, 120]);

  expect(screen.getByLabelText('Distance: 120 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Points: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('GPS accuracy: ±5 m')).toBeOnTheScreen();
});

it('advances the elapsed time without a fix', async () => {
  await renderRecording();

  await advanceTime(65_000);

  expect(screen.getByRole('timer')).toHaveTextContent('00:01:05');
});

it('records under another screen, and leads back with a pill', async () => {
  const {device} = await renderRecording();
  await pressButton('Back');
  await pressButton('Mine');
  await replayTrack(device, [0, 120]);
  await pressButton('Back');

  await pressButton(/^Recording · 00:00:2\d · 120 m$/);

  expect(screen.getByLabelText('Points: 2')).toBeOnTheScreen();
});

it('offers a new route only after the paused one is stopped', async () => {
  await renderRecording();
  await pressButton('Pause');

  await pressButton('Start a new route');
  await pressButton('Stop and save');

  expect(screen.getByRole('button', {name: 'Start'})).toBeEnabled();
});

it('reports the automatic stop at the point limit', async () => {
  const device = createFakeDevice();
  storeRoutes(device.userStorage, [
    {status: 'Paused', points: buildStraightTrack(19_999)},
  ]);
  await renderApp(device);
  await pressButton('Record');
  await pressButton('Resume');

  await replayTrack(device, [200_000]);

  expect(
    screen.getByText(
      'The route reached the limit of 20,000 points and was saved.',
    ),
  ).toBeOnTheScreen();
});
