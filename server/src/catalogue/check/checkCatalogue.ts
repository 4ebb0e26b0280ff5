import type {LatLon} from '@okolica/core/geo/geometry';
import {DEFAULT_WMS_VERSION, type WmsLayer} from '@okolica/core/wms/wmsLayer';

import {fetchCapabilities} from '../fetchCapabilities';
import type {CheckResult} from './CheckResult';
import {checkEntry} from './checkEntry';

export interface CheckRow extends CheckResult {
  entryId: string;
}

function isSameService(first: WmsLayer, second: WmsLayer): boolean {
  return (
    first.url === second.url &&
    (first.wmsVersion ?? DEFAULT_WMS_VERSION) ===
      (second.wmsVersion ?? DEFAULT_WMS_VERSION)
  );
}

/** Checks services concurrently, but the entries of one service in sequence, because of rate limits. */
export async function checkCatalogue(
  entries: WmsLayer[],
  municipalityPoint?: LatLon,
): Promise<CheckRow[]> {
  async function checkService(service: WmsLayer): Promise<CheckRow[]> {
    const capabilities = await fetchCapabilities(
      service.url,
      service.wmsVersion,
    ).catch((error: Error) => error);
    const rows: CheckRow[] = [];
    for (const entry of entries.filter(other =>
      isSameService(service, other),
    )) {
      const results = await checkEntry(entry, capabilities, municipalityPoint);
      rows.push(...results.map(result => ({entryId: entry.id, ...result})));
    }
    return rows;
  }

  const services = entries.filter(
    entry => entry === entries.find(other => isSameService(entry, other)),
  );
  return (await Promise.all(services.map(checkService))).flat();
}
