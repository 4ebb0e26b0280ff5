import {getTileBbox} from '@okolica/core/wms/getMapUrl';

import {
  TILE_RESPONSE,
  createDeviceWithCatalogue,
  getProbes,
} from '@test/layers/fakeWmsServices';
import {CATALOGUE, PLOTS, ZONING} from '@test/layers/sampleLayers';
import {
  buildViewport,
  startLayerServices,
} from '@test/layers/startLayerServices';
import {startSettledZoning, startZoning} from '@test/layers/startZoning';

const CENTER_TILE = {zoom: 14, x: 9147, y: 5404};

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
      return {status: 500};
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
