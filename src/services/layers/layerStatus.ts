import type {ScalePosition} from '@okolica/core/wms/zoomRange';

import type {LayerHealth} from './layerHealth';

export type LayerStatus =
  | 'belowMinZoom'
  | 'aboveMaxZoom'
  | 'transparent'
  | 'offline'
  | 'notResponding'
  | 'covered'
  | 'loading'
  | 'tilesMissing'
  | 'visible';

interface LayerConditions {
  scalePosition: ScalePosition;
  opacity: number;
  isOnline: boolean;
  /** A fully opaque layer is drawn above this one. */
  isCovered: boolean;
  health: LayerHealth;
}

/** Of several reasons for a blank layer, returns the one to fix first. */
export function getLayerStatus({
  scalePosition,
  opacity,
  isOnline,
  isCovered,
  health,
}: LayerConditions): LayerStatus {
  if (scalePosition !== 'inRange') {
    return scalePosition;
  }
  if (opacity === 0) {
    return 'transparent';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (health.availability === 'notResponding') {
    return 'notResponding';
  }
  if (isCovered) {
    return 'covered';
  }
  if (health.availability === 'unknown') {
    return 'loading';
  }
  return health.hasMissingTiles ? 'tilesMissing' : 'visible';
}

/** Whether a layer is in scale and not transparent, whatever its health. */
export function isInView(status: LayerStatus): boolean {
  return (
    status !== 'belowMinZoom' &&
    status !== 'aboveMaxZoom' &&
    status !== 'transparent'
  );
}
