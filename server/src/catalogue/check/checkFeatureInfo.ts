import type {LatLon} from '@okolica/core/geo/geometry';
import type {FeatureAttributes} from '@okolica/core/wms/featureInfo/FeatureAttributes';
import {buildFeatureInfoUrl} from '@okolica/core/wms/featureInfo/buildFeatureInfoUrl';
import {findAttributeValue} from '@okolica/core/wms/featureInfo/labelFeatures';
import {parseFeatureInfo} from '@okolica/core/wms/featureInfo/parseFeatureInfo';
import {
  type QueryableLayer,
  type WmsLayer,
  isQueryableLayer,
} from '@okolica/core/wms/wmsLayer';

import type {Capabilities} from '../parseCapabilities';
import {requestText} from '../requestService';
import type {Outcome} from './CheckResult';
import {findServiceLayers} from './checkCapabilities';
import type {SampleTile} from './fetchSampleTile';

const PREFERRED_INFO_FORMATS = [
  'application/json',
  'application/geo+json',
  'application/vnd.ogc.gml',
  'text/xml',
  'text/html',
];

/** The attributes of all features at `point`. */
async function fetchAttributes(
  layer: QueryableLayer,
  point: LatLon,
  zoom: number,
): Promise<FeatureAttributes> {
  const body = await requestText(buildFeatureInfoUrl(layer, point, zoom));
  return parseFeatureInfo(body, layer.featureInfo.format).flat();
}

function formatNames(attributes: {name: string}[]): string {
  return [...new Set(attributes.map(({name}) => name))].join(', ');
}

function compareAttributes(
  {featureInfo}: QueryableLayer,
  received: FeatureAttributes,
): Outcome {
  if (received.length === 0) {
    return {
      status: 'warning',
      detail: 'No feature at a drawn pixel of the tile',
    };
  }
  const missing = featureInfo.attributes.filter(
    ({name}) => findAttributeValue(received, name) === undefined,
  );
  if (missing.length === 0) {
    return {status: 'ok'};
  }
  return {
    // Other features of the layer may have the attributes that this one lacks.
    status:
      missing.length < featureInfo.attributes.length ? 'warning' : 'failed',
    detail: `The sampled feature has no ${formatNames(missing)}; it has [${formatNames(received)}]`,
  };
}

/** For a queryable layer without `featureInfo`, lists the attributes that the operator can choose from. */
export async function checkFeatureInfo(
  entry: WmsLayer,
  tile?: SampleTile,
  capabilities?: Capabilities,
): Promise<Outcome> {
  if (!tile?.drawnPoint) {
    return {status: 'skipped', detail: 'No drawn pixel to query'};
  }
  const {drawnPoint, zoom} = tile;
  if (isQueryableLayer(entry)) {
    return compareAttributes(
      entry,
      await fetchAttributes(entry, drawnPoint, zoom),
    );
  }

  const format = PREFERRED_INFO_FORMATS.find(candidate =>
    capabilities?.infoFormats.includes(candidate),
  );
  if (
    !format ||
    !findServiceLayers(entry, capabilities).some(layer => layer.isQueryable)
  ) {
    return {status: 'skipped', detail: 'No featureInfo'};
  }
  const layer = {...entry, featureInfo: {format, attributes: []}};
  const response = await fetchAttributes(layer, drawnPoint, zoom).then(
    attributes => `the attributes [${formatNames(attributes)}]`,
    (error: Error) => `an error: ${error.message}`,
  );
  return {
    status: 'skipped',
    detail: `No featureInfo; ${format} returns ${response}`,
  };
}
