import {MAX_ROUTE_POINT_COUNT} from '@okolica/core/routes/route';

import {buildRoutePoints, buildStraightTrack} from '@test/builders/routes';

import {BOROWIN_WALK} from '../../dev/borowinWalk';
import type {AppDriver} from '../support/AppDriver';
import {test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';
import {grantLocation} from '../support/location';
import {replayTrack, seedRoutes} from '../support/routes';

const TRACK = buildRoutePoints(BOROWIN_WALK.slice(0, 215));

async function launchWithRecoveredRoute(
  app: AppDriver,
  points = TRACK,
): Promise<void> {
  await grantLocation(app);
  await replayTrack(app, TRACK.slice(-1));
  await seedRoutes(app, [
    {name: app.t('routes.defaultName.morning'), status: 'Recording', points},
  ]);
  await app.launch();
}

async function resumeRecoveredRoute(
  app: AppDriver,
  points = TRACK,
): Promise<void> {
  await launchWithRecoveredRoute(app, points);
  await app.tapButton(app.t('routes.status.recovered'));
  await app.tapButton(app.t('routes.record.resume'));
}

test('record-not-asked', async ({app}) => {
  await app.launch();
  await app.tapButton(app.t('map.toolbar.record'));
  await inspectScreen(app);
});

test('record-ready', async ({app}) => {
  await grantLocation(app);
  await app.launch();
  await app.tapButton(app.t('map.toolbar.record'));
  await app.getText(/±6/).waitFor();
  await inspectScreen(app);
});

test('record-battery-warning', async ({app}) => {
  await app.launch();
  await app.tapButton(app.t('map.toolbar.record'));
  await app.tapButton(app.t('routes.record.start'));
  await inspectScreen(app);
});

test('record-background-denied', async ({app}) => {
  await app.setDeviceState('isBackgroundPermitted', false);
  await app.launch();
  await app.tapButton(app.t('map.toolbar.record'));
  await app.tapButton(app.t('routes.record.start'));
  await app.page.getByRole('switch').tap();
  await app.tapButton(app.t('routes.battery.continue'));
  await app.getButton(app.t('common.openSystemSettings')).waitFor();
  await inspectScreen(app);
});

test('record-recording', async ({app}) => {
  await resumeRecoveredRoute(app);
  await inspectScreen(app);
});

test('record-weak-signal', async ({app}) => {
  await app.setDeviceState('accuracyM', 48);
  await resumeRecoveredRoute(app);
  await app.getText(app.t('routes.notice.weakSignal')).waitFor();
  await inspectScreen(app);
});

test('record-returned-to-foreground', async ({app}) => {
  await resumeRecoveredRoute(app);
  await app.setDeviceState('isForeground', false);
  await app.setDeviceState('isForeground', true);
  await app.getText(app.t('routes.notice.leftForeground')).waitFor();
  await inspectScreen(app);
});

test('record-paused', async ({app}) => {
  await resumeRecoveredRoute(app);
  await app.tapButton(app.t('routes.record.pause'));
  await inspectScreen(app);
});

test('record-permission-lost', async ({app}) => {
  await resumeRecoveredRoute(app);
  await app.setDeviceState('locationPermission', 'blocked');
  await app.getButton(app.t('routes.record.resume')).waitFor();
  await inspectScreen(app);
});

test('record-storage-full', async ({app}) => {
  await resumeRecoveredRoute(app);
  await app.setDeviceState('isStorageFull', true);
  await app.getText(app.t('routes.notice.writeFailed')).waitFor();
  await inspectScreen(app);
});

test('record-pill', async ({app}) => {
  await resumeRecoveredRoute(app);
  await app.tapButton(app.t('common.back'));
  await inspectScreen(app);
});

test('record-recovered-pill', async ({app}) => {
  await launchWithRecoveredRoute(app);
  await inspectScreen(app);
});

test('record-recovered', async ({app}) => {
  await launchWithRecoveredRoute(app);
  await app.tapButton(app.t('routes.status.recovered'));
  await inspectScreen(app);
});

test('record-second-route-question', async ({app}) => {
  await launchWithRecoveredRoute(app);
  await app.tapButton(app.t('routes.status.recovered'));
  await app.tapButton(app.t('routes.record.startAnother'));
  await inspectScreen(app);
});

test('record-point-limit', async ({app}) => {
  await resumeRecoveredRoute(
    app,
    buildStraightTrack(MAX_ROUTE_POINT_COUNT - 1),
  );
  await app.getText(app.t('routes.pointLimit.title')).waitFor();
  await inspectScreen(app);
});
