import {
  createDeviceWithCatalogue,
  setCatalogueResponse,
} from '@test/layers/fakeWmsServices';
import {CATALOGUE, NOISE, ZONING} from '@test/layers/sampleLayers';
import {startLayerServices} from '@test/layers/startLayerServices';

async function restartWithCachedCatalogue(response) {
  const {device, stop} = await startLayerServices(
    createDeviceWithCatalogue(CATALOGUE),
  );
  stop();
  setCatalogueResponse(device, response);
  return startLayerServices(device);
}

it('offers the cached copy before the server answers', async () => {
  const {catalogue} = await restartWithCachedCatalogue('hang');

  expect(catalogue.get()).toMatchObject({
    copy: {layers: CATALOGUE},
    isFetching: true,
    hasFailed: false,
  });
});

it('replaces the cached copy with the response', async () => {
  const {catalogue} = await restartWithCachedCatalogue({data: [NOISE]});

  expect(catalogue.get().copy.layers).toEqual([NOISE]);
});

it.each([
  ['a server error', {status: 500}],
  ['a network error', 'networkError'],
  ['8 s without a response', 'hang'],
  ['a response that is not an array', {data: '<html>'}],
  ['a response without a valid entry', {data: [{id: 'zoning'}]}],
])('keeps the cached copy after %s', async (_name, response) => {
  const {catalogue} = await restartWithCachedCatalogue(response);

  await jest.advanceTimersByTimeAsync(8000);

  expect(catalogue.get()).toMatchObject({
    copy: {layers: CATALOGUE},
    hasFailed: true,
  });
});

it.each([
  ['is not an object', null],
  ['has an invalid URL', {...NOISE, id: 'other', url: 'not a URL'}],
  ['repeats an id', {...ZONING, title: 'Second'}],
])('drops only the entry that %s', async (_name, entry) => {
  const {catalogue} = await restartWithCachedCatalogue({
    data: [ZONING, entry, NOISE],
  });

  expect(catalogue.get().copy.layers).toEqual([ZONING, NOISE]);
});

it.each(['isOnline', 'isForeground'])(
  'revalidates when %s becomes true',
  async stateName => {
    const {catalogue, device} = await restartWithCachedCatalogue({status: 500});
    device[stateName].set(false);
    setCatalogueResponse(device, {data: [NOISE]});

    device[stateName].set(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(catalogue.get()).toMatchObject({
      copy: {layers: [NOISE]},
      hasFailed: false,
    });
  },
);

it('replaces a corrupt cached copy', async () => {
  const device = createDeviceWithCatalogue(CATALOGUE);
  device.cacheStorage.set('catalogue', '{"layers": [');

  const {catalogue} = await startLayerServices(device);

  expect(catalogue.get().copy.layers).toEqual(CATALOGUE);
});

it('loads the catalogue when the cache cannot be written', async () => {
  const device = createDeviceWithCatalogue(CATALOGUE);
  device.cacheStorage.isFull = true;

  const {catalogue} = await startLayerServices(device);

  expect(catalogue.get()).toMatchObject({
    copy: {layers: CATALOGUE},
    hasFailed: false,
  });
});

it('has no copy at the next launch after the cache is cleared', async () => {
  const {clearCache, device, stop} = await restartWithCachedCatalogue({
    status: 500,
  });

  clearCache();
  stop();

  const {catalogue} = await startLayerServices(device);
  expect(catalogue.get().copy).toBeUndefined();
});
