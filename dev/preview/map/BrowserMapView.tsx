import 'maplibre-gl/dist/maplibre-gl.css';

import {Layer, Map, type MapRef, Marker, Source} from '@vis.gl/react-maplibre';
import type {
  MapLibreEvent,
  MapMouseEvent,
  Map as MapLibreMap,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {useEffect, useRef, useState} from 'react';

import {
  CAMERA_DURATION_MS,
  MAP_MAX_ZOOM,
  MAP_MIN_ZOOM,
  type MapViewProps,
} from '@/platform/MapView';

import {
  fromLngLat,
  getViewport,
  moveCamera,
  toInitialViewState,
  toTileError,
  transformRequest,
} from './mapLibreConversions';
import {usePressGestures} from './usePressGestures';

/** Browser tests reach the maplibre-gl instance through its container. */
export type MapContainer = HTMLElement & {map?: MapLibreMap};

export function BrowserMapView({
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
  const [mapRef, setMapRef] = useState<MapRef | null>(null);
  const initialCamera = useRef(camera).current;
  const pressHandlers = usePressGestures({onPress: handlePress, onLongPress});

  useEffect(() => {
    if (mapRef && camera && camera !== initialCamera) {
      moveCamera(mapRef.getMap(), camera, CAMERA_DURATION_MS);
    }
  }, [mapRef, camera, initialCamera]);

  function handlePress({target: map, point, lngLat}: MapMouseEvent) {
    // MapLibre Native tests a 44 × 44 box around the touch.
    const hitFeatures = map.queryRenderedFeatures([
      [point.x - 22, point.y - 22],
      [point.x + 22, point.y + 22],
    ]);
    for (const feature of hitFeatures) {
      const onFeaturePress = shapes.find(
        shape => shape.id === feature.source,
      )?.onFeaturePress;
      if (onFeaturePress) {
        onFeaturePress(feature.properties);
        return;
      }
    }
    onPress?.(fromLngLat(lngLat));
  }

  function reportViewport({target: map}: Pick<MapLibreEvent, 'target'>) {
    // A map under another screen has no size, and maplibre-gl reports that as a movement.
    if (map.getContainer().clientHeight > 0) {
      onViewportChange?.(getViewport(map));
    }
  }

  function handleStyleData({target: map}: Pick<MapLibreEvent, 'target'>) {
    const container: MapContainer = map.getContainer();
    if (!container.map) {
      container.map = map;
      reportViewport({target: map});
    }
  }

  return (
    <Map
      ref={setMapRef}
      style={{position: 'absolute', inset: 0}}
      workerUrl={workerUrl}
      mapStyle={mapStyle}
      locale={{'Map.Title': accessibilityLabel}}
      initialViewState={
        initialCamera ? toInitialViewState(initialCamera) : undefined
      }
      minZoom={MAP_MIN_ZOOM}
      maxZoom={MAP_MAX_ZOOM}
      maxPitch={0}
      interactive={!isStatic}
      attributionControl={false}
      fadeDuration={0}
      transformRequest={transformRequest}
      onStyleData={handleStyleData}
      onMoveStart={event => event.originalEvent && onGestureStart?.()}
      onMoveEnd={reportViewport}
      onError={event => {
        const tileError = toTileError(event);
        if (tileError) {
          onTileError?.(tileError);
        }
      }}
      {...pressHandlers}>
      {overlays.map(overlay => (
        <Source
          key={overlay.id}
          id={overlay.id}
          type="raster"
          tiles={[overlay.tileUrlTemplate]}
          tileSize={overlay.tileSize}
          minzoom={overlay.minTileZoom}
          maxzoom={overlay.maxTileZoom}>
          <Layer
            id={overlay.id}
            type="raster"
            beforeId={overlay.beforeId}
            paint={{
              'raster-opacity': overlay.opacity,
              'raster-fade-duration': 0,
            }}
          />
        </Source>
      ))}
      {shapes.map(shape => (
        <Source key={shape.id} id={shape.id} type="geojson" data={shape.data}>
          {shape.layers.map(layer => (
            <Layer
              key={layer.id}
              {...layer}
              id={`${shape.id}-${layer.id}`}
              beforeId={shape.beforeId}
            />
          ))}
        </Source>
      ))}
      {marker && (
        <Marker
          latitude={marker.point.lat}
          longitude={marker.point.lon}
          anchor="bottom"
          draggable={marker.onDragEnd !== undefined}
          onDragEnd={event => marker.onDragEnd?.(fromLngLat(event.lngLat))}>
          {marker.view}
        </Marker>
      )}
    </Map>
  );
}
