import {getTileBbox} from '@okolica/core/wms/getMapUrl';

import {
  TILE_RESPONSE,
  XML_EXCEPTION_RESPONSE,
} from '@test/layers/fakeWmsServices';
import {NOISE, ZONING} from '@test/layers/sampleLayers';
import {buildViewport} from '@test/layers/startLayerServices';
import {
  EDGE_TILE,
  startSettledZoning,
  startZoning,
} from '@test/layers/startZoning';

const SERVER_ERROR = {status: 500};
const NOT_FOUND = {status: 404};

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
