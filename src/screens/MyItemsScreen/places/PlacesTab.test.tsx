import {screen} from '@testing-library/react-native';

import {buildPlace, storePlaces} from '@test/builders/places';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {getShapeFeatures, tapMap} from '@test/map/mapQueries';
import {renderApp} from '@test/renderApp';

async function openMyPlaces(places, device = createFakeDevice()) {
  storePlaces(device, places);
  const app = await renderApp(device);
  await app.user.press(screen.getByRole('button', {name: 'Mine'}));
  return app;
}

it('acceptance 10: removes a created place from the list and the map', async () => {
  const {map, user} = await openMyPlaces([]);
  await user.press(screen.getByRole('button', {name: 'Recommend place'}));
  await user.paste(screen.getByLabelText('Name'), 'Old oak');
  await user.press(screen.getByRole('radio', {name: 'Nature'}));
  await tapMap(map, {lat: 52.1, lon: 21});
  await user.press(screen.getByRole('button', {name: 'Save place'}));

  await user.press(screen.getByRole('button', {name: 'Delete: Old oak'}));
  await user.press(screen.getByRole('button', {name: 'Delete'}));

  expect(screen.getByText('No places yet')).toBeOnTheScreen();
  expect(getShapeFeatures(map, 'place-markers')).toEqual([]);
});

it('keeps a place when its deletion is cancelled', async () => {
  const {user} = await openMyPlaces([buildPlace()]);

  await user.press(screen.getByRole('button', {name: 'Delete: Old oak'}));
  await user.press(screen.getByRole('button', {name: 'Cancel'}));

  expect(screen.getByText('Old oak')).toBeOnTheScreen();
});

it('lists the newest place first', async () => {
  await openMyPlaces([
    buildPlace({name: 'Place of May', createdAt: '2026-05-01T10:00:00.000Z'}),
    buildPlace({name: 'Place of June', createdAt: '2026-06-01T10:00:00.000Z'}),
  ]);

  expect(screen.getAllByText(/^Place of/)[0]).toHaveTextContent(
    'Place of June',
  );
});

it('shows a tapped place on the map', async () => {
  const point = {lat: 52.12, lon: 21.01};
  const {map, user} = await openMyPlaces([buildPlace(point)]);

  await user.press(screen.getByText('Old oak'));

  expect(screen.getByRole('heading', {name: 'Old oak'})).toBeOnTheScreen();
  expect(map.getProps().camera.target.center).toEqual(point);
});

it('shares a place from its row', async () => {
  const {device, user} = await openMyPlaces([buildPlace()]);

  await user.press(screen.getByRole('button', {name: 'Share: Old oak'}));

  expect(device.system.sharedTexts).toEqual([
    expect.stringMatching(/^Old oak\n/),
  ]);
});

it.each([
  ['truncated', '{"id":"a","na'],
  ['out of range', JSON.stringify(buildPlace({lat: 521}))],
])(
  'lists the other places beside a record that is %s',
  async (_fault, storedText) => {
    const device = createFakeDevice();
    device.userStorage.set('place/corrupt', storedText);

    await openMyPlaces([buildPlace()], device);

    expect(screen.getByText('Old oak')).toBeOnTheScreen();
    expect(screen.getByText(/1 entry could not be read/)).toBeOnTheScreen();
  },
);
