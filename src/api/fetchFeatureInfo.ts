import type {LatLon} from '@okolica/core/geo/geometry';
import {buildFeatureInfoUrl} from '@okolica/core/wms/featureInfo/buildFeatureInfoUrl';
import {
  type LabeledFeature,
  labelFeatures,
} from '@okolica/core/wms/featureInfo/labelFeatures';
import {parseFeatureInfo} from '@okolica/core/wms/featureInfo/parseFeatureInfo';
import type {QueryableLayer} from '@okolica/core/wms/wmsLayer';
import {getNearestTileZoom} from '@okolica/core/wms/zoomRange';
import type {AxiosInstance} from 'axios';

export interface FeatureQuery {
  layer: QueryableLayer;
  point: LatLon;
  mapZoom: number;
}

export async function fetchFeatureInfo(
  apiClient: AxiosInstance,
  {layer, point, mapZoom}: FeatureQuery,
  signal: AbortSignal,
): Promise<LabeledFeature[]> {
  const {format, attributes} = layer.featureInfo;
  const url = buildFeatureInfoUrl(
    layer,
    point,
    getNearestTileZoom(layer, mapZoom),
  );
  const response = await apiClient.get<string>(url, {
    headers: {Accept: '*/*'},
    responseType: 'text',
    signal,
  });
  return labelFeatures(parseFeatureInfo(response.data, format), attributes);
}
