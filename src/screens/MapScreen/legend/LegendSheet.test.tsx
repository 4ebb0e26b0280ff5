import {act, screen} from '@testing-library/react-native';
import {Image} from 'react-native';

import {
  createDeviceWithCatalogue,
  setCatalogueResponse,
} from '@test/layers/fakeWmsServices';
import {renderLayersSheet} from '@test/layers/renderLayersSheet';
import {NOISE, ZONING} from '@test/layers/sampleLayers';
import {advanceTime} from '@test/renderApp';

const LAYER = {...ZONING, legendUrl: 'https://wms.example/legend.png'};
const COMBINED_LAYER = {
  ...LAYER,
  additionalLegendUrls: ['https://wms.example/second.png'],
};

function stubImageSize(width, height) {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_url, onLoad) => onLoad(width, height));
}

function failNextImage() {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementationOnce((_url, _onLoad, onError) => onError());
}

async function renderLegend(
  layer,
  device = createDeviceWithCatalogue([layer]),
) {
  const app = await renderLayersSheet(device);
  await app.user.press(screen.getByRole('button', {name: 'Legend: Zoning'}));
  await advanceTime(0);
  return app;
}

function getLegendImages() {
  return screen.getAllByRole('img', {name: 'Legend: Zoning'});
}

beforeEach(() => stubImageSize(200, 100));

it('shows the description and the source of a disabled layer', async () => {
  await renderLegend(LAYER);

  expect(screen.getByText('What may be built')).toBeOnTheScreen();
  expect(screen.getByText('Town Hall')).toBeOnTheScreen();
});

it.each([
  [{}, 'At every scale'],
  [{minZoom: 16}, 'Close up, from 1:4,300'],
  [{maxZoom: 13}, 'From afar, up to 1:34,000'],
  [{minZoom: 13, maxZoom: 16}, 'From 1:34,000 to 1:4,300'],
])('describes the zoom range %j as "%s"', async (zoomRange, expectedText) => {
  await renderLegend({...LAYER, ...zoomRange});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('divides the size of an image by the pixel ratio of the entry', async () => {
  stubImageSize(600, 400);

  await renderLegend({...LAYER, legendPixelRatio: 2});

  expect(getLegendImages()[0]).toHaveStyle({width: 300, height: 200});
});

it('tells the user to scroll an image that is much wider than the sheet', async () => {
  stubImageSize(1200, 80);

  await renderLegend(LAYER);

  expect(screen.getByText('Swipe sideways to see all of it')).toBeOnTheScreen();
});

it('shows the other images of a combined layer when one fails', async () => {
  failNextImage();

  await renderLegend(COMBINED_LAYER);

  expect(getLegendImages()).toHaveLength(1);
  expect(
    screen.getByText('Part of the legend could not be loaded.'),
  ).toBeOnTheScreen();
});

it('loads a failed image on retry', async () => {
  failNextImage();
  const {user} = await renderLegend(COMBINED_LAYER);

  await user.press(screen.getByRole('button', {name: 'Try again'}));
  await advanceTime(0);

  expect(getLegendImages()).toHaveLength(2);
});

it('fails an image that does not arrive within 10 s', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation(() => {});
  await renderLegend(LAYER);

  await advanceTime(10_100);

  expect(screen.getByText('The legend could not be loaded.')).toBeOnTheScreen();
});

it('loads the legend on reconnection', async () => {
  const {device, user} = await renderLayersSheet(
    createDeviceWithCatalogue([LAYER]),
  );
  await act(async () => device.isOnline.set(false));
  failNextImage();
  await user.press(screen.getByRole('button', {name: 'Legend: Zoning'}));
  await screen.findByText('The legend will load when you are back online.');

  await act(async () => device.isOnline.set(true));

  expect(
    await screen.findByRole('img', {name: 'Legend: Zoning'}),
  ).toBeOnTheScreen();
});

it('says that a layer has no legend', async () => {
  await renderLegend(ZONING);

  expect(screen.getByText('This layer has no legend.')).toBeOnTheScreen();
});

it('leaves the layer visible when its legend fails', async () => {
  failNextImage();
  const {user} = await renderLegend(
    LAYER,
    createDeviceWithCatalogue([LAYER], [LAYER]),
  );
  await advanceTime(1000);

  await user.press(screen.getByRole('button', {name: 'Close'}));

  expect(screen.getByText('Visible')).toBeOnTheScreen();
});

it('returns to the tab and the filter that were left', async () => {
  const {device, user} = await renderLayersSheet(
    createDeviceWithCatalogue([LAYER, NOISE], [NOISE]),
  );
  await user.press(screen.getByRole('tab', {name: /Catalogue/}));
  await user.paste(screen.getByRole('searchbox'), 'zon');
  await user.press(screen.getByRole('button', {name: 'Legend: Zoning'}));

  await act(async () => device.pressBackButton());

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('zon');
});

it('returns to the Layers sheet when the layer is withdrawn', async () => {
  const {device} = await renderLegend(LAYER);
  await act(async () => device.isForeground.set(false));
  setCatalogueResponse(device, {data: [NOISE]});

  await act(async () => device.isForeground.set(true));

  expect(await screen.findByRole('switch', {name: 'Noise'})).toBeOnTheScreen();
});
