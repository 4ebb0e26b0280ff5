import {DEFAULT_WMS_VERSION, type WmsLayer} from '@okolica/core/wms/wmsLayer';

import {assertWebMercator} from '../assertWebMercator';
import type {Capabilities, ServiceLayer} from '../parseCapabilities';
import {type CheckResult, runCheck} from './CheckResult';

const MAX_LISTED_VALUE_COUNT = 20;

/** The layers of `entry` that the service lists. */
export function findServiceLayers(
  entry: WmsLayer,
  capabilities?: Capabilities,
): ServiceLayer[] {
  return entry.layers
    .split(',')
    .flatMap(name => capabilities?.layers.get(name) ?? []);
}

function assertOffered(values: string[], offeredValues: string[]): void {
  const missingValues = values.filter(value => !offeredValues.includes(value));
  if (missingValues.length > 0) {
    const list = offeredValues.slice(0, MAX_LISTED_VALUE_COUNT).join(', ');
    const ellipsis = offeredValues.length > MAX_LISTED_VALUE_COUNT ? ', …' : '';
    throw new Error(
      `The service has no ${missingValues.join(', ')}; it lists [${list}${ellipsis}]`,
    );
  }
}

export async function checkCapabilities(
  entry: WmsLayer,
  capabilities: Capabilities,
): Promise<CheckResult[]> {
  const serviceLayers = findServiceLayers(entry, capabilities);
  return [
    await runCheck('version', () =>
      assertOffered(
        [entry.wmsVersion ?? DEFAULT_WMS_VERSION],
        [capabilities.version],
      ),
    ),
    await runCheck('layers', () =>
      assertOffered(entry.layers.split(','), [...capabilities.layers.keys()]),
    ),
    serviceLayers.length === 0
      ? {check: 'EPSG:3857', status: 'skipped'}
      : await runCheck('EPSG:3857', () =>
          serviceLayers.forEach(assertWebMercator),
        ),
    await runCheck('format', () =>
      assertOffered([entry.format], capabilities.mapFormats),
    ),
  ];
}
