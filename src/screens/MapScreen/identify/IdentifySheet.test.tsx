import {act, screen, within} from '@testing-library/react-native';

import {buildWmsLayer} from '@test/builders/wmsLayers';
import {
  TILE_RESPONSE,
  createDeviceWithCatalogue,
} from '@test/layers/fakeWmsServices';
import {advanceTime, renderApp} from '@test/renderApp';

const POINT = {lat: 52.1, lon: 21};
const featureInfo = {
  format: 'application/json',
  attributes: [{name: 'opis', label: 'Opis'}],
};
const ZONING = buildWmsLayer({id: 'zoning', title: 'Zoning', featureInfo});
const NOISE = buildWmsLayer({id: 'noise', title: 'Noise', featureInfo});

function buildResponse(...values) {
  const features = values.map(opis => ({properties: {opis}}));
  return {data: JSON.stringify({features})};
}

/** Starts the app with `layers` enabled. `responses` holds the GetFeatureInfo response of each layer id. */
async function renderLayers(layers, responses = {}) {
  const device = createDeviceWithCatalogue(layers, layers);
  for (const {id} of layers) {
    device.http.setHandler(`/${id}`, ({url}) =>
      url.searchParams.get('REQUEST') === 'GetFeatureInfo'
        ? responses[id]
        : TILE_RESPONSE,
    );
  }
  return renderApp(device);
}

async function tapMap(map, point = POINT) {
  act(() => map.getProps().onPress(point));
  await advanceTime(100);
}

function getResult(title) {
  return within(screen.getByLabelText(title));
}

it('opens no sheet when no layer has featureInfo', async () => {
  const {map} = await renderLayers([buildWmsLayer()]);

  await tapMap(map);

  expect(screen.queryByText('What is here?')).not.toBeOnTheScreen();
});

it("shows a value under the operator's translated label", async () => {
  const translations = {en: {attributeLabels: {opis: 'Land use'}}};
  const {map} = await renderLayers([{...ZONING, translations}], {
    zoning: buildResponse('Usługi'),
  });

  await tapMap(map);

  expect(screen.getByLabelText('Zoning')).toHaveTextContent(
    /Land use\s*Usługi/,
  );
});

it('leaves out a layer that is out of scale', async () => {
  const {map} = await renderLayers([ZONING, {...NOISE, minZoom: 18}]);

  await tapMap(map);

  expect(screen.getByLabelText('Zoning')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Noise')).not.toBeOnTheScreen();
});

it('shows one response while another is loading', async () => {
  const {map} = await renderLayers([NOISE, ZONING], {
    noise: 'hang',
    zoning: buildResponse('Usługi'),
  });

  await tapMap(map);

  expect(getResult('Zoning').getByText('Usługi')).toBeOnTheScreen();
  expect(getResult('Noise').getByRole('progressbar')).toBeOnTheScreen();
});

it('numbers the features of a layer that returns several', async () => {
  const {map} = await renderLayers([ZONING], {
    zoning: buildResponse('Usługi', 'Lasy'),
  });

  await tapMap(map);

  expect(screen.getByText('Object 2 of 2')).toBeOnTheScreen();
});

it('reads "No data" for an empty response', async () => {
  const {map} = await renderLayers([ZONING], {zoning: buildResponse()});

  await tapMap(map);

  expect(getResult('Zoning').getByText('No data')).toBeOnTheScreen();
});

it.each([
  ['an HTTP error', {status: 500}],
  ['a timeout', 'hang'],
  ['a malformed response', {data: '{"features": ['}],
  ['a service exception', {data: '<ServiceException>Down</ServiceException>'}],
])('reads "Not responding" after %s', async (_cause, response) => {
  const {map} = await renderLayers([ZONING], {zoning: response});

  await tapMap(map);
  await advanceTime(8000);

  expect(getResult('Zoning').getByText('Not responding')).toBeOnTheScreen();
});

it('retries a failed layer on request', async () => {
  const responses = {zoning: {status: 500}};
  const {map, user} = await renderLayers([ZONING], responses);
  await tapMap(map);
  responses.zoning = buildResponse('Usługi');

  await user.press(
    getResult('Zoning').getByRole('button', {name: /Try again/}),
  );

  expect(await screen.findByText('Usługi')).toBeOnTheScreen();
});

it('says so when the phone is offline', async () => {
  const {device, map} = await renderLayers([ZONING]);
  act(() => device.isOnline.set(false));

  await tapMap(map);

  expect(getResult('Zoning').getByText('Offline')).toBeOnTheScreen();
});

it('answers an offline tap after reconnection', async () => {
  const {device, map} = await renderLayers([ZONING], {
    zoning: buildResponse('Usługi'),
  });
  act(() => device.isOnline.set(false));
  await tapMap(map);

  act(() => device.isOnline.set(true));

  expect(await screen.findByText('Usługi')).toBeOnTheScreen();
});

it('replaces the results after a tap elsewhere', async () => {
  const responses = {zoning: buildResponse('Usługi')};
  const {map} = await renderLayers([ZONING], responses);
  await tapMap(map);
  responses.zoning = buildResponse('Lasy');

  await tapMap(map, {lat: 52.11, lon: 21});

  expect(screen.getByText('Lasy')).toBeOnTheScreen();
  expect(screen.queryByText('Usługi')).not.toBeOnTheScreen();
});

it('keeps a result when the map is zoomed out of its scale', async () => {
  const {map} = await renderLayers([{...ZONING, minZoom: 11}], {
    zoning: buildResponse('Usługi'),
  });
  await tapMap(map);

  act(() => map.panCamera({center: POINT, zoom: 10}));

  expect(screen.getByText('Usługi')).toBeOnTheScreen();
});

it('opens an https value as a link', async () => {
  const url = 'https://borowin.example/uchwala?nr=12';
  const {device, map, user} = await renderLayers([ZONING], {
    zoning: buildResponse(url),
  });
  await tapMap(map);

  await user.press(screen.getByRole('link', {name: url}));

  expect(device.system.openedUrls).toEqual([url]);
});

it.each(['javascript:alert(1)', 'tel:112', 'intent://scan#https://a.example'])(
  'shows %s as plain text',
  async value => {
    const {map} = await renderLayers([ZONING], {zoning: buildResponse(value)});

    await tapMap(map);

    expect(screen.getByText(value)).toBeOnTheScreen();
    expect(getResult('Zoning').queryByRole('link')).not.toBeOnTheScreen();
  },
);
