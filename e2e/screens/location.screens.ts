import type {AppDriver} from '../support/AppDriver';
import {test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';
import {denyLocation} from '../support/location';

async function launchAndLocate(app: AppDriver): Promise<void> {
  await app.launch();
  await app.tapButton(app.t('location.locate'));
}

test('location-following', async ({app}) => {
  await app.setDeviceState('accuracyM', 40);
  await launchAndLocate(app);
  await app.getButton(app.t('location.following')).waitFor();
  await inspectScreen(app);
});

test('location-waiting', async ({app}) => {
  await app.setDeviceState('hasGpsSignal', false);
  await launchAndLocate(app);
  await app.getText(app.t('location.chip.waiting')).waitFor();
  await inspectScreen(app);
});

test('location-approximate', async ({app}) => {
  await app.setDeviceState('locationPromptAnswer', 'approximate');
  await launchAndLocate(app);
  await app.getButton(app.t('location.following')).waitFor();
  await inspectScreen(app);
});

test('location-denied', async ({app}) => {
  await denyLocation(app);
  await launchAndLocate(app);
  await app.getText(app.t('location.denied.title')).waitFor();
  await inspectScreen(app);
});

test('location-blocked', async ({app}) => {
  await app.setDeviceState('locationPermission', 'blocked');
  await launchAndLocate(app);
  await app.getText(app.t('location.blocked.title')).waitFor();
  await inspectScreen(app);
});

test('location-services-off', async ({app}) => {
  await app.setDeviceState('areLocationServicesEnabled', false);
  await launchAndLocate(app);
  await app.tapButton(app.t('location.chip.unavailable'));
  await inspectScreen(app);
});
