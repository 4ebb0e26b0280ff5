import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {startTestRecorder} from '@test/routes/startTestRecorder';

async function startRoute({
  backgroundTracking = true,
  language = 'en',
  ...taskOverrides
} = {}) {
  const device = createFakeDevice();
  Object.assign(device.backgroundTask, {isPermitted: true, ...taskOverrides});
  const context = await startTestRecorder(device);
  context.settings.update({backgroundTracking, language});
  context.recorder.startRoute();
  await jest.advanceTimersByTimeAsync(0);
  return context;
}

it('records in the background with the setting on', async () => {
  const {device, emitFixes, getActiveRoute} = await startRoute();

  device.isForeground.set(false);
  await jest.advanceTimersByTimeAsync(0);
  emitFixes([0, 100]);

  expect(getActiveRoute().distanceM).toBeCloseTo(100, 1);
});

it('shows the notification in the language of the app', async () => {
  const {device} = await startRoute({language: 'pl'});

  expect(device.backgroundTask.notification.title).toBe(
    'Nagrywamy Twoją trasę',
  );
});

it.each([
  ['a pause', ({recorder}) => recorder.pauseRoute()],
  ['the end of the route', ({recorder}) => recorder.finishRoute()],
  [
    'the setting is turned off',
    ({settings}) => settings.update({backgroundTracking: false}),
  ],
  [
    'the loss of location permission',
    ({device}) => device.geolocation.revokePermission(),
  ],
  ['the services stop', ({stop}) => stop()],
])('stops the task after %s', async (_event, triggerEvent) => {
  const context = await startRoute();

  triggerEvent(context);
  await jest.advanceTimersByTimeAsync(0);

  expect(context.device.backgroundTask.notification).toBeNull();
});

it('does not start the task from the background', async () => {
  const {device, settings} = await startRoute({backgroundTracking: false});

  settings.update({backgroundTracking: true});
  device.isForeground.set(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.backgroundTask.notification).toBeNull();
});

describe.each([
  ['the setting is off', {backgroundTracking: false}],
  ['the task is not permitted', {isPermitted: false}],
  [
    'the task fails to start',
    {start: () => Promise.reject(new Error('Not allowed'))},
  ],
])('when %s', (_condition, options) => {
  it('stops GPS in the background', async () => {
    const {device} = await startRoute(options);

    device.isForeground.set(false);

    expect(device.geolocation.isWatching).toBe(false);
  });

  it('continues on return, without the time and travel in the background', async () => {
    const {device, emitFixes, getStoredRoute} = await startRoute(options);
    emitFixes([0, 100]);

    device.isForeground.set(false);
    await jest.advanceTimersByTimeAsync(600_000);
    device.isForeground.set(true);
    emitFixes([900, 920]);

    expect(getStoredRoute()).toMatchObject({
      distanceM: expect.closeTo(120, 1),
      durationS: 0,
    });
  });
});
