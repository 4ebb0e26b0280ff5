import type {Language} from '@okolica/core/language';
import {getScaleDenominator} from '@okolica/core/wms/scaleDenominator';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';

import type {InfoFormat} from '../documents/formatFeatureInfo';

export interface Stroke {
  color: string;
  widthPx: number;
  dashPx?: number[];
}

export interface MapSymbol {
  /** The text in the legend. */
  label: string;
  /** The `class` property of the features to draw: `label` by default, null for every feature. */
  featureClass?: string | null;
  /** The WMS layer that draws the symbol: the id of the catalogue entry by default. */
  layerName?: string;
  kind: 'area' | 'line' | 'point';
  fill?: string;
  stroke?: Stroke;
  /** A wider stroke under the fills and strokes of all features. */
  casing?: Stroke;
}

type Texts = Record<'title' | 'group' | 'description' | 'attribution', string>;

/** The content and the cartographic style of one catalogue entry. */
export interface Theme {
  entry: Texts & Pick<WmsLayer, 'id' | 'minZoom' | 'defaultOpacity'>;
  englishTexts: Texts;
  infoFormat: InfoFormat;
  attributeLabels: Record<string, Record<Language, string>>;
  /** In drawing order, bottom first. */
  symbols: MapSymbol[];
  /** Writes a property in the middle of each area that has room for it. */
  areaLabel?: {property: string; color: string; minZoom: number};
  thumbnailZoom: number;
}

export function getLayerNames({entry, symbols}: Theme): string[] {
  return [...new Set(symbols.map(symbol => symbol.layerName ?? entry.id))];
}

/** Returns `theme` with only the symbols of the WMS layers in `layerNames`. */
export function selectLayers(theme: Theme, layerNames: string[]): Theme {
  const symbols = layerNames.flatMap(layerName => {
    if (!getLayerNames(theme).includes(layerName)) {
      throw new Error(`Layer "${layerName}" is not defined`);
    }
    return theme.symbols.filter(
      symbol => (symbol.layerName ?? theme.entry.id) === layerName,
    );
  });
  return {...theme, symbols};
}

/** Lies between two tile zooms, so that rounding in a BBOX cannot blank a tile. */
export function getMaxScaleDenominator({entry: {minZoom}}: Theme): number {
  return minZoom === undefined
    ? Infinity
    : Math.round(getScaleDenominator(minZoom - 0.5));
}
