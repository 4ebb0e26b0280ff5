import {act, fireEvent, render} from '@testing-library/react-native';

import {buildMapStyle} from '@/map/style/buildMapStyle';
import type {MapViewProps} from '@/platform/MapView';
import {NativeMapView} from '@/platform/native/map/NativeMapView';

import {mountedMaps} from '../fakes/mapLibre/fakeMapLibre';

jest.mock('@maplibre/maplibre-react-native', () =>
  jest.requireActual<object>('../fakes/mapLibre/fakeMapLibre'),
);

const LAYOUT_EVENT = {nativeEvent: {layout: {width: 400, height: 800}}};

function buildElement(props: Partial<MapViewProps>) {
  return (
    <NativeMapView
      accessibilityLabel="Map"
      mapStyle={buildMapStyle({type: 'Polygon', coordinates: []})}
      camera={null}
      {...props}
    />
  );
}

/** Renders `NativeMapView` on the MapLibre double, laid out but with its style still loading. */
export function renderNativeMap(props: Partial<MapViewProps> = {}) {
  const view = render(buildElement(props));
  fireEvent(view.root, 'layout', LAYOUT_EVENT);
  const mapElement = view.getByLabelText('Map');
  fireEvent(mapElement, 'layout', LAYOUT_EVENT);

  const nativeMap = [...mountedMaps].at(-1);
  if (!nativeMap) {
    throw new Error('NativeMapView mounted no Map after its layout.');
  }

  return {
    nativeMap,
    emitEvent(eventName: string, nativeEvent: object) {
      fireEvent(mapElement, eventName, {nativeEvent});
    },
    async loadStyle() {
      nativeMap.isStyleLoaded = true;
      await act(
        async () => void fireEvent(mapElement, 'didFinishLoadingStyle'),
      );
    },
    setProps: (changedProps: Partial<MapViewProps>) =>
      view.rerender(buildElement({...props, ...changedProps})),
    unmount: view.unmount,
  };
}
