/** A stand-in for `@maplibre/maplibre-react-native` that throws where a phone would silently misbehave. */
import type * as MapLibre from '@maplibre/maplibre-react-native';
import {
  createContext,
  memo,
  use,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';
import {View} from 'react-native';

import {FakeNativeMap} from './FakeNativeMap';

type LogHandler = Parameters<typeof MapLibre.LogManager.onLog>[0];

const MapContext = createContext<FakeNativeMap | null>(null);
const SourceIdContext = createContext<string | undefined>(undefined);

let logHandler: LogHandler | undefined;

export const mountedMaps = new Set<FakeNativeMap>();

export const LogManager = {
  onLog(handler: LogHandler) {
    logHandler = handler;
  },
};

/** Returns whether the entry reaches the console. */
export function emitLog(message: string, tag = 'Mbgl'): boolean {
  return !logHandler?.({level: 'error', tag, message});
}

function useNativeMap(): FakeNativeMap {
  const map = use(MapContext);
  if (!map) {
    throw new Error('A MapLibre component was rendered outside Map.');
  }
  return map;
}

function useConstantProps(componentName: string, props: object): void {
  const currentJson = JSON.stringify(props);
  const [initialJson] = useState(currentJson);
  if (currentJson !== initialJson) {
    throw new Error(
      `A mounted ${componentName} changed from ${initialJson} to ${currentJson}.`,
    );
  }
}

function createNativeMap(props: MapLibre.MapProps): FakeNativeMap {
  const style =
    typeof props.mapStyle === 'string'
      ? (JSON.parse(props.mapStyle) as MapLibre.StyleSpecification)
      : props.mapStyle;
  return new FakeNativeMap(
    props,
    style.layers.map(layer => layer.id),
  );
}

export function Map(props: MapLibre.MapProps) {
  const [map] = useState(() => createNativeMap(props));
  const [isLaidOut, setIsLaidOut] = useState(false);
  map.props = props;
  useConstantProps('Map', {mapStyle: props.mapStyle});
  useImperativeHandle<Partial<MapLibre.MapRef>, Partial<MapLibre.MapRef>>(
    props.ref,
    () => ({
      getViewState: async () => map.viewState,
    }),
  );
  useLayoutEffect(() => {
    mountedMaps.add(map);
    return () => void mountedMaps.delete(map);
  }, [map]);

  return (
    <View
      aria-label={props.accessibilityLabel}
      onLayout={() => setIsLaidOut(true)}>
      <MapContext value={map}>{isLaidOut && props.children}</MapContext>
    </View>
  );
}

export function Camera({ref, initialViewState}: MapLibre.CameraProps) {
  const map = useNativeMap();
  useState(() => Object.assign(map.viewState, initialViewState));
  useImperativeHandle<Partial<MapLibre.CameraRef>, Partial<MapLibre.CameraRef>>(
    ref,
    () => ({
      easeTo({duration, ...viewState}) {
        if (!map.isStyleLoaded) {
          throw new Error('easeTo was called before the style had loaded.');
        }
        map.cameraDurationsMs.push(duration);
        map.viewState = {...map.viewState, ...viewState};
      },
    }),
  );
  return null;
}

export function RasterSource({children, ...props}: MapLibre.RasterSourceProps) {
  const {id = '', minzoom} = props;
  const map = useNativeMap();
  useConstantProps('RasterSource', props);
  useLayoutEffect(() => void map.loadedSourceIds.push(id), [map, id]);
  if (!/^[\w-]+$/.test(id)) {
    throw new Error(
      `The source id "${id}" is unsafe in the log format string of iOS.`,
    );
  }
  if (minzoom === undefined) {
    throw new Error(
      `Without minzoom, source "${id}" requests every parent of a failed tile.`,
    );
  }

  return (
    <View testID="raster-source" id={id}>
      <SourceIdContext value={id}>{children}</SourceIdContext>
    </View>
  );
}

export const GeoJSONSource = memo(function GeoJSONSource({
  id = '',
  children,
  onPress,
}: MapLibre.GeoJSONSourceProps) {
  useNativeMap().loadedSourceIds.push(id);
  useConstantProps('GeoJSONSource', {id});

  return (
    <View testID={id} {...{onPress}}>
      <SourceIdContext value={id}>{children}</SourceIdContext>
    </View>
  );
});

export function Layer({
  id = '',
  type,
  beforeId,
  afterId,
  layerIndex,
  paint,
}: MapLibre.LayerProps) {
  const map = useNativeMap();
  const sourceId = use(SourceIdContext);
  useConstantProps('Layer', {id, type, beforeId, afterId, layerIndex});
  useLayoutEffect(() => {
    map.addLayer(id, sourceId, beforeId);
    return () => map.removeLayer(id);
  }, [map, id, sourceId, beforeId]);
  useLayoutEffect(() => {
    map.getLayer(id).paint = paint;
  });
  return null;
}

export function ViewAnnotation({
  ref: _ref,
  ...props
}: MapLibre.ViewAnnotationProps) {
  return <View testID="annotation" {...props} />;
}
