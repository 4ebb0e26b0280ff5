import {
  createDeviceWithCatalogue,
  setCatalogueResponse,
  setTileResponses,
} from '@test/layers/fakeWmsServices';
import {
  AERIAL,
  CATALOGUE,
  NOISE,
  PLOTS,
  ZONING,
} from '@test/layers/sampleLayers';
import {
  buildViewport,
  startLayerServices,
} from '@test/layers/startLayerServices';

function startWithEnabledLayers(...enabledLayers) {
  return startLayerServices(
    createDeviceWithCatalogue(CATALOGUE, enabledLayers),
  );
}

async function publishCatalogue({device, catalogue}, layers) {
  setCatalogueResponse(device, {data: layers});
  await catalogue.revalidate();
}

describe('choices', () => {
  it('enables nothing on first launch', async () => {
    const {getEnabledIds} = await startWithEnabledLayers();

    expect(getEnabledIds()).toEqual([]);
  });

  it.each([
    ['a transparent layer on top', NOISE, ['noise', 'zoning']],
    ['an opaque layer at the bottom', AERIAL, ['zoning', 'aerial']],
  ])('adds %s', async (_name, layer, expectedIds) => {
    const {choices, getEnabledIds} = await startWithEnabledLayers(ZONING);

    choices.addLayer(layer);

    expect(getEnabledIds()).toEqual(expectedIds);
  });

  it.each([
    ['down', ZONING, NOISE, ['plots', 'noise', 'zoning']],
    ['up', NOISE, PLOTS, ['zoning', 'noise', 'plots']],
  ])('moves a layer %s', async (_name, layer, targetLayer, expectedIds) => {
    const {choices, getEnabledIds} = await startWithEnabledLayers(
      ZONING,
      PLOTS,
      NOISE,
    );

    choices.moveLayer(layer, targetLayer);

    expect(getEnabledIds()).toEqual(expectedIds);
  });

  it('applies an opacity that was set while the layer was disabled', async () => {
    const {choices, getEnabledLayer} = await startWithEnabledLayers();
    choices.setOpacity(NOISE, 0.3);

    choices.addLayer(NOISE);

    expect(getEnabledLayer(NOISE).opacity).toBe(0.3);
  });

  it('keeps order and opacity across a restart', async () => {
    const {choices, device, stop} = await startWithEnabledLayers(ZONING);
    choices.addLayer(NOISE);
    choices.setOpacity(ZONING, 0.3);
    stop();

    const {enabledLayers} = await startLayerServices(device);

    expect(enabledLayers.get()).toMatchObject([
      {layer: NOISE},
      {layer: ZONING, opacity: 0.3},
    ]);
  });

  it('accepts new choices when the stored ones are corrupt', async () => {
    const device = createDeviceWithCatalogue(CATALOGUE);
    device.userStorage.set('layerChoices', '[{"layerId":');
    const {choices, getEnabledIds} = await startLayerServices(device);

    choices.addLayer(NOISE);

    expect(getEnabledIds()).toEqual(['noise']);
  });
});

describe('a catalogue update', () => {
  it('takes a withdrawn layer off the map', async () => {
    const layers = await startWithEnabledLayers(NOISE, ZONING);

    await publishCatalogue(layers, [ZONING]);

    expect(layers.getEnabledIds()).toEqual(['zoning']);
  });

  it('restores a layer that is published again', async () => {
    const layers = await startWithEnabledLayers(NOISE, ZONING);
    await publishCatalogue(layers, []);

    await publishCatalogue(layers, CATALOGUE);

    expect(layers.getEnabledIds()).toEqual(['noise', 'zoning']);
  });

  it('keeps the source of an unchanged layer', async () => {
    const layers = await startWithEnabledLayers(ZONING);
    const {source} = layers.getEnabledLayer(ZONING);

    await publishCatalogue(layers, [NOISE, ZONING]);

    expect(layers.getEnabledLayer(ZONING).source).toEqual(source);
  });

  it('gives a layer with a new URL a new source id', async () => {
    const layers = await startWithEnabledLayers(ZONING);
    const {source} = layers.getEnabledLayer(ZONING);

    await publishCatalogue(layers, [
      {...ZONING, url: 'https://wms.example/moved'},
    ]);

    expect(layers.getEnabledLayer(ZONING).source.id).not.toBe(source.id);
  });
});

describe('clearing the cache', () => {
  it('keeps the choices', async () => {
    const {clearCache, getEnabledIds} = await startWithEnabledLayers(
      NOISE,
      ZONING,
    );

    clearCache();
    await jest.advanceTimersByTimeAsync(0);

    expect(getEnabledIds()).toEqual(['noise', 'zoning']);
  });

  it('remounts the sources', async () => {
    const {clearCache, getEnabledLayer} = await startWithEnabledLayers(ZONING);
    const {source} = getEnabledLayer(ZONING);

    clearCache();
    await jest.advanceTimersByTimeAsync(0);

    expect(getEnabledLayer(ZONING).source.id).not.toBe(source.id);
  });
});

describe('sources', () => {
  it('keeps characters that MapLibre rejects out of a source id', async () => {
    const layer = {...ZONING, id: 'GDOŚ: 100%s'};

    const {getEnabledLayer} = await startLayerServices(
      createDeviceWithCatalogue([layer], [layer]),
    );

    expect(getEnabledLayer(layer).source.id).toMatch(/^[\w-]+$/);
  });

  it('requests no tile below the zoom range of a layer', async () => {
    const {getEnabledLayer} = await startWithEnabledLayers(PLOTS);

    expect(getEnabledLayer(PLOTS)).toMatchObject({
      status: 'belowMinZoom',
      source: {minTileZoom: 16},
    });
  });

  it('unmounts a layer above its zoom range', async () => {
    const layer = {...ZONING, maxZoom: 15};
    const {getEnabledLayer, setViewport} = await startLayerServices(
      createDeviceWithCatalogue([layer], [layer]),
    );

    setViewport(buildViewport(16));

    expect(getEnabledLayer(layer)).toMatchObject({
      status: 'aboveMaxZoom',
      source: null,
    });
  });
});

describe('a layer under an aerial photo', () => {
  it.each([
    [1, 'covered'],
    [0.9, 'visible'],
  ])('at opacity %d is %s', async (opacity, expectedStatus) => {
    const {choices, getEnabledLayer} = await startWithEnabledLayers(
      AERIAL,
      ZONING,
    );

    choices.setOpacity(AERIAL, opacity);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getEnabledLayer(ZONING).status).toBe(expectedStatus);
  });

  it('is visible when the photo fails', async () => {
    const {device, getEnabledLayer} = await startWithEnabledLayers(
      AERIAL,
      ZONING,
    );

    setTileResponses(device, AERIAL, {status: 500});
    await jest.advanceTimersByTimeAsync(3000);

    expect(getEnabledLayer(ZONING).status).toBe('visible');
  });
});
