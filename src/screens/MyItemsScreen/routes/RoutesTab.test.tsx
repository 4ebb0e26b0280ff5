import {screen} from '@testing-library/react-native';

import {buildStraightTrack} from '@test/builders/routes';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {pressButton, renderMyRoutes} from '@test/routes/renderRoutes';

it('starts empty', async () => {
  await renderMyRoutes([]);

  expect(screen.getByText('No routes yet')).toBeOnTheScreen();
});

it('shows the name, distance, duration and date of a route', async () => {
  await renderMyRoutes([
    {
      name: 'Park',
      startedAt: new Date(2020, 4, 17, 9, 5).toISOString(),
      durationS: 1458,
      points: buildStraightTrack(187),
    },
  ]);

  expect(screen.getByRole('button', {name: /Park/})).toHaveTextContent(
    /Park.*1.86 km · 00:24:18.*17 May 2020, 9:05/,
  );
});

it('lists the newest route first', async () => {
  await renderMyRoutes([
    {name: 'Walk in May', startedAt: '2026-05-01T10:00:00.000Z'},
    {name: 'Walk in July', startedAt: '2026-07-01T10:00:00.000Z'},
    {name: 'Walk in June', startedAt: '2026-06-01T10:00:00.000Z'},
  ]);

  const names = screen
    .getAllByText(/^Walk in/)
    .map(text => text.props.children);

  expect(names).toEqual(['Walk in July', 'Walk in June', 'Walk in May']);
});

it('opens 500 routes without reading a point chunk', async () => {
  const device = createFakeDevice();
  const getString = jest.spyOn(device.userStorage, 'getString');

  await renderMyRoutes(Array(500).fill({}), device);

  expect(screen.getByText('Route 500')).toBeOnTheScreen();
  expect(getString).not.toHaveBeenCalledWith(
    expect.stringMatching(/^routePoints/),
  );
});

it('reports a corrupt route beside the readable ones', async () => {
  const device = createFakeDevice();
  device.userStorage.set('route/corrupt', '{"id":');

  await renderMyRoutes([{name: 'Park'}], device);

  expect(screen.getByText(/1 entry could not be read/)).toBeOnTheScreen();
  expect(screen.getByText('Park')).toBeOnTheScreen();
});

it('leads from the active route to its controls', async () => {
  await renderMyRoutes([{name: 'Park', status: 'Paused'}]);

  await pressButton(/Park/);

  expect(screen.getByRole('button', {name: 'Resume'})).toBeOnTheScreen();
});

it('asks to stop the paused route before a new one', async () => {
  await renderMyRoutes([{status: 'Paused'}]);

  await pressButton('Record a route');

  expect(screen.getByText('Stop the current route?')).toBeOnTheScreen();
});
