import {buildAddress} from '@test/builders/searchItems';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {publishSearchItems} from '@test/search/publishSearchItems';
import {startTestServices} from '@test/startTestServices';

const ITEMS = [buildAddress('Polna 1'), buildAddress('Polna 2')];
const QUERY = {text: 'polna'};

async function startWithIndex() {
  const device = createFakeDevice();
  publishSearchItems(device.http, ITEMS);
  const services = startTestServices(device);
  await jest.advanceTimersByTimeAsync(100);
  return services;
}

it('answers from the server while it works', async () => {
  const {search} = await startWithIndex();

  expect(await search.findItems(QUERY)).toEqual({
    items: ITEMS,
    isFromCache: false,
  });
});

it('answers from the stored copy after an offline launch', async () => {
  const {device, stop} = await startWithIndex();
  stop();
  device.isOnline.set(false);

  const {search} = startTestServices(device);

  expect(await search.findItems(QUERY)).toEqual({
    items: ITEMS,
    isFromCache: true,
  });
});

it('reads no block of the index at launch', async () => {
  const {device, stop} = await startWithIndex();
  stop();
  const getString = jest.spyOn(device.searchIndexStorage, 'getString');

  startTestServices(device);
  await jest.advanceTimersByTimeAsync(100);

  expect(getString).not.toHaveBeenCalled();
});

it.each([
  ['fails', {status: 500}],
  ['is unreachable', 'networkError'],
  ['hangs', 'hang'],
  ['sends HTML', {data: '<html>'}],
  ['sends an invalid item', {data: [{id: 'a-1'}]}],
])(
  'answers from the copy within 1.5 s when the server %s',
  async (_fault, response) => {
    const {search, device} = await startWithIndex();
    device.http.setHandler('/search', () => response);

    const results = search.findItems(QUERY);
    await jest.advanceTimersByTimeAsync(1500);

    expect(await results).toEqual({items: ITEMS, isFromCache: true});
  },
);

it('waits longer for a slow server when there is no copy', async () => {
  const {search, device} = startTestServices();
  device.http.setHandler(
    '/search',
    () => new Promise(resolve => setTimeout(resolve, 5000, {data: ITEMS})),
  );

  const results = search.findItems(QUERY);
  await jest.advanceTimersByTimeAsync(5000);

  expect((await results).items).toEqual(ITEMS);
});

it('gives up on a hanging server after 8 s when there is no copy', async () => {
  const {search, device} = startTestServices();
  device.http.setHandler('/search', () => 'hang');

  const outcome = search.findItems(QUERY).catch(error => error.message);
  await jest.advanceTimersByTimeAsync(8000);

  expect(await outcome).toMatch(/no search index/);
});

it.each([
  ['a corrupt item', storage => storage.set('1/items/0', '{"id":')],
  ['a corrupt group', storage => storage.set('1/groups/0', '{}')],
  ['deleted blocks', storage => storage.clearAll()],
])('downloads a copy with %s again', async (_fault, damageStorage) => {
  const {search, device} = await startWithIndex();
  damageStorage(device.searchIndexStorage);
  device.http.setHandler('/search', () => ({status: 500}));

  await search.findItems(QUERY).catch(() => {});
  await jest.advanceTimersByTimeAsync(100);

  expect((await search.findItems(QUERY)).items).toEqual(ITEMS);
});

it('frees the storage when the cache is cleared', async () => {
  const {search, device} = await startWithIndex();

  search.clearCache();

  expect(device.searchIndexStorage.getSizeBytes()).toBe(0);
});

it('stores nothing from a download during which the cache is cleared', async () => {
  const device = createFakeDevice();
  publishSearchItems(device.http, ITEMS);
  const {search} = startTestServices(device);

  search.clearCache();
  await jest.advanceTimersByTimeAsync(100);

  expect(search.indexManifest.get()).toBeNull();
});

it('downloads a cleared index on the next return to the foreground', async () => {
  const device = createFakeDevice();
  publishSearchItems(device.http, ITEMS);
  const {search} = startTestServices(device);
  await jest.advanceTimersByTimeAsync(100);
  search.clearCache();

  device.isForeground.set(false);
  device.isForeground.set(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(search.indexManifest.get()).not.toBeNull();
});
