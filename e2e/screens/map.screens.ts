import {test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';

test('map-first-launch', async ({app}) => {
  await app.launch();
  await inspectScreen(app);
});

test('map-streets-offline', async ({app}) => {
  await app.setDeviceState('isOnline', false);
  await app.launch();
  await app.map.jumpTo({lat: 52.1, lon: 21}, 17);
  await inspectScreen(app);
});

test('map-away-from-municipality', async ({app}) => {
  await app.launch();
  await app.map.jumpTo({lat: 52.17, lon: 21.07}, 14);
  await inspectScreen(app);
});

test('map-rotated', async ({app}) => {
  await app.launch();
  await app.map.jumpTo({lat: 52.1, lon: 21}, 15);
  await (await app.map.getInstance()).evaluate(map => void map.setBearing(35));
  await inspectScreen(app);
});

test('crash-newer-data', async ({app, stack}) => {
  await app.seedUserStorage({formatVersion: 99});
  await app.page.goto(`${stack.previewUrl}?systemBars`);
  await app.getButton(app.t('common.crash.restart')).waitFor();
  await inspectScreen(app);
});
