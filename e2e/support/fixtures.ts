import {test as baseTest, expect} from '@playwright/test';

import {BOROWIN_DIRECTORY} from '../../dev/defaults';
import {AppDriver} from './AppDriver';
import {type Stack, startStack} from './startStack';

export {expect};

export const test = baseTest.extend<{app: AppDriver}, {stack: Stack}>({
  stack: [
    // Depending on `browser` reports a missing Chromium before a database is created.
    async ({browser: _browser}, provide) => {
      const stack = await startStack(BOROWIN_DIRECTORY);
      await provide(stack);
      await stack.stop();
    },
    {scope: 'worker', timeout: 300_000},
  ],

  app: async ({page, stack, locale}, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    // Camera and sheet animations then end at once.
    await page.emulateMedia({reducedMotion: 'reduce'});
    stack.proxy.reset();
    stack.wms.reset();

    await provide(
      new AppDriver(page, stack.previewUrl, locale === 'pl-PL' ? 'pl' : 'en'),
    );

    expect(uncaughtErrors).toEqual([]);
  },
});
