import {act, screen} from '@testing-library/react-native';

import {
  TILE_RESPONSE,
  createDeviceWithCatalogue,
  setCatalogueResponse,
  setTileResponses,
} from '@test/layers/fakeWmsServices';
import {AERIAL, CATALOGUE, PLOTS, ZONING} from '@test/layers/sampleLayers';
import {advanceTime, renderApp} from '@test/renderApp';

async function renderSettledMap(device) {
  const app = await renderApp(device);
  await advanceTime(3000);
  return {
    ...app,
    pressPill: name => app.user.press(screen.getByRole('button', {name})),
  };
}

function queryZoningPill() {
  return screen.queryByRole('button', {name: /Zoning/});
}

it('names a layer that is loading', async () => {
  await renderApp(createDeviceWithCatalogue(CATALOGUE, [ZONING]));

  expect(queryZoningPill()).toHaveTextContent('Loading: Zoning');
});

it('is absent while every layer is visible', async () => {
  await renderSettledMap(createDeviceWithCatalogue(CATALOGUE, [ZONING]));

  expect(queryZoningPill()).toBeNull();
});

it('names a layer that is offline', async () => {
  const {device} = await renderSettledMap(
    createDeviceWithCatalogue(CATALOGUE, [ZONING]),
  );

  await act(async () => device.isOnline.set(false));

  expect(queryZoningPill()).toHaveTextContent('Offline: Zoning');
});

it('names a layer whose tile the map failed to load', async () => {
  const {map} = await renderSettledMap(
    createDeviceWithCatalogue(CATALOGUE, [ZONING]),
  );
  const {overlays, onTileError} = map.getProps();

  act(() =>
    onTileError({overlayId: overlays[0].id, zoom: 12, x: 2286, y: 1351}),
  );

  expect(queryZoningPill()).toHaveAccessibleName(
    'Tiles missing: Zoning. Retry',
  );
});

it.each([
  ['Too far: Zoning. Zoom in', {minZoom: 16}, 16],
  ['Too close: Zoning. Zoom out', {maxZoom: 10}, 10],
])('zooms into range on "%s"', async (label, zoomRange, expectedZoom) => {
  const layer = {...ZONING, ...zoomRange};
  const {map, pressPill} = await renderSettledMap(
    createDeviceWithCatalogue([layer], [layer]),
  );

  await pressPill(label);

  expect(map.getProps().camera.target.zoom).toBe(expectedZoom);
});

it('zooms in on the municipality when the map is elsewhere', async () => {
  const {map, pressPill} = await renderSettledMap(
    createDeviceWithCatalogue(CATALOGUE, [PLOTS]),
  );
  act(() => map.panCamera({center: {lat: 50, lon: 19}}));

  await pressPill('Too far: Plots. Zoom in');

  expect(map.getProps().camera.target.center).toEqual({lat: 52.1, lon: 21});
});

it('retries a layer that is not responding', async () => {
  const device = createDeviceWithCatalogue(CATALOGUE, [ZONING]);
  setTileResponses(device, ZONING, {status: 500});
  const {map, pressPill} = await renderSettledMap(device);
  setTileResponses(device, ZONING, TILE_RESPONSE);

  await pressPill('Not responding: Zoning. Retry');
  await advanceTime(500);

  expect(map.getProps().overlays).toHaveLength(1);
});

it('restores the opacity of a transparent layer', async () => {
  const device = createDeviceWithCatalogue(CATALOGUE);
  device.userStorage.set(
    'layerChoices',
    JSON.stringify([{layerId: 'zoning', isEnabled: true, opacity: 0}]),
  );
  const {map, pressPill} = await renderSettledMap(device);

  await pressPill('Transparent: Zoning. Show');

  expect(map.getProps().overlays[0].opacity).toBe(ZONING.defaultOpacity);
});

it('moves a covered layer above the aerial photo', async () => {
  const {pressPill} = await renderSettledMap(
    createDeviceWithCatalogue(CATALOGUE, [AERIAL, ZONING]),
  );

  await pressPill('Covered: Zoning. Move to top');

  expect(queryZoningPill()).toBeNull();
});

it('names the most urgent layer and counts the others', async () => {
  const device = createDeviceWithCatalogue(CATALOGUE, [PLOTS, ZONING]);
  setTileResponses(device, ZONING, {status: 500});

  await renderSettledMap(device);

  expect(queryZoningPill()).toHaveAccessibleName(
    'Not responding: Zoning. Retry',
  );
  expect(
    screen.getByRole('button', {name: 'Other layers that need attention: 1'}),
  ).toBeOnTheScreen();
});

it('retries the catalogue when enabled layers cannot be drawn without it', async () => {
  const device = createDeviceWithCatalogue(CATALOGUE, [ZONING]);
  setCatalogueResponse(device, {status: 500});
  const {map, pressPill} = await renderSettledMap(device);
  setCatalogueResponse(device, {data: CATALOGUE});

  await pressPill(/Layers are unavailable/);

  expect(map.getProps().overlays).toHaveLength(1);
});
