import {screen} from '@testing-library/react-native';

import {
  buildPlace,
  buildSquareGeometry,
  storePlaces,
} from '@test/builders/places';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {getShapeFeatures, tapPlaceMarker} from '@test/map/mapQueries';
import {renderApp} from '@test/renderApp';

async function openPlaceSheet(place) {
  const device = createFakeDevice();
  storePlaces(device, [place]);
  const app = await renderApp(device);
  await tapPlaceMarker(app.map, place);
  return app;
}

it('gives a marker the icon of its category', async () => {
  const {map} = await openPlaceSheet(buildPlace({category: 'food'}));

  expect(getShapeFeatures(map, 'place-markers')).toMatchObject([
    {properties: {image: 'place-food'}},
  ]);
});

it('shows the details of the tapped place', async () => {
  await openPlaceSheet(buildPlace({note: 'Shady in summer', rating: 4}));

  expect(screen.getByRole('heading', {name: 'Old oak'})).toBeOnTheScreen();
  expect(screen.getByText('Shady in summer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rating 4 of 5')).toBeOnTheScreen();
});

it.each([
  ['area', buildSquareGeometry(), '1.00 ha'],
  [
    'length',
    {
      type: 'LineString',
      coordinates: [
        [21, 52.1],
        [21, 52.109],
      ],
    },
    '1.00 km',
  ],
])(
  'shows the %s of a saved measurement',
  async (_quantity, geometry, expectedText) => {
    await openPlaceSheet(buildPlace({geometry}));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('shares the place under its name', async () => {
  const {device, user} = await openPlaceSheet(buildPlace());

  await user.press(screen.getByRole('button', {name: 'Share'}));

  expect(device.system.sharedTexts).toEqual([
    expect.stringContaining('Old oak\n52.100000, 21.000000'),
  ]);
});

it('shows the new name after an edit', async () => {
  const {user} = await openPlaceSheet(buildPlace());

  await user.press(screen.getByRole('button', {name: 'Edit'}));
  await user.paste(screen.getByLabelText('Name'), 'Young oak');
  await user.press(screen.getByRole('button', {name: 'Save place'}));

  expect(screen.getByRole('heading', {name: 'Young oak'})).toBeOnTheScreen();
});

it('gives way to the toolbar when its place is deleted', async () => {
  const {user} = await openPlaceSheet(buildPlace());

  await user.press(screen.getByRole('button', {name: 'Delete'}));
  await user.press(screen.getAllByRole('button', {name: 'Delete'}).at(-1));

  expect(screen.getByRole('button', {name: 'Measure'})).toBeOnTheScreen();
});
