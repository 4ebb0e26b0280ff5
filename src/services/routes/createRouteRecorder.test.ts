import {buildStraightTrack, storeRoutes} from '@test/builders/routes';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {startTestRecorder} from '@test/routes/startTestRecorder';

describe('the filters', () => {
  it.each([
    [30, 1],
    [30.1, 0],
  ])(
    'turn a fix with %d m accuracy into %d points',
    async (accuracyM, expectedCount) => {
      const {recorder, emitFixes, getActiveRoute} = await startTestRecorder();
      recorder.startRoute();

      emitFixes([0], {accuracyM});

      expect(getActiveRoute().pointCount).toBe(expectedCount);
    },
  );

  it('measure the 5 m spacing from the previous kept point', async () => {
    const {recorder, emitFixes, getActiveRoute} = await startTestRecorder();
    recorder.startRoute();

    emitFixes([0, 3, 4.9, 5.1, 9]);

    expect(getActiveRoute()).toMatchObject({
      pointCount: 2,
      distanceM: expect.closeTo(5.1, 1),
    });
  });

  it('drop a fix from before the start of the segment', async () => {
    const {recorder, emitFixes, getActiveRoute} = await startTestRecorder();
    recorder.startRoute();

    emitFixes([0], {timestampMs: Date.now() - 1});

    expect(getActiveRoute().pointCount).toBe(0);
  });
});

describe('a pause', () => {
  it('adds no distance', async () => {
    const {recorder, emitFixes, getActiveRoute} = await startTestRecorder();
    recorder.startRoute();
    emitFixes([0, 100]);

    recorder.pauseRoute();
    emitFixes([300]);
    recorder.resumeRoute();
    emitFixes([500, 520]);

    expect(getActiveRoute().distanceM).toBeCloseTo(120, 1);
  });

  it('loses no distance when the user resumes at the last point', async () => {
    const {recorder, emitFixes, getActiveRoute} = await startTestRecorder();
    recorder.startRoute();
    emitFixes([0, 100]);

    recorder.pauseRoute();
    recorder.resumeRoute();
    emitFixes([101, 120]);

    expect(getActiveRoute().distanceM).toBeCloseTo(120, 1);
  });

  it('adds no time', async () => {
    const {recorder, getStoredRoute} = await startTestRecorder();
    recorder.startRoute();
    jest.advanceTimersByTime(10_500);

    recorder.pauseRoute();
    jest.advanceTimersByTime(600_000);
    recorder.resumeRoute();
    jest.advanceTimersByTime(4500);
    recorder.finishRoute();

    expect(getStoredRoute().durationS).toBe(15);
  });

  it('stops GPS', async () => {
    const {recorder, device} = await startTestRecorder();
    recorder.startRoute();

    recorder.pauseRoute();

    expect(device.geolocation.isWatching).toBe(false);
  });
});

it('takes the duration from the clock, also when no timer has fired', async () => {
  const {recorder, getStoredRoute} = await startTestRecorder();
  recorder.startRoute();

  jest.setSystemTime(Date.now() + 3_600_000);
  recorder.finishRoute();

  expect(getStoredRoute().durationS).toBe(3600);
});

it('refuses a second active route', async () => {
  const {recorder} = await startTestRecorder();
  recorder.startRoute();
  recorder.pauseRoute();

  expect(recorder.startRoute).toThrow('while a route was active');
});

it('finishes the route at 20,000 points', async () => {
  const device = createFakeDevice();
  storeRoutes(device.userStorage, [
    {status: 'Paused', points: buildStraightTrack(19_999)},
  ]);
  const {recorder, emitFixes, getStoredRoute} = await startTestRecorder(device);
  recorder.resumeRoute();

  emitFixes([200_000, 200_010]);

  expect(getStoredRoute()).toMatchObject({
    status: 'Finished',
    pointCount: 20_000,
  });
});

it.each([
  [4, 'Night route'],
  [5, 'Morning route'],
  [12, 'Afternoon route'],
  [18, 'Evening route'],
  [22, 'Night route'],
])('names a route that starts at %d:00 "%s"', async (hour, expectedName) => {
  const {recorder, getActiveRoute} = await startTestRecorder();
  jest.setSystemTime(new Date(2026, 4, 17, hour));

  recorder.startRoute();

  expect(getActiveRoute().name).toBe(expectedName);
});
