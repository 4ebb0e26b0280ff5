import {createFakeDevice} from '@test/fakes/createFakeDevice';

import {createLocationService} from './createLocationService';

async function startLocationService(permission = 'precise') {
  const platform = createFakeDevice();
  platform.geolocation.permission = permission;
  const location = createLocationService({platform});
  location.start();
  await jest.advanceTimersByTimeAsync(0);
  return {...platform, location};
}

describe('permission', () => {
  it('is not requested at start or by a consumer', async () => {
    const {location, geolocation} = await startLocationService('denied');

    location.acquireWatch('foreground');

    expect(location.state.get().status).toBe('notAsked');
    expect(geolocation).toMatchObject({promptCount: 0, isWatching: false});
  });

  it.each([
    ['precise', {status: 'waiting', isApproximate: false}],
    ['approximate', {status: 'waiting', isApproximate: true}],
    ['denied', {status: 'denied'}],
    ['blocked', {status: 'blocked'}],
    ['servicesOff', {status: 'servicesOff'}],
  ])('answered with %s gives %j', async (answer, expectedState) => {
    const {location, geolocation} = await startLocationService('denied');
    geolocation.promptAnswer = answer;

    expect(await location.requestPermission()).toMatchObject(expectedState);
  });

  it.each([
    ['precise', 'waiting'],
    ['denied', 'blocked'],
  ])(
    'that was blocked and is checked as %s on return gives the status %s',
    async (checkResult, expectedStatus) => {
      const {location, geolocation, isForeground} =
        await startLocationService('blocked');
      isForeground.set(false);
      geolocation.permission = checkResult;

      isForeground.set(true);
      await jest.advanceTimersByTimeAsync(0);

      expect(location.state.get().status).toBe(expectedStatus);
    },
  );

  it('clears the fix and stops the watch when it is revoked', async () => {
    const {location, geolocation} = await startLocationService();
    location.acquireWatch('foreground');
    geolocation.emitFix();

    geolocation.revokePermission();
    await jest.advanceTimersByTimeAsync(0);

    expect(location.state.get()).toMatchObject({status: 'blocked', fix: null});
    expect(geolocation.isWatching).toBe(false);
  });
});

describe('the native watch', () => {
  it('runs while any consumer holds it', async () => {
    const {location, geolocation} = await startLocationService();
    const releaseFirst = location.acquireWatch('foreground');
    location.acquireWatch('foreground');

    releaseFirst();

    expect(geolocation.isWatching).toBe(true);
  });

  it('stops when the last consumer releases it', async () => {
    const {location, geolocation} = await startLocationService();
    const releaseWatch = location.acquireWatch('foreground');

    releaseWatch();

    expect(geolocation.isWatching).toBe(false);
  });

  it.each([
    ['stops', 'foreground', false],
    ['continues', 'background', true],
  ])(
    '%s in the background for a %s consumer',
    async (_verb, scope, isWatching) => {
      const {location, geolocation, isForeground} =
        await startLocationService();
      location.acquireWatch(scope);

      isForeground.set(false);

      expect(geolocation.isWatching).toBe(isWatching);
    },
  );

  it('reports disabled location services', async () => {
    const {location, geolocation} = await startLocationService();
    location.acquireWatch('foreground');

    geolocation.setServicesEnabled(false);

    expect(location.state.get().status).toBe('servicesOff');
  });

  it('recovers after location services are enabled again', async () => {
    const {location, geolocation} = await startLocationService();
    location.acquireWatch('foreground');
    geolocation.setServicesEnabled(false);
    await jest.advanceTimersByTimeAsync(10_000);

    geolocation.setServicesEnabled(true);
    await jest.advanceTimersByTimeAsync(3000);
    geolocation.emitFix();

    expect(location.state.get().status).toBe('ready');
  });
});

describe('a fix', () => {
  it('expires after a minute', async () => {
    const {location, geolocation} = await startLocationService();
    location.acquireWatch('foreground');
    geolocation.emitFix();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(location.state.get()).toMatchObject({status: 'waiting', fix: null});
  });

  it('is ignored when it arrives already expired', async () => {
    const {location, geolocation} = await startLocationService();
    location.acquireWatch('foreground');

    geolocation.emitFix({timestampMs: Date.now() - 3_600_000});

    expect(location.state.get().status).toBe('waiting');
  });
});
