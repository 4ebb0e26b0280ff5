import {Layer, RasterSource} from '@maplibre/maplibre-react-native';
import {memo, useEffect, useEffectEvent} from 'react';

import type {RasterOverlay, TileError} from '../../MapView';
import {getOverlaySourceId, subscribeToTileErrors} from './tileErrors';

interface NativeOverlaysProps {
  overlays: RasterOverlay[];
  onTileError?: (error: TileError) => void;
}

export function NativeOverlays({overlays, onTileError}: NativeOverlaysProps) {
  const handleTileError = useEffectEvent((error: TileError) => {
    if (overlays.some(overlay => overlay.id === error.overlayId)) {
      onTileError?.(error);
    }
  });

  useEffect(() => subscribeToTileErrors(error => handleTileError(error)), []);

  // A source that moves among its siblings is removed and added again, which reloads its tiles.
  return [...overlays]
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map(overlay => <OverlaySource key={overlay.id} {...overlay} />);
}

const OverlaySource = memo(function OverlaySource(overlay: RasterOverlay) {
  const sourceId = getOverlaySourceId(overlay.id);
  // iOS loses a mounted layer whose `beforeId` changes, so each position gets a new layer.
  const layerId = `${sourceId}-${overlay.beforeId}`;

  return (
    <RasterSource
      id={sourceId}
      tiles={[overlay.tileUrlTemplate]}
      tileSize={overlay.tileSize}
      minzoom={overlay.minTileZoom}
      maxzoom={overlay.maxTileZoom}>
      <Layer
        key={layerId}
        id={layerId}
        type="raster"
        beforeId={overlay.beforeId}
        paint={{'raster-opacity': overlay.opacity, 'raster-fade-duration': 0}}
      />
    </RasterSource>
  );
});
