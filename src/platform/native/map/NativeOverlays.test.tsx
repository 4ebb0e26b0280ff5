import {screen} from '@testing-library/react-native';

import {getOverlayAnchorId} from '@/map/anchors';
import {emitLog} from '@test/fakes/mapLibre/fakeMapLibre';
import {renderNativeMap} from '@test/map/renderNativeMap';

const PLOTS_TILE_ERROR =
  'Failed to load tile 16/36600/21500=>16 for source overlay-plots: HTTP status code 500';

function buildOverlay(id, slotIndex = 0, overrides = {}) {
  return {
    id,
    tileUrlTemplate: `https://wms.example/?LAYERS=${id}&BBOX={bbox-epsg-3857}`,
    tileSize: 512,
    minTileZoom: 8,
    maxTileZoom: 20,
    opacity: 1,
    beforeId: getOverlayAnchorId(slotIndex),
    ...overrides,
  };
}

function getDrawnSourceIds(nativeMap) {
  return nativeMap.getAddedLayers().map(layer => layer.source);
}

describe('overlays', () => {
  const plotsOnTop = [buildOverlay('noise', 0), buildOverlay('plots', 1)];
  const noiseOnTop = [buildOverlay('plots', 0), buildOverlay('noise', 1)];

  it('draws a new overlay under one that is already mounted', () => {
    const {nativeMap, setProps} = renderNativeMap({
      overlays: [buildOverlay('plots')],
    });

    setProps({overlays: plotsOnTop});

    expect(getDrawnSourceIds(nativeMap)).toEqual([
      'overlay-noise',
      'overlay-plots',
    ]);
  });

  it('changes the drawing order without moving a mounted layer', () => {
    const {nativeMap, setProps} = renderNativeMap({overlays: plotsOnTop});

    setProps({overlays: noiseOnTop});

    expect(getDrawnSourceIds(nativeMap)).toEqual([
      'overlay-plots',
      'overlay-noise',
    ]);
  });

  it('keeps each source at its index among its siblings after a reorder', () => {
    const {setProps} = renderNativeMap({overlays: plotsOnTop});

    setProps({overlays: noiseOnTop});

    const sourceIds = screen
      .getAllByTestId('raster-source')
      .map(source => source.props.id);
    expect(sourceIds).toEqual(['overlay-noise', 'overlay-plots']);
  });

  it('repaints an overlay whose opacity changes', () => {
    const {nativeMap, setProps} = renderNativeMap({
      overlays: [buildOverlay('plots')],
    });

    setProps({overlays: [buildOverlay('plots', 0, {opacity: 0.5})]});

    expect(nativeMap.getAddedLayers()).toMatchObject([
      {paint: {'raster-opacity': 0.5}},
    ]);
  });

  it.each([
    ['a reorder', noiseOnTop],
    [
      'an opacity change',
      plotsOnTop.map(overlay => ({...overlay, opacity: 0.5})),
    ],
  ])('loads no tiles again after %s', (_change, overlays) => {
    const {nativeMap, setProps} = renderNativeMap({overlays: plotsOnTop});

    setProps({overlays});

    expect(nativeMap.loadedSourceIds).toEqual([
      'overlay-noise',
      'overlay-plots',
    ]);
  });

  it('replaces the source of an overlay that gets a new id', () => {
    const {nativeMap, setProps} = renderNativeMap({
      overlays: [buildOverlay('plots-1')],
    });

    setProps({overlays: [buildOverlay('plots-2')]});

    expect(getDrawnSourceIds(nativeMap)).toEqual(['overlay-plots-2']);
  });
});

describe('tile errors', () => {
  it.each([
    ['Android', '{RenderThread}[Style]: '],
    ['iOS', '[event]:Style [code]:-1 [message]:'],
  ])('reports the tile of a log entry from %s', (_platform, prefix) => {
    const onTileError = jest.fn();
    renderNativeMap({overlays: [buildOverlay('plots')], onTileError});

    emitLog(prefix + PLOTS_TILE_ERROR);

    expect(onTileError).toHaveBeenCalledWith({
      overlayId: 'plots',
      zoom: 16,
      x: 36600,
      y: 21500,
    });
  });

  it('ignores an error of an overlay that has been replaced', () => {
    const onTileError = jest.fn();
    const {setProps} = renderNativeMap({
      overlays: [buildOverlay('plots')],
      onTileError,
    });
    setProps({overlays: [buildOverlay('plots-2')]});

    emitLog(PLOTS_TILE_ERROR);

    expect(onTileError).not.toHaveBeenCalled();
  });

  it('keeps reporting after a second map has mounted and unmounted', () => {
    const onTileError = jest.fn();
    renderNativeMap({overlays: [buildOverlay('plots')], onTileError});
    renderNativeMap().unmount();

    emitLog(PLOTS_TILE_ERROR);

    expect(onTileError).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['hides a tile error from', PLOTS_TILE_ERROR, 'Mbgl', false],
    [
      'hides a failed request from',
      'Request failed',
      'Mbgl-HttpRequest',
      false,
    ],
    ['leaves any other error in', 'Failed to load sprite', 'Mbgl', true],
  ])('%s the console', (_title, message, tag, isLogged) => {
    renderNativeMap();

    expect(emitLog(message, tag)).toBe(isLogged);
  });
});
