import {act, screen} from '@testing-library/react-native';

import {createLayerChoices} from '@/services/layers/createLayerChoices';
import {buildPlace, storePlaces} from '@test/builders/places';
import {buildReport, storeReports} from '@test/builders/reports';
import {storeFinishedRoutes} from '@test/builders/routes';
import {buildAddress} from '@test/builders/searchItems';
import {buildWmsLayer} from '@test/builders/wmsLayers';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {advanceTime, renderApp} from '@test/renderApp';
import {publishSearchItems} from '@test/search/publishSearchItems';

/** Goes offline once the caches are filled, so that nothing fills them again. */
async function openSettingsWithCaches(device = createFakeDevice()) {
  device.system.tileCacheBytes = 12_300_000;
  device.http.setHandler('/catalogue', () => ({data: [buildWmsLayer()]}));
  publishSearchItems(device.http, [buildAddress('Makowa 19')]);
  const app = await renderApp(device);
  await advanceTime(10_000);
  await act(async () => device.isOnline.set(false));
  await app.user.press(screen.getByRole('button', {name: 'Settings'}));
  await advanceTime(0);
  return app;
}

async function clearCache(user) {
  await user.press(screen.getByRole('button', {name: 'Clear cache'}));
  await user.press(screen.getByRole('button', {name: 'Clear'}));
  await advanceTime(0);
}

function listFilledCaches({cacheStorage, searchIndexStorage, system}) {
  const sizesBytes = {
    catalogue: cacheStorage.getSizeBytes(),
    searchIndex: searchIndexStorage.getSizeBytes(),
    tiles: system.tileCacheBytes,
  };
  return Object.keys(sizesBytes).filter(name => sizesBytes[name] > 0);
}

function readUserData({userStorage, photos}) {
  return {
    entries: userStorage
      .getAllKeys()
      .map(key => [key, userStorage.getString(key)]),
    photoFileNames: [...photos.files.keys()],
  };
}

it('shows the size of the cache', async () => {
  await openSettingsWithCaches();

  expect(await screen.findByText('Uses 12.3 MB')).toBeOnTheScreen();
});

it('removes the catalogue, the search index and the tiles', async () => {
  const {device, user} = await openSettingsWithCaches();
  expect(listFilledCaches(device)).toEqual([
    'catalogue',
    'searchIndex',
    'tiles',
  ]);

  await clearCache(user);

  expect(listFilledCaches(device)).toEqual([]);
});

it('shows the new size after clearing', async () => {
  const {user} = await openSettingsWithCaches();

  await clearCache(user);

  expect(await screen.findByText('Uses 0 kB')).toBeOnTheScreen();
});

it('keeps places, routes, reports, photos and layer choices', async () => {
  const device = createFakeDevice();
  storePlaces(device, [buildPlace()]);
  storeFinishedRoutes(device.userStorage, 1);
  storeReports(device, [buildReport('Draft', {photoFileName: 'lamp.jpg'})]);
  createLayerChoices(device.userStorage).addLayer(buildWmsLayer());
  const expectedData = readUserData(device);
  const {user} = await openSettingsWithCaches(device);

  await clearCache(user);

  expect(readUserData(device)).toEqual({
    ...expectedData,
    entries: expect.arrayContaining(expectedData.entries),
  });
});

it('says so when the tiles cannot be removed', async () => {
  const {device, user} = await openSettingsWithCaches();
  device.tileCache.clear = () =>
    Promise.reject(new Error('Database is locked.'));

  await clearCache(user);

  expect(screen.getByText(/Could not clear the whole cache/)).toBeOnTheScreen();
});
