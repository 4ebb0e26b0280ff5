import {renderNativeMap} from '@test/map/renderNativeMap';

import {CAMERA_DURATION_MS} from '../../MapView';

function buildCamera(zoom?) {
  return {
    target: {center: {lat: 52, lon: 21}, zoom},
    padding: {top: 0, right: 0, bottom: 0, left: 0},
  };
}

it('opens on the first camera without a movement', async () => {
  const {nativeMap, loadStyle} = renderNativeMap({camera: buildCamera(12)});

  await loadStyle();

  expect(nativeMap.viewState.zoom).toBe(12);
  expect(nativeMap.cameraDurationsMs).toEqual([]);
});

it('animates to a new camera', async () => {
  const {nativeMap, loadStyle, setProps} = renderNativeMap({
    camera: buildCamera(12),
  });
  await loadStyle();

  setProps({camera: buildCamera(16)});

  expect(nativeMap.viewState.zoom).toBe(16);
  expect(nativeMap.cameraDurationsMs).toEqual([CAMERA_DURATION_MS]);
});

it('applies a camera that arrived while the style was loading', async () => {
  const {nativeMap, loadStyle, setProps} = renderNativeMap({
    camera: buildCamera(12),
  });
  setProps({camera: buildCamera(16)});

  await loadStyle();

  expect(nativeMap.viewState.zoom).toBe(16);
});

it('jumps to the first camera of a map that opened without one', async () => {
  const {nativeMap, loadStyle, setProps} = renderNativeMap({camera: null});
  await loadStyle();

  setProps({camera: buildCamera(12)});

  expect(nativeMap.cameraDurationsMs).toEqual([0]);
});

it.each([
  ['becomes null', {camera: null}],
  ['is unchanged', {isStatic: true}],
])('stays in position when the camera %s', async (_title, props) => {
  const {nativeMap, loadStyle, setProps} = renderNativeMap({
    camera: buildCamera(12),
  });
  await loadStyle();

  setProps(props);

  expect(nativeMap.cameraDurationsMs).toEqual([]);
});

it("keeps the user's zoom and bearing for a target without them", async () => {
  const {nativeMap, emitEvent, loadStyle, setProps} = renderNativeMap({
    camera: buildCamera(12),
  });
  await loadStyle();
  emitEvent('regionDidChange', {...nativeMap.viewState, zoom: 17, bearing: 40});

  setProps({camera: buildCamera()});

  expect(nativeMap.viewState).toMatchObject({zoom: 17, bearing: 40});
});

it('completes the zoom of a movement that a target without zoom interrupts', async () => {
  const {nativeMap, loadStyle, setProps} = renderNativeMap({
    camera: buildCamera(12),
  });
  await loadStyle();
  setProps({camera: buildCamera(16)});

  setProps({camera: buildCamera()});

  expect(nativeMap.viewState.zoom).toBe(16);
});
