import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type {Bounds} from '@okolica/core/geo/bounds';
import type {LatLon} from '@okolica/core/geo/geometry';
import type {GeoJSON, GeoJsonProperties} from 'geojson';
import type {ReactElement} from 'react';

export const MAP_MIN_ZOOM = 8;
export const MAP_MAX_ZOOM = 20;
export const CAMERA_DURATION_MS = 500;

/** On a mounted overlay only `opacity` and `beforeId` may change; any other change needs a new `id`. */
export interface RasterOverlay {
  /** Letters, digits, "_" and "-" only. */
  id: string;
  tileUrlTemplate: string;
  tileSize: number;
  minTileZoom: number;
  maxTileZoom: number;
  opacity: number;
  /** The anchor layer of the style that the overlay is drawn under. */
  beforeId: string;
}

/** `id` is unique within its source. */
export type ShapeLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** Memoise each source: a new object serialises `data` for the native map again. */
export interface ShapeSource {
  id: string;
  data: GeoJSON;
  /** From the bottom. */
  layers: ShapeLayer[];
  /** The anchor layer of the style that the layers are drawn under. Constant for an `id`. */
  beforeId: string;
  /** Receives a press on one of the source's features, in place of the map's `onPress`. */
  onFeaturePress?: (properties: GeoJsonProperties) => void;
}

export interface MapMarker {
  point: LatLon;
  /** The centre of its bottom edge stands on `point`. */
  view: ReactElement;
  /** Makes the marker draggable. */
  onDragEnd?: (point: LatLon) => void;
}

export interface CameraPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type CameraTarget =
  {bounds: Bounds} | {center: LatLon; zoom?: number; bearing?: number};

export interface MapCamera {
  target: CameraTarget;
  padding: CameraPadding;
}

export interface MapViewport {
  center: LatLon;
  zoom: number;
  /** Degrees clockwise from north. */
  bearing: number;
  bounds: Bounds;
}

export interface TileError {
  overlayId: string;
  zoom: number;
  x: number;
  y: number;
}

export interface MapViewProps {
  accessibilityLabel: string;
  /** Constant while the map is mounted. */
  mapStyle: StyleSpecification;
  /** The first value is the initial view. Each new object animates the camera; `null` leaves it where it is. */
  camera: MapCamera | null;
  overlays?: RasterOverlay[];
  shapes?: ShapeSource[];
  marker?: MapMarker;
  /** Disables the gestures that move the camera. */
  isStatic?: boolean;
  onPress?: (point: LatLon) => void;
  onLongPress?: (point: LatLon) => void;
  /** The user starts to pan, zoom or rotate. */
  onGestureStart?: () => void;
  /** Called after the map has loaded and after each camera movement has ended. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** MapLibre Native reports neither a loaded tile nor an HTTP 404. */
  onTileError?: (error: TileError) => void;
}
