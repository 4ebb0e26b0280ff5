import {getTileBbox} from '@okolica/core/wms/getMapUrl';
import {
  TILE_RESPONSE,
  XML_EXCEPTION_RESPONSE,
  createDeviceWithCatalogue,
  getProbes,
  setTileResponses,
} from '@test/layers/fakeWmsServices';
import {CATALOGUE, NOISE, PLOTS, ZONING} from '@test/layers/sampleLayers';
import {
  buildViewport,
  startLayerServices,
} from '@test/layers/startLayerServices';

const SERVER_ERROR = {status: 500};
const NOT_FOUND = {status: 404};
const CENTER_TILE = {zoom: 14, x: 9147, y: 5404};
const EDGE_TILE = {zoom: 14, x: 9146, y: 5403};

async function startZoning(...responses) {
  const device = createDeviceWithCatalogue(CATALOGUE, [ZONING]);
  setTileResponses(device, ZONING, ...responses);
  const layers = await startLayerServices(device);
  const getSourceId = () => layers.getEnabledLayer(ZONING).source?.id;
  return {
    ...layers,
    getSourceId,
    getStatus: () => layers.getEnabledLayer(ZONING).status,
    failEdgeTile: (overlayId = getSourceId()) =>
      layers.reportTileError({overlayId, ...EDGE_TILE}),
    setResponses: (...nextResponses) =>
      setTileResponses(device, ZONING, ...nextResponses),
  };
}

/** After 100 s the status is settled, and the backoff of a failing layer is at its longest. */
async function startSettledZoning(...responses) {
  const zoning = await startZoning(...responses);
  await jest.advanceTimersByTimeAsync(100_000);
  return zoning;
}

describe('status', () => {
  it('mounts a layer before its first probe', async () => {
    const {getEnabledLayer} = await startZoning('hang');

    expect(getEnabledLayer(ZONING)).toMatchObject({
      status: 'loading',
      source: {tileSize: 512},
    });
  });

  it.each([
    ['status 500', SERVER_ERROR, 3000],
    ['status 404', NOT_FOUND, 3000],
    ['status 429', {status: 429}, 3000],
    ['an XML exception', XML_EXCEPTION_RESPONSE, 3000],
    ['a network error', 'networkError', 3000],
    ['no response', 'hang', 9000],
  ])(
    'unmounts a layer whose probes get %s',
    async (_name, response, elapsedMs) => {
      const {getEnabledLayer} = await startZoning(response);

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(getEnabledLayer(ZONING)).toMatchObject({
        status: 'notResponding',
        source: null,
      });
    },
  );

  it('leaves a healthy layer visible while another hangs', async () => {
    const {choices, getEnabledLayer} = await startZoning('hang');

    choices.addLayer(NOISE);
    await jest.advanceTimersByTimeAsync(500);

    expect(getEnabledLayer(NOISE).status).toBe('visible');
  });

  it('detects intermittent 404s, which the map does not report', async () => {
    const {getStatus} = await startSettledZoning(
      TILE_RESPONSE,
      TILE_RESPONSE,
      NOT_FOUND,
    );

    expect(getStatus()).toBe('tilesMissing');
  });

  it.each([
    ['fails', SERVER_ERROR],
    ['hangs', 'hang'],
  ])(
    'keeps the source while a single tile always %s',
    async (_name, response) => {
      const {device, failEdgeTile, getEnabledLayer, getSourceId} =
        await startSettledZoning(TILE_RESPONSE);
      const id = getSourceId();
      const responsesByBbox = {[getTileBbox(EDGE_TILE).join()]: response};
      device.http.setHandler(
        '/zoning',
        ({url}) =>
          responsesByBbox[url.searchParams.get('BBOX')] ?? TILE_RESPONSE,
      );

      failEdgeTile();
      await jest.advanceTimersByTimeAsync(600_000);

      expect(getEnabledLayer(ZONING)).toMatchObject({
        status: 'tilesMissing',
        source: {id},
      });
    },
  );

  it('detects a silent failure after the camera moves', async () => {
    const {getStatus, setResponses, setViewport} =
      await startSettledZoning(TILE_RESPONSE);
    setResponses(NOT_FOUND);

    setViewport(buildViewport(15));
    await jest.advanceTimersByTimeAsync(3000);

    expect(getStatus()).toBe('notResponding');
  });

  it('keeps the source while offline, so that cached tiles show', async () => {
    const {device, failEdgeTile, getEnabledLayer, getSourceId} =
      await startSettledZoning(TILE_RESPONSE);
    const id = getSourceId();

    device.isOnline.set(false);
    failEdgeTile();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getEnabledLayer(ZONING)).toMatchObject({
      status: 'offline',
      source: {id},
    });
  });
});

