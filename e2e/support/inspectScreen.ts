import {AxeBuilder} from '@axe-core/playwright';

import type {AppDriver} from './AppDriver';
import {expect, test} from './fixtures';
import {waitForFrames} from './touch';

const SCREEN_SIZES = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];

/** Keyboard scrolling and the document title belong to the browser, not to a phone app. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'document-title'];

async function waitUntilDrawn(app: AppDriver): Promise<void> {
  await waitForFrames(app.page);
  await app.page.evaluate('document.fonts.ready');
  if (await app.map.container.isVisible()) {
    await app.map.waitUntilIdle();
  }
}

async function checkAccessibility(app: AppDriver): Promise<void> {
  // Text that is still fading in has too little contrast.
  await app.page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        animation =>
          animation.playState === 'finished' ||
          animation.effect?.getTiming().iterations === Infinity,
      ),
  );
  const {violations} = await new AxeBuilder({page: app.page})
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  expect(
    violations.flatMap(violation =>
      violation.nodes.map(
        node => `${violation.id}: ${node.html} ${node.failureSummary}`,
      ),
    ),
  ).toEqual([]);
}

async function saveScreenshots(
  app: AppDriver,
  stateName: string,
  language: string,
): Promise<void> {
  for (const size of SCREEN_SIZES) {
    await app.page.setViewportSize(size);
    await waitUntilDrawn(app);
    await app.page.screenshot({
      path: `build/screenshots/${language}-${size.width}/${stateName}.png`,
      animations: 'disabled',
    });
  }
}

/**
 * Each test of a `*.screens.ts` file brings the app into one state and ends with this call.
 * `npm test` checks the accessibility of that state; `npm run screenshots` saves it under the test's title.
 */
export async function inspectScreen(app: AppDriver): Promise<void> {
  const {project, title} = test.info();
  if (project.name === 'accessibility') {
    await checkAccessibility(app);
  } else {
    await saveScreenshots(app, title, project.name);
  }
}
