import {type RouteInput, buildRoutePoints} from '@test/builders/routes';

import {BOROWIN_WALK} from '../../dev/borowinWalk';
import type {AppDriver} from '../support/AppDriver';
import {test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';
import {openMyRoutes, seedRoutes} from '../support/routes';

const TRACK = buildRoutePoints(BOROWIN_WALK);
const WALK = {name: 'Spacer po Śródmieściu', points: TRACK};
const WALK_WITH_PAUSE = {
  name: 'Niedzielna wycieczka z dziećmi do parku i z powrotem przez rynek obok biblioteki',
  points: [
    ...TRACK.slice(0, 110),
    ...TRACK.slice(150, 151).map(point => ({
      ...point,
      isSegmentStart: true as const,
    })),
    ...TRACK.slice(151, 240),
  ],
};

async function launchWithRoutes(
  app: AppDriver,
  routes: RouteInput[],
): Promise<void> {
  await seedRoutes(app, routes);
  await app.launch();
  await openMyRoutes(app);
}

async function openRouteDetail(
  app: AppDriver,
  route: RouteInput & {name: string},
): Promise<void> {
  await launchWithRoutes(app, [route]);
  await app.getText(route.name).tap();
}

test('routes-empty', async ({app}) => {
  await launchWithRoutes(app, []);
  await inspectScreen(app);
});

test('routes-list', async ({app}) => {
  await launchWithRoutes(app, [
    {name: 'Do szkoły', points: TRACK.slice(0, 90)},
    {name: 'Z psem', points: TRACK.slice(170)},
    WALK_WITH_PAUSE,
    WALK,
    {
      name: app.t('routes.defaultName.afternoon'),
      status: 'Paused',
      thumbnailPath: '',
      points: TRACK.slice(0, 40),
    },
  ]);
  await inspectScreen(app);
});

test('routes-detail', async ({app}) => {
  await openRouteDetail(app, WALK);
  await inspectScreen(app);
});

test('routes-detail-pause-and-long-name', async ({app}) => {
  await openRouteDetail(app, WALK_WITH_PAUSE);
  await inspectScreen(app);
});

test('routes-detail-no-points', async ({app}) => {
  await openRouteDetail(app, {...WALK, points: []});
  await inspectScreen(app);
});

test('routes-rename-invalid', async ({app}) => {
  await openRouteDetail(app, WALK);
  await app.tapButton(app.t('routes.rename.title'));
  await app.page.getByLabel(app.t('routes.rename.label')).clear();
  await app.tapButton(app.t('common.save'));
  await inspectScreen(app);
});

test('routes-delete', async ({app}) => {
  await openRouteDetail(app, WALK);
  await app.tapButton(app.t('routes.delete.action'));
  await inspectScreen(app);
});
