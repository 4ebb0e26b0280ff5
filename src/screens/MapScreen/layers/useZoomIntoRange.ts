import {getBoundsCenter} from '@okolica/core/geo/bounds';
import type {LatLon} from '@okolica/core/geo/geometry';
import {offsetPoint} from '@okolica/core/geo/mercator';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {getNearestTileZoom} from '@okolica/core/wms/zoomRange';
import {useStore} from 'jotai';

import {isLayersSheetExpandedAtom} from '@/atoms/layersSheetAtoms';
import {cameraTargetAtom, viewportAtom} from '@/atoms/mapAtoms';
import {useMapActions} from '@/hooks/useMapActions';
import type {MapViewport} from '@/platform/MapView';
import {usePlatform} from '@/platform/PlatformContext';
import {getFocusPoint} from '@/services/layers/focusPoint';

import {useMapLayout} from '../hooks/useMapLayout';
import {useLayersSheetHeights} from './useLayersSheetHeights';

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
    const upPx = (Math.min(bottomInset, halfHeight) - topInset) / 2;
    const uncoveredCenter = offsetPoint(
      getBoundsCenter(viewport.bounds),
      {rightPx: 0, upPx},
      viewport,
    );
    return uncoveredCenter;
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
