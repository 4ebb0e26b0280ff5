import type {WmsLayer} from '@okolica/core/wms/wmsLayer';

import {LEGEND_PIXEL_RATIO} from './drawing/drawLegend';
import {type Theme, getLayerNames} from './themes/Theme';

export function buildLegendUrl(origin: string, layerName: string): string {
  return `${origin}/wms?SERVICE=WMS&VERSION=1.3.0&REQUEST=GetLegendGraphic&FORMAT=image%2Fpng&LAYER=${layerName}`;
}

export function buildCatalogueEntry(theme: Theme, origin: string): WmsLayer {
  const layerNames = getLayerNames(theme);
  const [legendUrl = null, ...additionalLegendUrls] = layerNames.map(name =>
    buildLegendUrl(origin, name),
  );
  const attributes = Object.entries(theme.attributeLabels);

  return {
    ...theme.entry,
    url: `${origin}/wms`,
    layers: layerNames.join(','),
    format: 'image/png',
    legendUrl,
    ...(additionalLegendUrls.length > 0 && {additionalLegendUrls}),
    legendPixelRatio: LEGEND_PIXEL_RATIO,
    thumbnailUrl: `${origin}/thumbnail.png`,
    featureInfo: {
      format: theme.infoFormat,
      attributes: attributes.map(([name, {pl}]) => ({name, label: pl})),
    },
    translations: {
      en: {
        ...theme.englishTexts,
        attributeLabels: Object.fromEntries(
          attributes.map(([name, {en}]) => [name, en]),
        ),
      },
    },
  };
}
