import {screen} from '@testing-library/react-native';

import {createPlaceStore} from '@/services/places/createPlaceStore';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {longPressMap, tapMap} from '@test/map/mapQueries';
import {renderApp} from '@test/renderApp';

const POINT = {lat: 52.1, lon: 21};
const OTHER_POINT = {lat: 52.11, lon: 21.01};

async function openForm() {
  const app = await renderApp();
  await longPressMap(app.map, POINT);
  await app.user.press(screen.getByRole('button', {name: 'Recommend place'}));
  return app;
}

async function openFilledForm() {
  const app = await openForm();
  await app.user.paste(screen.getByLabelText('Name'), ' Old oak ');
  await app.user.press(screen.getByRole('radio', {name: 'Nature'}));
  return app;
}

async function openFormWithoutPoint(device = createFakeDevice()) {
  const app = await renderApp(device);
  await app.user.press(screen.getByRole('button', {name: 'Mine'}));
  await app.user.press(screen.getByRole('button', {name: 'Recommend place'}));
  return app;
}

function readStoredPlaces(platform) {
  return createPlaceStore({platform}).records.get();
}

it('stores every field', async () => {
  const {device, map, user} = await openFilledForm();
  await user.press(screen.getByRole('radio', {name: 'Rating 4 of 5'}));
  await user.paste(screen.getByLabelText('Note'), 'Shady in summer');
  await tapMap(map, OTHER_POINT);

  await user.press(screen.getByRole('button', {name: 'Save place'}));

  expect(readStoredPlaces(device)).toMatchObject([
    {
      name: 'Old oak',
      category: 'nature',
      rating: 4,
      note: 'Shady in summer',
      ...OTHER_POINT,
    },
  ]);
});

it('lets the user remove a rating', async () => {
  const {device, user} = await openFilledForm();
  await user.press(screen.getByRole('radio', {name: 'Rating 4 of 5'}));

  await user.press(screen.getByRole('button', {name: 'Remove rating'}));
  await user.press(screen.getByRole('button', {name: 'Save place'}));

  expect(readStoredPlaces(device)).toMatchObject([{rating: null}]);
});

it('names each missing field', async () => {
  const {user} = await openFormWithoutPoint();

  await user.press(screen.getByRole('button', {name: 'Save place'}));

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
  expect(screen.getByText('Mark the place on the map.')).toBeOnTheScreen();
});

it('removes the location error once a pin is set', async () => {
  const {map, user} = await openFormWithoutPoint();
  await user.press(screen.getByRole('button', {name: 'Save place'}));

  await tapMap(map, POINT);

  expect(
    screen.queryByText('Mark the place on the map.'),
  ).not.toBeOnTheScreen();
});

it.each([
  ['Name', 'Enter a name.', '   '],
  ['Name', 'Shorten the text to 80 characters.', 'a'.repeat(81)],
  ['Note', 'Shorten the text to 500 characters.', 'a'.repeat(501)],
])('refuses an invalid %s with "%s"', async (label, expectedError, text) => {
  const {device, user} = await openFilledForm();
  await user.paste(screen.getByLabelText(label), text);

  await user.press(screen.getByRole('button', {name: 'Save place'}));

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(readStoredPlaces(device)).toEqual([]);
});

it('keeps the form and says why when the storage is full', async () => {
  const {device, user} = await openFilledForm();
  device.userStorage.isFull = true;

  await user.press(screen.getByRole('button', {name: 'Save place'}));

  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Old oak');
});

describe('leaving', () => {
  it('does not ask when only GPS has filled the location', async () => {
    const device = createFakeDevice();
    device.geolocation.permission = 'precise';
    device.geolocation.emitFix(POINT);
    const {user} = await openFormWithoutPoint(device);

    await user.press(screen.getByRole('button', {name: 'Back'}));

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  });

  it('asks after the first pin has been placed by hand', async () => {
    const {map, user} = await openFormWithoutPoint();
    await tapMap(map, POINT);

    await user.press(screen.getByRole('button', {name: 'Back'}));

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('asks after the pin has been moved', async () => {
    const {map, user} = await openForm();
    await tapMap(map, OTHER_POINT);

    await user.press(screen.getByRole('button', {name: 'Back'}));

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the changes on "Keep editing"', async () => {
    const {user} = await openFilledForm();

    await user.press(screen.getByRole('button', {name: 'Back'}));
    await user.press(screen.getByRole('button', {name: 'Keep editing'}));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Old oak');
  });

  it('closes without saving on "Discard"', async () => {
    const {device, user} = await openFilledForm();

    await user.press(screen.getByRole('button', {name: 'Back'}));
    await user.press(screen.getByRole('button', {name: 'Discard'}));

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
    expect(readStoredPlaces(device)).toEqual([]);
  });
});
