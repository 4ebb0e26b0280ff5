import {expect, test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';
import {
  enterSearchQuery,
  launchOfflineWithIndex,
  openFirstResult,
} from '../support/search';

test('search-start', async ({app}) => {
  await app.launch();
  await enterSearchQuery(app, '');
  await inspectScreen(app);
});

test('search-recent', async ({app}) => {
  await app.launch();
  await enterSearchQuery(app, '');
  const field = app.page.getByRole('searchbox');
  for (const text of ['urząd miejski', 'dz. 1234/5 obręb 7', 'Łąkowa 12']) {
    await field.fill(text);
    await field.press('Enter');
  }
  await field.clear();
  await inspectScreen(app);
});

for (const [name, text] of Object.entries({
  addresses: 'lakowa 1',
  plots: '15/1',
  'public-points': 'szkola',
})) {
  test(`search-results-${name}`, async ({app}) => {
    await app.launch();
    await enterSearchQuery(app, text);
    await expect(app.getButton(/ · /).first()).toBeVisible();
    await inspectScreen(app);
  });
}

test('search-results-offline', async ({app}) => {
  await launchOfflineWithIndex(app);
  await enterSearchQuery(app, 'miejski');
  await expect(app.getButton(/ · /).first()).toBeVisible();
  await inspectScreen(app);
});

test('search-loading', async ({app, stack}) => {
  stack.proxy.setFault('search', 'hang');
  stack.proxy.setFault('searchIndex', 'hang');
  await app.launch();
  await enterSearchQuery(app, 'lakowa');
  await inspectScreen(app);
});

test('search-nothing-found', async ({app}) => {
  await app.launch();
  await enterSearchQuery(app, 'lakowa');
  await app.tapTab(app.t('search.filters.plot'));
  await expect(app.getText(app.t('search.empty.title'))).toBeVisible();
  await inspectScreen(app);
});

test('search-offline-without-index', async ({app}) => {
  await app.setDeviceState('isOnline', false);
  await app.launch();
  await enterSearchQuery(app, 'lakowa');
  await expect(app.getText(app.t('search.offline.title'))).toBeVisible();
  await inspectScreen(app);
});

test('search-server-error', async ({app, stack}) => {
  stack.proxy.setFault('search', 'serverError');
  stack.proxy.setFault('searchIndex', 'serverError');
  await app.launch();
  await enterSearchQuery(app, 'lakowa');
  await expect(app.getText(app.t('search.unavailable.title'))).toBeVisible();
  await inspectScreen(app);
});

for (const [name, text] of Object.entries({
  plot: '1234/5',
  'plot-with-hole': '149901_1.0001.AR_2.36/3',
  'plot-in-parts': '149901_1.0007.1451/4',
  address: 'Makowa 19',
  'public-point': 'urzad miejski',
  'long-name': 'pszok',
})) {
  test(`search-sheet-${name}`, async ({app}) => {
    await app.launch();
    await openFirstResult(app, text);
    await inspectScreen(app);
  });
}

test('search-index-failed', async ({app, stack}) => {
  stack.proxy.setFault('searchIndex', 'malformed');
  await app.launch();
  await app.tapButton(app.t('map.settings'));
  await app.page
    .getByText(app.t('search.index.failed'))
    .scrollIntoViewIfNeeded();
  await inspectScreen(app);
});
