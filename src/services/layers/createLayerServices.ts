import {isOpaqueLayer} from '@okolica/core/wms/getMapUrl';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {getScalePosition} from '@okolica/core/wms/zoomRange';

import {OVERLAY_SLOT_COUNT} from '@/map/anchors';
import type {MapViewport} from '@/platform/MapView';
import {
  type Unsubscribe,
  combineUnsubscribes,
  createObservable,
} from '@/utils/observable';

import type {ServiceDependencies} from '../ServiceDependencies';
import {createCatalogueStore} from './createCatalogueStore';
import {createLayerChoices, findLayers, getChoice} from './createLayerChoices';
import {createMonitorPool} from './createMonitorPool';
import {type LayerStatus, getLayerStatus} from './layerStatus';
import type {RasterSource} from './rasterSource';

export interface EnabledLayer {
  layer: WmsLayer;
  opacity: number;
  status: LayerStatus;
  /** `null` while the map must not draw the layer. */
  source: RasterSource | null;
}

function coversLowerLayers({layer, opacity, status}: EnabledLayer): boolean {
  return isOpaqueLayer(layer) && opacity === 1 && status === 'visible';
}

/** Combines the catalogue, the user's choices and each layer's health into `enabledLayers`. */
export function createLayerServices(dependencies: ServiceDependencies) {
  const {isOnline, userStorage} = dependencies.platform;
  const catalogue = createCatalogueStore(dependencies);
  const choices = createLayerChoices(userStorage);
  const viewport = createObservable<MapViewport | null>(null);
  const monitors = createMonitorPool(
    {...dependencies, viewport},
    updateEnabledLayers,
  );
  /** Topmost first. */
  const enabledLayers = createObservable<EnabledLayer[]>([]);

  function buildEnabledLayer(
    layer: WmsLayer,
    isCovered: boolean,
  ): EnabledLayer {
    const monitor = monitors.getOrStartMonitor(layer);
    const health = monitor.health.get();
    const preview = choices.opacityPreview.get();
    const {opacity} =
      preview?.layerId === layer.id ? preview : getChoice(choices.get(), layer);
    const zoom = viewport.get()?.zoom;
    const scalePosition =
      zoom === undefined ? 'inRange' : getScalePosition(layer, zoom);

    return {
      layer,
      opacity,
      status: getLayerStatus({
        scalePosition,
        opacity,
        isOnline: isOnline.get(),
        isCovered,
        health,
      }),
      // Above its zoom range a mounted source would show enlarged tiles; below it, it shows nothing.
      source:
        health.isMounted && scalePosition !== 'aboveMaxZoom'
          ? monitor.getSource()
          : null,
    };
  }

  function updateEnabledLayers(): void {
    const layers = findLayers(
      choices.get().filter(choice => choice.isEnabled),
      catalogue.get().copy?.layers ?? [],
    ).slice(0, OVERLAY_SLOT_COUNT);
    monitors.stopAllExcept(layers);

    const stack: EnabledLayer[] = [];
    for (const layer of layers) {
      stack.push(buildEnabledLayer(layer, stack.some(coversLowerLayers)));
    }
    enabledLayers.set(stack);
  }

  function startLayers(): Unsubscribe {
    updateEnabledLayers();
    return combineUnsubscribes([
      ...[catalogue, choices, choices.opacityPreview, viewport, isOnline].map(
        input => input.subscribe(updateEnabledLayers),
      ),
      catalogue.start(),
      () => monitors.stopAllExcept([]),
    ]);
  }

  return {
    catalogue,
    choices,
    enabledLayers,
    setViewport: viewport.set,
    reportTileError: monitors.reportTileError,
    retryLayer: monitors.retryLayer,
    /** The overlays leave the map with the cached catalogue and are mounted again with the new one. */
    clearCache: catalogue.clearCache,
    start: startLayers,
  };
}
