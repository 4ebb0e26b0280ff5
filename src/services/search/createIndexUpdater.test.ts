import {buildAddress} from '@test/builders/searchItems';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {publishSearchItems} from '@test/search/publishSearchItems';
import {startTestServices} from '@test/startTestServices';

const HOUR_MS = 3_600_000;
const OLD_ITEMS = [buildAddress('Polna 99')];
const NEW_ITEMS = Array.from({length: 45}, (_, index) =>
  buildAddress(`Polna ${index + 1}`),
);

function finishDownload() {
  return jest.advanceTimersByTimeAsync(1000);
}

/** A phone that has a copy of OLD_ITEMS, before a launch at which the server has NEW_ITEMS. */
async function createOutdatedDevice(publicationOptions = {}) {
  const device = createFakeDevice();
  publishSearchItems(device.http, OLD_ITEMS);
  const {stop} = startTestServices(device);
  await finishDownload();
  stop();
  publishSearchItems(device.http, NEW_ITEMS, {
    version: 'v2',
    ...publicationOptions,
  });
  return device;
}

async function launchApp(device) {
  const {search} = startTestServices(device);
  await finishDownload();

  async function findOffline() {
    device.isOnline.set(false);
    return (await search.findItems({text: 'polna'})).items;
  }
  return {search, findOffline};
}

it('replaces the copy when the ETag has changed', async () => {
  const {findOffline} = await launchApp(await createOutdatedDevice());

  expect(await findOffline()).toEqual(NEW_ITEMS);
});

it('frees the blocks of the replaced copy', async () => {
  const device = await createOutdatedDevice();

  const {search} = await launchApp(device);

  expect(device.searchIndexStorage.getSizeBytes()).toBe(
    search.indexManifest.get().sizeBytes,
  );
});

it('downloads nothing while the ETag is unchanged', async () => {
  const {findOffline} = await launchApp(
    await createOutdatedDevice({version: 'v1'}),
  );

  expect(await findOffline()).toEqual(OLD_ITEMS);
});

it('notices a new publication within an hour', async () => {
  const device = await createOutdatedDevice({version: 'v1'});
  const {findOffline} = await launchApp(device);

  publishSearchItems(device.http, NEW_ITEMS, {version: 'v2'});
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(await findOffline()).toEqual(NEW_ITEMS);
});

it('accepts a server that sends the whole index without headers', async () => {
  const device = createFakeDevice();
  device.http.setHandler('/search/index', () => ({data: NEW_ITEMS}));

  const {findOffline} = await launchApp(device);

  expect(await findOffline()).toEqual(NEW_ITEMS);
});

describe('a download that does not finish', () => {
  const headers = {etag: '"v2"'};

  it.each([
    ['a lost connection', 'networkError'],
    ['a new publication', {status: 409}],
    [
      'a page of another version',
      {data: NEW_ITEMS.slice(29), headers: {etag: '"v3"'}},
    ],
    ['a truncated page', {data: '[{"id":', headers}],
    ['an invalid item', {data: [{id: 'a-1'}], headers}],
    ['a chain that ends early', {data: [], headers}],
  ])('keeps the old copy after %s', async (_fault, response) => {
    const device = await createOutdatedDevice({pageFaults: {30: response}});

    const {findOffline} = await launchApp(device);

    expect(await findOffline()).toEqual(OLD_ITEMS);
  });

  it('frees its blocks', async () => {
    const device = await createOutdatedDevice({
      pageFaults: {30: 'networkError'},
    });
    const expectedKeys = device.searchIndexStorage.getAllKeys();

    await launchApp(device);

    expect(device.searchIndexStorage.getAllKeys()).toEqual(expectedKeys);
  });

  it('is retried after 30 s', async () => {
    const device = await createOutdatedDevice({
      pageFaults: {30: {status: 409}},
    });
    const {findOffline} = await launchApp(device);

    publishSearchItems(device.http, NEW_ITEMS, {version: 'v3'});
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await findOffline()).toEqual(NEW_ITEMS);
  });

  it('keeps the old copy when the storage is full', async () => {
    const device = await createOutdatedDevice();
    device.searchIndexStorage.isFull = true;

    const {findOffline} = await launchApp(device);

    expect(await findOffline()).toEqual(OLD_ITEMS);
  });
});

describe('on a metered connection', () => {
  it.each([
    [5_000_000, 'upToDate'],
    [5_000_001, 'waitingForWifi'],
  ])('an index of %d bytes is %s', async (totalBytes, expectedStatus) => {
    const device = await createOutdatedDevice({totalBytes});
    device.isConnectionMetered.set(true);

    const {search} = await launchApp(device);

    expect(search.indexUpdate.get().status).toBe(expectedStatus);
  });

  it('a large index downloads when Wi-Fi connects during the first request', async () => {
    const device = await createOutdatedDevice({totalBytes: 40_000_000});
    device.isConnectionMetered.set(true);
    const launch = launchApp(device);

    device.isConnectionMetered.set(false);
    const {findOffline} = await launch;

    expect(await findOffline()).toEqual(NEW_ITEMS);
  });

  it('a large index downloads when Wi-Fi connects', async () => {
    const device = await createOutdatedDevice({totalBytes: 40_000_000});
    device.isConnectionMetered.set(true);
    const {findOffline} = await launchApp(device);

    device.isConnectionMetered.set(false);
    await finishDownload();

    expect(await findOffline()).toEqual(NEW_ITEMS);
  });
});

it('refuses an index above 500 MB', async () => {
  const {search} = await launchApp(
    await createOutdatedDevice({totalBytes: 500_000_001}),
  );

  expect(search.indexUpdate.get().status).toBe('failed');
});
