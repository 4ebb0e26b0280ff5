import type {AppDriver} from './AppDriver';
import {expect} from './fixtures';

export async function enterSearchQuery(app: AppDriver, text: string) {
  await app.tapButton(app.t('map.search'));
  await app.page.getByRole('searchbox').fill(text);
}

export async function openFirstResult(app: AppDriver, text: string) {
  await enterSearchQuery(app, text);
  await app.getButton(/ · /).first().tap();
  await expect(app.getButton(app.t('point.report'))).toBeVisible();
}

/** The preview persists its caches asynchronously, and a read is queued behind every earlier write. */
async function waitForCacheWrites(app: AppDriver) {
  await app.page.evaluate(
    () =>
      new Promise<void>(resolve => {
        const request = indexedDB.open('keyval-store');
        request.onsuccess = () => {
          const transaction = request.result.transaction('keyval');
          transaction.objectStore('keyval').count().onsuccess = () => resolve();
        };
      }),
  );
}

/** Watches the download in Settings and returns to the map. */
export async function waitForSearchIndex(app: AppDriver) {
  await app.tapButton(app.t('map.settings'));
  await expect(app.page.getByText(app.t('search.index.upToDate'))).toBeVisible({
    timeout: 60_000,
  });
  await waitForCacheWrites(app);
  await app.tapButton(app.t('common.back'));
}

export async function launchOfflineWithIndex(app: AppDriver) {
  await app.launch();
  await waitForSearchIndex(app);
  await app.setDeviceState('isOnline', false);
}