describe('recovery', () => {
  it('recovers by itself within a minute', async () => {
    const {getStatus, setResponses} = await startSettledZoning(SERVER_ERROR);

    setResponses(TILE_RESPONSE);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getStatus()).toBe('visible');
  });

  it.each(['isOnline', 'isForeground'])(
    'recovers at once when %s becomes true',
    async stateName => {
      const {device, getStatus, setResponses} =
        await startSettledZoning(SERVER_ERROR);
      device[stateName].set(false);
      setResponses(TILE_RESPONSE);

      device[stateName].set(true);
      await jest.advanceTimersByTimeAsync(500);

      expect(getStatus()).toBe('visible');
    },
  );

  it('remounts the source to reload a tile that failed once', async () => {
    const {failEdgeTile, getSourceId, getStatus} =
      await startSettledZoning(TILE_RESPONSE);
    const firstSourceId = getSourceId();

    failEdgeTile();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getStatus()).toBe('visible');
    expect(getSourceId()).not.toBe(firstSourceId);
  });

  it('ignores a late tile error of a replaced source', async () => {
    const {failEdgeTile, getSourceId, getStatus} =
      await startSettledZoning(TILE_RESPONSE);
    const firstSourceId = getSourceId();
    failEdgeTile();
    await jest.advanceTimersByTimeAsync(10_000);

    failEdgeTile(firstSourceId);

    expect(getStatus()).toBe('visible');
  });

  it('does not mount a hanging layer during a retry', async () => {
    const {getEnabledLayer, retryLayer} = await startSettledZoning('hang');

    retryLayer(ZONING.id);

    expect(getEnabledLayer(ZONING)).toMatchObject({
      status: 'loading',
      source: null,
    });
  });

  it('does not remount a healthy layer on return to the foreground', async () => {
    const {device, getSourceId} = await startSettledZoning(TILE_RESPONSE);
    const firstSourceId = getSourceId();

    device.isForeground.set(false);
    device.isForeground.set(true);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getSourceId()).toBe(firstSourceId);
  });
});

describe('probes', () => {
  it('stops probing a healthy layer on a resting map', async () => {
    const {device} = await startSettledZoning(TILE_RESPONSE);

    expect(getProbes(device)).toHaveLength(3);
  });

  it('doubles the interval between probes of a failed layer, up to a minute', async () => {
    const {device} = await startZoning();
    const probeTimes = [];
    device.http.setHandler('/zoning', () => {
      probeTimes.push(Date.now());
      return SERVER_ERROR;
    });

    await jest.advanceTimersByTimeAsync(200_000);

    const intervalsS = probeTimes
      .slice(1)
      .map((time, index) => (time - probeTimes[index]) / 1000);
    expect(intervalsS).toEqual([1, 1, 2, 4, 8, 16, 32, 60, 60]);
  });

  it('sends one probe in 10 s for camera movements', async () => {
    const {device, setViewport} = await startSettledZoning(TILE_RESPONSE);
    const earlierProbeCount = getProbes(device).length;

    setViewport(buildViewport(15));
    await jest.advanceTimersByTimeAsync(2000);
    setViewport(buildViewport(16));
    await jest.advanceTimersByTimeAsync(8000);

    expect(getProbes(device)).toHaveLength(earlierProbeCount + 1);
  });

  it.each([
    ['for a disabled layer', ({choices}) => choices.setEnabled(ZONING, false)],
    ['in the background', ({device}) => device.isForeground.set(false)],
    ['after the services stop', ({stop}) => stop()],
  ])('sends none %s', async (_name, deactivate) => {
    const zoning = await startSettledZoning('hang');
    const earlierProbeCount = getProbes(zoning.device).length;

    deactivate(zoning);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(getProbes(zoning.device)).toHaveLength(earlierProbeCount);
  });

  it('sends none for a layer that is out of scale', async () => {
    const {device} = await startLayerServices(
      createDeviceWithCatalogue(CATALOGUE, [PLOTS]),
    );

    await jest.advanceTimersByTimeAsync(60_000);

    expect(getProbes(device)).toEqual([]);
  });

  it('probes inside the municipality when the map is elsewhere', async () => {
    const {device, setViewport} = await startZoning(TILE_RESPONSE);

    setViewport(buildViewport(14, {lat: 50, lon: 19}));
    await jest.advanceTimersByTimeAsync(500);

    expect(getProbes(device)[0].url.searchParams.get('BBOX')).toBe(
      getTileBbox(CENTER_TILE).join(),
    );
  });
});
