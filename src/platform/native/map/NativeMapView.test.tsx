import {fireEvent, screen} from '@testing-library/react-native';
import {View} from 'react-native';

import {SHAPE_ANCHORS} from '@/map/anchors';
import {renderNativeMap} from '@test/map/renderNativeMap';

const POINT = {lat: 52, lon: 21};

function buildShape(overrides = {}) {
  return {
    id: 'places',
    data: {type: 'FeatureCollection', features: []},
    layers: [{id: 'dot', type: 'circle'}],
    beforeId: SHAPE_ANCHORS.places,
    ...overrides,
  };
}

describe('events', () => {
  it.each([
    ['press', 'onPress'],
    ['longPress', 'onLongPress'],
  ])('reports the point of a %s', (eventName, propName) => {
    const handler = jest.fn();
    const {emitEvent} = renderNativeMap({[propName]: handler});

    emitEvent(eventName, {lngLat: [21, 52]});

    expect(handler).toHaveBeenCalledWith(POINT);
  });

  it.each([
    ['reports a movement by the user', true, 1],
    ['does not report an animation', false, 0],
  ])('%s as a gesture', (_title, userInteraction, expectedCount) => {
    const onGestureStart = jest.fn();
    const {emitEvent} = renderNativeMap({onGestureStart});

    emitEvent('regionWillChange', {userInteraction});

    expect(onGestureStart).toHaveBeenCalledTimes(expectedCount);
  });

  it('reports the viewport once the style has loaded', async () => {
    const onViewportChange = jest.fn();
    const {nativeMap, loadStyle} = renderNativeMap({onViewportChange});
    const viewport = {zoom: 12, bearing: 30, bounds: [20, 51, 22, 53]};
    nativeMap.viewState = {...viewport, center: [21, 52]};

    await loadStyle();

    expect(onViewportChange).toHaveBeenCalledWith({...viewport, center: POINT});
  });

  it('reports no viewport while the style is loading', () => {
    const onViewportChange = jest.fn();
    const {nativeMap, emitEvent} = renderNativeMap({onViewportChange});

    emitEvent('regionDidChange', nativeMap.viewState);

    expect(onViewportChange).not.toHaveBeenCalled();
  });

  it('reports no viewport for an event without bounds', async () => {
    const onViewportChange = jest.fn();
    const {emitEvent, loadStyle, setProps} = renderNativeMap();
    await loadStyle();
    setProps({onViewportChange});

    emitEvent('regionDidChange', {center: [21, 52], zoom: 12, bearing: 0});

    expect(onViewportChange).not.toHaveBeenCalled();
  });

  it('disables every camera gesture of a static map', () => {
    const {nativeMap} = renderNativeMap({isStatic: true});

    expect(nativeMap.props).toMatchObject({
      dragPan: false,
      touchZoom: false,
      doubleTapZoom: false,
      doubleTapHoldZoom: false,
      touchRotate: false,
      touchPitch: false,
    });
  });
});

describe('shapes', () => {
  it('draws shapes in the order of their anchors, whichever mounts first', () => {
    const location = buildShape({
      id: 'location',
      beforeId: SHAPE_ANCHORS.location,
    });
    const {nativeMap, setProps} = renderNativeMap({shapes: [location]});

    setProps({shapes: [buildShape(), location]});

    expect(nativeMap.getAddedLayers()).toMatchObject([
      {id: 'places-dot'},
      {id: 'location-dot'},
    ]);
  });

  it('does not serialise an unchanged shape again', () => {
    const shape = buildShape();
    const {nativeMap, setProps} = renderNativeMap({shapes: [shape]});

    setProps({shapes: [shape]});

    expect(nativeMap.loadedSourceIds).toEqual(['places']);
  });

  it('gives a press on a feature to its shape instead of the map', () => {
    const onFeaturePress = jest.fn();
    const stopPropagation = jest.fn();
    renderNativeMap({shapes: [buildShape({onFeaturePress})]});

    fireEvent(screen.getByTestId('places'), 'press', {
      nativeEvent: {features: [{properties: {id: 'park'}}]},
      stopPropagation,
    });

    expect(onFeaturePress).toHaveBeenCalledWith({id: 'park'});
    expect(stopPropagation).toHaveBeenCalled();
  });

  it('leaves presses to the map when a shape has no handler', () => {
    renderNativeMap({shapes: [buildShape()]});

    expect(screen.getByTestId('places').props.onPress).toBeUndefined();
  });
});

describe('marker', () => {
  it.each([
    ['draggable with', jest.fn(), true],
    ['fixed without', undefined, false],
  ])('is %s onDragEnd', (_title, onDragEnd, draggable) => {
    renderNativeMap({marker: {point: POINT, view: <View />, onDragEnd}});

    expect(screen.getByTestId('annotation').props).toMatchObject({
      lngLat: [21, 52],
      draggable,
    });
  });

  it('reports the point at which it is dropped', () => {
    const onDragEnd = jest.fn();
    renderNativeMap({marker: {point: POINT, view: <View />, onDragEnd}});

    fireEvent(screen.getByTestId('annotation'), 'dragEnd', {
      nativeEvent: {lngLat: [21.5, 52.5]},
    });

    expect(onDragEnd).toHaveBeenCalledWith({lat: 52.5, lon: 21.5});
  });
});
