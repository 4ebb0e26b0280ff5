import {getBounds} from '@okolica/core/geo/bounds';
import {escapeUTF8} from 'entities';

import type {MapFeature} from '../FeatureStore';
import {buildLegendUrl} from '../buildCatalogueEntry';
import {
  type Theme,
  getLayerNames,
  getMaxScaleDenominator,
} from '../themes/Theme';
import {INFO_FORMATS} from './formatFeatureInfo';

function formatOperation(
  name: string,
  formats: readonly string[],
  origin: string,
): string {
  return `<${name}>
        ${formats.map(format => `<Format>${format}</Format>`).join('')}
        <DCPType><HTTP><Get><OnlineResource xlink:href="${origin}/wms?"/></Get></HTTP></DCPType>
      </${name}>`;
}

function formatLayer(theme: Theme, layerName: string, origin: string): string {
  const title =
    theme.symbols.find(symbol => symbol.layerName === layerName)?.label ??
    theme.entry.title;
  const maxScale = getMaxScaleDenominator(theme);
  return `<Layer queryable="1">
        <Name>${layerName}</Name>
        <Title>${escapeUTF8(title)}</Title>
        <Abstract>${escapeUTF8(theme.entry.description)}</Abstract>
        <Style>
          <Name>default</Name>
          <Title>default</Title>
          <LegendURL>
            <Format>image/png</Format>
            <OnlineResource xlink:href="${escapeUTF8(buildLegendUrl(origin, layerName))}"/>
          </LegendURL>
        </Style>
        ${maxScale === Infinity ? '' : `<MaxScaleDenominator>${maxScale}</MaxScaleDenominator>`}
      </Layer>`;
}

export function formatCapabilities(
  theme: Theme,
  features: MapFeature[],
  origin: string,
): string {
  const title = escapeUTF8(theme.entry.title);
  const [west, south, east, north] = getBounds({
    type: 'GeometryCollection',
    geometries: features.map(feature => feature.geometry),
  });
  const layers = getLayerNames(theme).map(name =>
    formatLayer(theme, name, origin),
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<WMS_Capabilities version="1.3.0" xmlns="http://www.opengis.net/wms" xmlns:xlink="http://www.w3.org/1999/xlink">
  <Service>
    <Name>WMS</Name>
    <Title>${title}</Title>
    <OnlineResource xlink:href="${origin}/wms"/>
  </Service>
  <Capability>
    <Request>
      ${formatOperation('GetCapabilities', ['text/xml'], origin)}
      ${formatOperation('GetMap', ['image/png', 'image/jpeg'], origin)}
      ${formatOperation('GetFeatureInfo', INFO_FORMATS, origin)}
    </Request>
    <Exception><Format>XML</Format></Exception>
    <Layer>
      <Title>${title}</Title>
      <CRS>EPSG:3857</CRS>
      <EX_GeographicBoundingBox>
        <westBoundLongitude>${west}</westBoundLongitude>
        <eastBoundLongitude>${east}</eastBoundLongitude>
        <southBoundLatitude>${south}</southBoundLatitude>
        <northBoundLatitude>${north}</northBoundLatitude>
      </EX_GeographicBoundingBox>
      <Attribution><Title>${escapeUTF8(theme.entry.attribution)}</Title></Attribution>
      ${layers.join('')}
    </Layer>
  </Capability>
</WMS_Capabilities>`;
}
