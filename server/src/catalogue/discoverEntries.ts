import {getZoomAtScale} from '@okolica/core/wms/scaleDenominator';
import {
  MAX_ENTRY_ZOOM,
  type WmsLayer,
  serviceUrlSchema,
} from '@okolica/core/wms/wmsLayer';

import {OperatorError} from '../OperatorError';
import {assertWebMercator} from './assertWebMercator';
import {fetchCapabilities} from './fetchCapabilities';
import type {Capabilities, ServiceLayer} from './parseCapabilities';

interface Discovery {
  entries: WmsLayer[];
  /** The names of the layers that the app cannot show, by cause. */
  skippedLayers: Map<string, string[]>;
}

/** Accepts a pasted GetCapabilities URL too, and keeps vendor parameters such as `map`. */
function parseServiceUrl(input: string): {url: string; version?: string} {
  const {data, error} = serviceUrlSchema.safeParse(input);
  if (error) {
    throw new OperatorError(`${input}: ${error.issues[0]?.message}`);
  }
  const url = new URL(data);
  const parameters = [...url.searchParams];
  url.search = new URLSearchParams(
    parameters.filter(([name]) => !/^(service|request|version)$/i.test(name)),
  ).toString();
  return {
    url: url.href,
    version: parameters.find(([name]) => /^version$/i.test(name))?.[1],
  };
}

function chooseFormat(
  {isOpaque}: ServiceLayer,
  mapFormats: string[],
): WmsLayer['format'] {
  const candidates: WmsLayer['format'][] = isOpaque
    ? ['image/jpeg', 'image/png']
    : ['image/png', 'image/jpeg'];
  const format = candidates.find(
    candidate => mapFormats.length === 0 || mapFormats.includes(candidate),
  );
  if (!format) {
    throw new Error(
      `Neither PNG nor JPEG is in the format list [${mapFormats.join(', ')}]`,
    );
  }
  return format;
}

/** The tile zooms whose scale lies within the layer's limits. */
function getZoomRange({
  minScaleDenominator = 0,
  maxScaleDenominator = Infinity,
}: ServiceLayer) {
  const minZoom = Math.max(Math.ceil(getZoomAtScale(maxScaleDenominator)), 0);
  const maxZoom = Math.min(
    Math.floor(getZoomAtScale(minScaleDenominator)),
    MAX_ENTRY_ZOOM,
  );
  if (minZoom > maxZoom) {
    throw new Error('No zoom level lies within the scale limits');
  }
  return {
    ...(minZoom > 0 && {minZoom}),
    ...(maxZoom < MAX_ENTRY_ZOOM && {maxZoom}),
  };
}

/** A service behind a TLS proxy often advertises its legends with http://. */
function chooseLegendUrl({legendUrl = ''}: ServiceLayer): string | null {
  const candidates = [legendUrl, legendUrl.replace(/^http:/, 'https:')];
  return (
    candidates.find(url => serviceUrlSchema.safeParse(url).success) ?? null
  );
}

function buildEntry(
  layer: ServiceLayer,
  url: string,
  capabilities: Capabilities,
): WmsLayer {
  assertWebMercator(layer);
  return {
    id: layer.name,
    title: layer.title ?? layer.name,
    group: layer.parentTitle,
    description: layer.abstract,
    attribution: layer.attribution,
    url,
    wmsVersion: capabilities.version,
    layers: layer.name,
    format: chooseFormat(layer, capabilities.mapFormats),
    legendUrl: chooseLegendUrl(layer),
    ...getZoomRange(layer),
  };
}

/** Builds a catalogue entry for each named layer of the service at `inputUrl`. */
export async function discoverEntries(inputUrl: string): Promise<Discovery> {
  const {url, version} = parseServiceUrl(inputUrl);
  const capabilities = await fetchCapabilities(url, version);

  const entries: WmsLayer[] = [];
  const skippedLayers = new Map<string, string[]>();
  for (const layer of capabilities.layers.values()) {
    try {
      entries.push(buildEntry(layer, url, capabilities));
    } catch (error) {
      const cause = (error as Error).message;
      skippedLayers.set(cause, [
        ...(skippedLayers.get(cause) ?? []),
        layer.name,
      ]);
    }
  }
  return {entries, skippedLayers};
}
