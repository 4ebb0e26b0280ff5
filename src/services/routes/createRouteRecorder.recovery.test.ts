import {buildStraightTrack, storeRoutes} from '@test/builders/routes';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {startTestRecorder} from '@test/routes/startTestRecorder';

describe('after a kill', () => {
  it('restores the route as Paused with the points of every chunk', async () => {
    const {recorder, emitFixes, device, stop} = await startTestRecorder();
    recorder.startRoute();
    emitFixes(Array.from({length: 450}, (_, index) => index * 10));
    const expectedChunks = recorder.recording.get().chunks;

    stop();
    const restarted = await startTestRecorder(device);

    expect(restarted.recorder.recording.get()).toMatchObject({
      route: {status: 'Paused', pointCount: 450},
      chunks: expectedChunks,
    });
  });

  it('counts the time until the last fix, kept or not, and no downtime', async () => {
    const {recorder, emitFixes, device, stop} = await startTestRecorder();
    recorder.startRoute();
    emitFixes([0]);
    jest.advanceTimersByTime(40_000);
    emitFixes([0]);

    stop();
    jest.advanceTimersByTime(3_600_000);
    const restarted = await startTestRecorder(device);
    restarted.recorder.finishRoute();

    expect(restarted.getStoredRoute().durationS).toBe(40);
  });

  it('counts a point that was stored without the totals of its route', async () => {
    const device = createFakeDevice();
    storeRoutes(device.userStorage, [
      {
        status: 'Recording',
        points: buildStraightTrack(3),
        pointCount: 2,
        distanceM: 10,
      },
    ]);

    const {getActiveRoute} = await startTestRecorder(device);

    expect(getActiveRoute()).toMatchObject({
      pointCount: 3,
      distanceM: expect.closeTo(20),
    });
  });
});

describe('with full storage', () => {
  it('pauses without showing the point that was not stored', async () => {
    const {recorder, emitFixes, device} = await startTestRecorder();
    recorder.startRoute();
    emitFixes([0, 10]);

    device.userStorage.isFull = true;
    emitFixes([20]);

    expect(recorder.recording.get()).toMatchObject({
      route: {status: 'Paused', pointCount: 2},
      interruption: 'writeFailed',
    });
  });

  it('resumes once there is space', async () => {
    const {recorder, emitFixes, device, getStoredRoute} =
      await startTestRecorder();
    recorder.startRoute();
    emitFixes([0, 10]);
    device.userStorage.isFull = true;
    emitFixes([20]);

    device.userStorage.isFull = false;
    recorder.resumeRoute();
    emitFixes([30]);

    expect(getStoredRoute()).toMatchObject({
      status: 'Recording',
      pointCount: 3,
    });
  });

  it('keeps the route active when it cannot be finished', async () => {
    const {recorder, device, getActiveRoute} = await startTestRecorder();
    recorder.startRoute();

    device.userStorage.isFull = true;

    expect(recorder.finishRoute).toThrow('Failed to set');
    expect(getActiveRoute().status).toBe('Recording');
  });
});

describe('with a corrupt chunk', () => {
  function createDeviceWithCorruptChunk(chunkIndex) {
    const device = createFakeDevice();
    storeRoutes(device.userStorage, [
      {id: 'walk', status: 'Paused', points: buildStraightTrack(450)},
    ]);
    device.userStorage.set(`routePoints/walk/${chunkIndex}`, '[{"lat":52');
    return device;
  }

  it('starts a new segment after the missing points', async () => {
    const {store} = await startTestRecorder(createDeviceWithCorruptChunk(1));

    const points = store.readChunks('walk').flat();

    expect(points).toHaveLength(250);
    expect(points[200].isSegmentStart).toBe(true);
  });

  it('records on without overwriting it', async () => {
    const device = createDeviceWithCorruptChunk(2);
    const {recorder, store, emitFixes} = await startTestRecorder(device);

    recorder.resumeRoute();
    emitFixes([5000]);

    expect(store.readChunks('walk').flat()).toHaveLength(401);
    expect(device.userStorage.getString('routePoints/walk/2')).toBe(
      '[{"lat":52',
    );
  });
});
