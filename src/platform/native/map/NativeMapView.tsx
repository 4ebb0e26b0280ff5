import {
  Map,
  type MapRef,
  type ViewState,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import {toLatLon} from '@okolica/core/geo/geometry';
import {useRef, useState} from 'react';
import {
  type LayoutChangeEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  View,
} from 'react-native';

import type {MapViewProps} from '../../MapView';
import {NativeCamera} from './NativeCamera';
import {NativeMarker} from './NativeMarker';
import {NativeOverlays} from './NativeOverlays';
import {NativeShapeSource} from './NativeShapeSource';
import type {MapSize, ZoomAndBearing} from './computeViewState';

type RegionEvent = NativeSyntheticEvent<ViewStateChangeEvent>;

export function NativeMapView({
  accessibilityLabel,
  mapStyle,
  camera,
  overlays = [],
  shapes = [],
  marker,
  isStatic = false,
  onPress,
  onLongPress,
  onGestureStart,
  onViewportChange,
  onTileError,
}: MapViewProps) {
  const mapRef = useRef<MapRef>(null);
  const zoomAndBearingRef = useRef<ZoomAndBearing>(null);
  const [mapSize, setMapSize] = useState<MapSize | null>(null);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  // `Map` serialises a style object on each render, and a changed style remounts every source.
  const [styleJson] = useState(() => JSON.stringify(mapStyle));

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) {
      setMapSize(layout);
    }
  }

  function reportViewport({center, zoom, bearing, bounds}: ViewState) {
    zoomAndBearingRef.current = {zoom, bearing};
    onViewportChange?.({center: toLatLon(center), zoom, bearing, bounds});
  }

  function handleStyleLoad() {
    setIsStyleLoaded(true);
    // The request is rejected when the map unmounts first, and then there is nothing to report.
    mapRef.current?.getViewState().then(reportViewport, () => {});
  }

  function handleRegionWillChange({nativeEvent}: RegionEvent) {
    if (nativeEvent.userInteraction) {
      onGestureStart?.();
    }
  }

  function handleRegionDidChange({nativeEvent}: RegionEvent) {
    // Before the style has loaded, the map may still be at its default position, latitude 0 and longitude 0.
    // Contrary to the type, Android omits `bounds` when it cannot compute them.
    if (isStyleLoaded && nativeEvent.bounds) {
      reportViewport(nativeEvent);
    }
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {mapSize && (
        <Map
          ref={mapRef}
          accessibilityLabel={accessibilityLabel}
          mapStyle={styleJson}
          // The default SurfaceView is not clipped or animated with its parents.
          androidView="texture"
          attribution={false}
          compass={false}
          logo={false}
          // Only with an explicit `true` does Android keep a drag from an enclosing ScrollView.
          dragPan={!isStatic}
          touchZoom={!isStatic}
          doubleTapZoom={!isStatic}
          doubleTapHoldZoom={!isStatic}
          touchRotate={!isStatic}
          touchPitch={false}
          onPress={event => onPress?.(toLatLon(event.nativeEvent.lngLat))}
          onLongPress={event =>
            onLongPress?.(toLatLon(event.nativeEvent.lngLat))
          }
          onDidFinishLoadingStyle={handleStyleLoad}
          onRegionWillChange={handleRegionWillChange}
          onRegionDidChange={handleRegionDidChange}>
          <NativeCamera
            camera={camera}
            mapSize={mapSize}
            isStyleLoaded={isStyleLoaded}
            zoomAndBearingRef={zoomAndBearingRef}
          />
          <NativeOverlays overlays={overlays} onTileError={onTileError} />
          {shapes.map(shape => (
            <NativeShapeSource key={shape.id} {...shape} />
          ))}
          {marker && <NativeMarker {...marker} />}
        </Map>
      )}
    </View>
  );
}
