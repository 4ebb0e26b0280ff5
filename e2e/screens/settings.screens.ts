import {test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';

test.beforeEach(async ({app}) => {
  await app.launch();
  await app.tapButton(app.t('map.settings'));
});

test('settings', async ({app}) => {
  await inspectScreen(app);
});

test('settings-clear-cache', async ({app}) => {
  await app.getText(app.t('settings.cache.title')).tap();
  await inspectScreen(app);
});

test('about', async ({app}) => {
  await app.getText(app.t('settings.about.title')).tap();
  await inspectScreen(app);
});

test('about-credits', async ({app}) => {
  await app.getText(app.t('settings.about.title')).tap();
  await app
    .getText(app.t('settings.credits.typeface'))
    .scrollIntoViewIfNeeded();
  await inspectScreen(app);
});
