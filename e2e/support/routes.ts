import type {LatLon} from '@okolica/core/geo/geometry';

import {type RouteInput, storeRoutes} from '@test/builders/routes';
import {FakeKeyValueStore} from '@test/fakes/FakeKeyValueStore';

import type {AppDriver} from './AppDriver';
import {test} from './fixtures';
import {setPosition} from './location';

/** Call it before the launch. */
export async function seedRoutes(
  app: AppDriver,
  inputs: RouteInput[],
): Promise<void> {
  const storage = new FakeKeyValueStore();
  storeRoutes(storage, inputs);
  await app.seedUserStorage(
    Object.fromEntries(
      storage
        .getAllKeys()
        .map(key => [key, JSON.parse(storage.getString(key) ?? '') as unknown]),
    ),
  );
}

/** Starts the first recording from the map, with background recording off. */
export async function startRecording(app: AppDriver): Promise<void> {
  await app.tapButton(app.t('map.toolbar.record'));
  await app.tapButton(app.t('routes.record.start'));
  await app.tapButton(app.t('routes.battery.continue'));
  await app.getButton(app.t('routes.record.pause')).waitFor();
}

export async function replayTrack(
  app: AppDriver,
  points: LatLon[],
): Promise<void> {
  for (const point of points) {
    await setPosition(app, point);
  }
}

export async function openMyRoutes(app: AppDriver): Promise<void> {
  await app.tapButton(app.t('map.toolbar.myItems'));
  await app.tapTab(app.t('common.myItems.routes'));
}

/** The preview downloads the file that a phone would hand to the share sheet. */
export async function exportKml(app: AppDriver) {
  const downloadEvent = app.page.waitForEvent('download');
  await app.tapButton(app.t('routes.detail.export'));
  const download = await downloadEvent;
  const fileName = download.suggestedFilename();
  const filePath = test.info().outputPath(fileName);
  await download.saveAs(filePath);
  return {fileName, filePath};
}
