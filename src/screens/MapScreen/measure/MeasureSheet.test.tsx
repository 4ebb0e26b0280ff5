import {act, screen} from '@testing-library/react-native';

import {createLayerChoices} from '@/services/layers/createLayerChoices';
import {buildPlace, storePlaces} from '@test/builders/places';
import {buildWmsLayer} from '@test/builders/wmsLayers';
import {AREA_CASES, LENGTH_CASES} from '@test/cases/geodesyCases';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {getShapeFeatures, tapMap, tapPlaceMarker} from '@test/map/mapQueries';
import {renderApp} from '@test/renderApp';

const [START, ONE_KM_NORTH] = LENGTH_CASES[0].vertices;
const SQUARE = AREA_CASES[0].vertices;
const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = SQUARE;

async function startMeasuring(modeName, device = createFakeDevice()) {
  const app = await renderApp(device);
  act(() => app.map.panCamera({center: START, zoom: 16}));
  await app.user.press(screen.getByRole('button', {name: 'Measure'}));
  await app.user.press(screen.getByRole('tab', {name: modeName}));
  return app;
}

it('acceptance 5: shows 1.00 km for two points 1 km apart', async () => {
  const {map} = await startMeasuring('Length');

  await tapMap(map, START, ONE_KM_NORTH);

  expect(screen.getByText('1.00 km')).toBeOnTheScreen();
});

it('acceptance 6: shows a hint and no area for two vertices', async () => {
  const {map} = await startMeasuring('Area');

  await tapMap(map, SOUTH_WEST, SOUTH_EAST);

  expect(screen.getByText('Add 1 more point.')).toBeOnTheScreen();
  expect(screen.queryByText(/(m²|ha)$/)).not.toBeOnTheScreen();
});

it('acceptance 6: shows the area and perimeter after a third vertex', async () => {
  const {map} = await startMeasuring('Area');

  await tapMap(map, SOUTH_WEST, SOUTH_EAST, NORTH_EAST);

  expect(screen.getByText(/^4,99\d m²$/)).toBeOnTheScreen();
  expect(screen.getByText('Perimeter 341 m')).toBeOnTheScreen();
});

it('keeps the vertices when the mode changes', async () => {
  const {map, user} = await startMeasuring('Area');
  await tapMap(map, SOUTH_WEST, SOUTH_EAST, NORTH_EAST);

  await user.press(screen.getByRole('tab', {name: 'Length'}));

  expect(screen.getByText('200 m')).toBeOnTheScreen();
});

it('refuses an area whose closing edge crosses another edge', async () => {
  const {map} = await startMeasuring('Area');

  await tapMap(map, SOUTH_WEST, SOUTH_EAST, NORTH_WEST, NORTH_EAST);

  expect(screen.getByText(/The outline crosses itself/)).toBeOnTheScreen();
  expect(screen.queryByText(/(m²|ha)$/)).not.toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save as place'})).toBeDisabled();
});

it('adds nothing for a repeated tap on the last vertex', async () => {
  const {map} = await startMeasuring('Length');

  await tapMap(map, START, {...START, lon: START.lon + 0.00001});

  expect(getShapeFeatures(map, 'measurement')).toHaveLength(1);
});

it('adds a vertex for a tap on a place marker', async () => {
  const device = createFakeDevice();
  const place = buildPlace(ONE_KM_NORTH);
  storePlaces(device, [place]);
  const {map} = await startMeasuring('Length', device);
  await tapMap(map, START);

  await tapPlaceMarker(map, place);

  expect(screen.getByText('1.00 km')).toBeOnTheScreen();
});

it('does not identify layers on a tap', async () => {
  const device = createFakeDevice();
  const layer = buildWmsLayer({
    featureInfo: {
      format: 'application/json',
      attributes: [{name: 'opis', label: 'Opis'}],
    },
  });
  createLayerChoices(device.userStorage).addLayer(layer);
  device.http.setHandler('/catalogue', () => ({data: [layer]}));
  device.http.setHandler(`/${layer.id}`, () => 'hang');
  const {map} = await startMeasuring('Length', device);

  await tapMap(map, START);

  expect(map.getProps().overlays).toHaveLength(1);
  expect(screen.queryByText('What is here?')).not.toBeOnTheScreen();
});

it('removes the last vertex on Undo', async () => {
  const {map, user} = await startMeasuring('Length');
  await tapMap(map, START, ONE_KM_NORTH, START);

  await user.press(screen.getByRole('button', {name: 'Undo'}));

  expect(screen.getByText('1.00 km')).toBeOnTheScreen();
});

it.each(['Clear', 'Back'])('removes the measurement on %s', async name => {
  const {map, user} = await startMeasuring('Length');
  await tapMap(map, START, ONE_KM_NORTH);

  await user.press(screen.getByRole('button', {name}));

  expect(getShapeFeatures(map, 'measurement')).toEqual([]);
});

it('restores a cleared measurement on Undo', async () => {
  const {map, user} = await startMeasuring('Length');
  await tapMap(map, START, ONE_KM_NORTH);
  await user.press(screen.getByRole('button', {name: 'Clear'}));

  await user.press(screen.getByRole('button', {name: 'Undo'}));

  expect(screen.getByText('1.00 km')).toBeOnTheScreen();
});

it('saves the measured geometry as a place', async () => {
  const {map, user} = await startMeasuring('Area');
  await tapMap(map, ...SQUARE);
  const [{geometry}] = getShapeFeatures(map, 'measurement');

  await user.press(screen.getByRole('button', {name: 'Save as place'}));
  await user.paste(screen.getByLabelText('Name'), 'Meadow');
  await user.press(screen.getByRole('radio', {name: 'Nature'}));
  await user.press(screen.getByRole('button', {name: 'Save place'}));

  expect(getShapeFeatures(map, 'place-geometries')).toMatchObject([{geometry}]);
});

it('stops following the location', async () => {
  const {device, map, user} = await renderApp();
  await user.press(screen.getByRole('button', {name: 'Show my location'}));
  await user.press(screen.getByRole('button', {name: 'Measure'}));

  await act(async () => device.geolocation.emitFix());

  expect(map.getProps().camera).toBeNull();
});
