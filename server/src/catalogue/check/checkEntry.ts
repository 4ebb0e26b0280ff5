import {doBoundsIntersect, getBoundsCenter} from '@okolica/core/geo/bounds';
import type {LatLon} from '@okolica/core/geo/geometry';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';

import type {Capabilities} from '../parseCapabilities';
import {type CheckResult, type Outcome, runCheck} from './CheckResult';
import {checkCapabilities, findServiceLayers} from './checkCapabilities';
import {checkFeatureInfo} from './checkFeatureInfo';
import {fetchImage} from './fetchImage';
import {type SampleTile, fetchSampleTile} from './fetchSampleTile';

const CENTER_OF_POLAND: LatLon = {lat: 52.07, lon: 19.48};

/** Many services declare the whole world as their extent, whose centre is at sea. */
function getDefaultPoint(entry: WmsLayer, capabilities?: Capabilities): LatLon {
  const bounds = findServiceLayers(entry, capabilities)[0]?.bounds;
  const {lat, lon} = CENTER_OF_POLAND;
  return !bounds || doBoundsIntersect(bounds, [lon, lat, lon, lat])
    ? CENTER_OF_POLAND
    : getBoundsCenter(bounds);
}

function assessTile(
  {zoom, drawnPoint}: SampleTile,
  {lat, lon}: LatLon,
): Outcome {
  const location = `${lat.toFixed(4)}, ${lon.toFixed(4)}, zoom ${zoom}`;
  return drawnPoint
    ? {status: 'ok', detail: `Drawn at ${location}`}
    : {
        status: 'warning',
        detail: `Blank at ${location}; check minZoom, maxZoom and the service's coverage`,
      };
}

async function checkLegends({
  legendUrl,
  additionalLegendUrls = [],
}: WmsLayer): Promise<Outcome> {
  const urls = [legendUrl, ...additionalLegendUrls].filter(url => url !== null);
  for (const url of urls) {
    try {
      await fetchImage(url);
    } catch (error) {
      return {status: 'failed', detail: `${(error as Error).message} (${url})`};
    }
  }
  return urls.length > 0
    ? {status: 'ok'}
    : {status: 'skipped', detail: 'No legendUrl'};
}

/** Sends the three kinds of request that the app sends. */
function checkRequests(
  entry: WmsLayer,
  municipalityPoint?: LatLon,
  capabilities?: Capabilities,
): Promise<CheckResult[]> {
  const point = municipalityPoint ?? getDefaultPoint(entry, capabilities);
  const tileRequest = fetchSampleTile(entry, point);
  return Promise.all([
    runCheck('tile', async () => assessTile(await tileRequest, point)),
    runCheck('legend', () => checkLegends(entry)),
    runCheck('feature info', async () => {
      const tile = await tileRequest.catch(() => undefined);
      return checkFeatureInfo(entry, tile, capabilities);
    }),
  ]);
}

/** Samples the tile at `municipalityPoint`, or without it somewhere in the layer's extent. */
export async function checkEntry(
  entry: WmsLayer,
  capabilities: Capabilities | Error,
  municipalityPoint?: LatLon,
): Promise<CheckResult[]> {
  if (capabilities instanceof Error) {
    // The app never reads capabilities, so the layer may still work.
    return [
      {check: 'capabilities', status: 'failed', detail: capabilities.message},
      ...(await checkRequests(entry, municipalityPoint)),
    ];
  }
  return [
    ...(await checkCapabilities(entry, capabilities)),
    ...(await checkRequests(entry, municipalityPoint, capabilities)),
  ];
}
