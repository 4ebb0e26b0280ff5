import {screen} from '@testing-library/react-native';

import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {renderApp} from '@test/renderApp';
import {pressButton, renderRecording} from '@test/routes/renderRoutes';

async function startWithBackgroundRecording(device) {
  const {user} = await renderApp(device);
  await pressButton('Record');
  await pressButton('Start');
  await user.press(screen.getByRole('switch', {name: 'Background recording'}));
  await pressButton('Continue');
}

it('warns about the battery before the first permission prompt', async () => {
  const {device} = await renderApp();
  await pressButton('Record');

  await pressButton('Start');

  expect(screen.getByText(/can drain the battery heavily/)).toBeOnTheScreen();
  expect(device.geolocation.promptCount).toBe(0);
});

it('starts the second route without the warning', async () => {
  await renderRecording();
  await pressButton('Stop');
  await pressButton('Back');
  await pressButton('Record');

  await pressButton('Start');

  expect(screen.getByText('Recording')).toBeOnTheScreen();
});

it('says that recording is limited to the foreground by default', async () => {
  await renderRecording();

  expect(
    screen.getByText('Recording only while the app is open.'),
  ).toBeOnTheScreen();
});

it('turns background recording on from the warning', async () => {
  const device = createFakeDevice();

  await startWithBackgroundRecording(device);

  expect(device.backgroundTask.notification.title).toBe('Recording your route');
  expect(screen.queryByText(/only while the app is open/)).toBeNull();
});

it('records in the foreground, with a notice, when background recording is denied', async () => {
  const device = createFakeDevice();
  device.backgroundTask.isPromptAccepted = false;

  await startWithBackgroundRecording(device);

  expect(
    screen.getByText(/only while the app is open. Allow notifications/),
  ).toBeOnTheScreen();
});

it('says why it has not started after a refusal', async () => {
  const device = createFakeDevice();
  device.geolocation.promptAnswer = 'denied';

  await renderRecording(device);

  expect(screen.getByText(/You have not allowed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Start'})).toBeEnabled();
});

it.each([
  ['blocked', /no access to your location/],
  ['approximate', /Turn on precise location/],
  ['servicesOff', /Location services are off/],
])(
  'disables Start, with the reason, when the permission is %s',
  async (answer, expectedReason) => {
    const device = createFakeDevice();
    device.geolocation.promptAnswer = answer;

    await renderRecording(device);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Start'})).toBeDisabled();
  },
);
