import {useStore} from 'jotai';

import {isLayersSheetExpandedAtom} from '@/atoms/layersSheetAtoms';
import {cameraTargetAtom, viewportAtom} from '@/atoms/mapAtoms';
import {useMapActions} from '@/hooks/useMapActions';
import type {MapViewport} from '@/platform/MapView';
import {usePlatform} from '@/platform/PlatformContext';
import {getFocusPoint} from '@/services/layers/focusPoint';
import {getBoundsCenter} from '@okolica/core/geo/bounds';
import type {LatLon} from '@okolica/core/geo/geometry';
import {TILE_SIZE_PX} from '@okolica/core/wms/getMapUrl';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {getNearestTileZoom} from '@okolica/core/wms/zoomRange';

import {useMapLayout} from '../hooks/useMapLayout';
import {useLayersSheetHeights} from './useLayersSheetHeights';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** The point that is drawn `offsetPx` above the centre of the screen. */
function getPointAboveCenter(
  {bounds, zoom, bearing}: MapViewport,
  offsetPx: number,
): LatLon {
  const {lat, lon} = getBoundsCenter(bounds);
  const offsetDegrees = (offsetPx * 360) / (TILE_SIZE_PX * 2 ** zoom);
  const angle = bearing * RADIANS_PER_DEGREE;
  return {
    lat:
      lat +
      offsetDegrees * Math.cos(angle) * Math.cos(lat * RADIANS_PER_DEGREE),
    lon: lon + offsetDegrees * Math.sin(angle),
  };
}

/** The returned function zooms on the middle of the uncovered map, and lowers an expanded Layers sheet. */
export function useZoomIntoRange() {
  const {boundary} = usePlatform().municipality;
  const store = useStore();
  const {moveCamera} = useMapActions();
  const {topInset, bottomInset} = useMapLayout();
  const {halfHeight} = useLayersSheetHeights();

  function getUncoveredCenter(viewport: MapViewport): LatLon {
    const target = store.get(cameraTargetAtom);
    if (target && target !== 'municipality' && 'center' in target) {
      return target.center;
    }
    const offsetPx = (Math.min(bottomInset, halfHeight) - topInset) / 2;
    return getPointAboveCenter(viewport, offsetPx);
  }

  return (layer: WmsLayer): void => {
    const viewport = store.get(viewportAtom);
    if (!viewport) {
      return;
    }
    store.set(isLayersSheetExpandedAtom, false);
    moveCamera({
      center: getFocusPoint(getUncoveredCenter(viewport), boundary),
      zoom: getNearestTileZoom(layer, viewport.zoom),
    });
  };
}
