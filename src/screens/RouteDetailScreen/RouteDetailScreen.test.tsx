import {screen, userEvent} from '@testing-library/react-native';

import {buildRoutePoints, buildStraightTrack} from '@test/builders/routes';
import {pressButton, renderMyRoutes} from '@test/routes/renderRoutes';

async function renderRouteDetail(route = {}) {
  const app = await renderMyRoutes([{name: 'Park', ...route}]);
  await pressButton(/Park/);
  return app;
}

async function renameRoute(name) {
  await pressButton('Rename');
  await userEvent.paste(screen.getByLabelText('Route name'), name);
  await pressButton('Save');
}

it('marks the start and the end of the track', async () => {
  const points = buildRoutePoints([
    {lat: 52.1, lon: 21},
    {lat: 52.11, lon: 21.01},
  ]);

  const {map} = await renderRouteDetail({points});

  expect(map.getProps().shapes).toMatchObject([
    {id: 'route'},
    {id: 'route-start', data: {coordinates: [21, 52.1]}},
    {id: 'route-end', data: {coordinates: [21.01, 52.11]}},
  ]);
});

it('shows the statistics', async () => {
  await renderRouteDetail({points: buildStraightTrack(251), durationS: 1800});

  expect(screen.getByLabelText('Distance: 2.50 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Duration: 00:30:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Avg. speed: 5.0 km/h')).toBeOnTheScreen();
});

it('says that part of the route is unreadable', async () => {
  const {device} = await renderMyRoutes([
    {id: 'park', name: 'Park', points: buildStraightTrack(250)},
  ]);
  device.userStorage.set('routePoints/park/0', 'corrupt');

  await pressButton(/Park/);

  expect(
    screen.getByText(/Part of this route could not be read/),
  ).toBeOnTheScreen();
});

describe('export', () => {
  it('names the file after the local start time', async () => {
    const {device} = await renderRouteDetail({
      startedAt: new Date(2026, 0, 5, 0, 7).toISOString(),
    });

    await pressButton('Export KML');

    expect(device.system.sharedFiles).toMatchObject([
      {
        fileName: 'route-20260105-0007.kml',
        mimeType: 'application/vnd.google-earth.kml+xml',
      },
    ]);
  });

  it.each([0, 1])(
    'is disabled, with the reason, for %d points',
    async pointCount => {
      await renderRouteDetail({points: buildStraightTrack(pointCount)});

      expect(screen.getByRole('button', {name: 'Export KML'})).toBeDisabled();
      expect(screen.getByText(/needs at least 2 points/)).toBeOnTheScreen();
    },
  );

  it('reports a failure', async () => {
    const {device} = await renderRouteDetail();
    device.shareSheet.shareFile = () => Promise.reject(new Error('ENOSPC'));

    await pressButton('Export KML');

    expect(screen.getByText('Sharing failed. Try again.')).toBeOnTheScreen();
  });
});

describe('rename', () => {
  it('shows the new name in the list', async () => {
    await renderRouteDetail();

    await renameRoute('Łąka & las <2>');
    await pressButton('Back');

    expect(
      screen.getByRole('button', {name: /Łąka & las <2>/}),
    ).toBeOnTheScreen();
  });

  it.each([
    ['only spaces', '   '],
    ['81 characters', 'a'.repeat(81)],
  ])('refuses a name of %s', async (_description, name) => {
    await renderRouteDetail();

    await renameRoute(name);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a name of 1 to 80 characters.',
    );
  });

  it('keeps the typed name when it cannot be stored', async () => {
    const {device} = await renderRouteDetail();
    device.userStorage.isFull = true;

    await renameRoute('Forest');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Forest');
  });
});

describe('delete', () => {
  it('removes the route with all its points', async () => {
    const {device} = await renderRouteDetail({points: buildStraightTrack(450)});

    await pressButton('Delete route');
    await pressButton('Delete');

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
    expect(device.userStorage.getAllKeys()).toEqual([]);
  });

  it('can be cancelled', async () => {
    await renderRouteDetail();

    await pressButton('Delete route');
    await pressButton('Cancel');

    expect(screen.getByRole('heading', {name: 'Park'})).toBeOnTheScreen();
  });
});
