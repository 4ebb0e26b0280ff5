import type {WmsLayer} from '@okolica/core/wms/wmsLayer';

import type {TileError} from '@/platform/MapView';

import {type RasterSource, buildRasterSource} from './rasterSource';
import {
  type LayerMonitor,
  type MonitorDependencies,
  startLayerMonitor,
} from './startLayerMonitor';

interface PooledMonitor extends LayerMonitor {
  /** Its `id` changes with each remount. */
  getSource: () => RasterSource;
}

/** One running monitor per catalogue entry. An entry that the operator has changed is a new key. */
export function createMonitorPool(
  dependencies: MonitorDependencies,
  onHealthChange: () => void,
) {
  const monitors = new Map<WmsLayer, PooledMonitor>();
  let sourceCount = 0;

  function startMonitor(layer: WmsLayer): PooledMonitor {
    const monitor = startLayerMonitor(layer, dependencies);
    monitor.health.subscribe(onHealthChange);
    // `layer.id` may contain characters that a source id must not.
    const source = buildRasterSource(layer, `wms-${sourceCount++}`);
    return {
      ...monitor,
      getSource: () => ({
        ...source,
        id: `${source.id}-${monitor.health.get().generation}`,
      }),
    };
  }

  function getOrStartMonitor(layer: WmsLayer): PooledMonitor {
    const monitor = monitors.get(layer) ?? startMonitor(layer);
    monitors.set(layer, monitor);
    return monitor;
  }

  function stopAllExcept(layers: WmsLayer[]): void {
    for (const [layer, monitor] of monitors) {
      if (!layers.includes(layer)) {
        monitor.stop();
        monitors.delete(layer);
      }
    }
  }

  function retryLayer(layerId: string): void {
    for (const [layer, monitor] of monitors) {
      if (layer.id === layerId) {
        monitor.retry();
      }
    }
  }

  /** Ignores a late error of a source that has been replaced or unmounted. */
  function reportTileError({overlayId, ...tile}: TileError): void {
    for (const monitor of monitors.values()) {
      if (
        monitor.health.get().isMounted &&
        monitor.getSource().id === overlayId
      ) {
        monitor.reportTileError(tile);
      }
    }
  }

  return {getOrStartMonitor, stopAllExcept, retryLayer, reportTileError};
}
