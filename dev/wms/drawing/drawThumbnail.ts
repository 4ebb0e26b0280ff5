import {createCanvas} from '@napi-rs/canvas';
import {getBoundsCenter} from '@okolica/core/geo/bounds';
import type {Position} from 'geojson';

import type {FeatureStore, MapFeature} from '../FeatureStore';
import type {Theme} from '../themes/Theme';
import {PLOTS} from '../themes/property';
import {Viewport} from './Viewport';
import {drawSymbols} from './drawSymbols';
import {selectShapes} from './shapes';

const SIZE_PX = 96;
const PIXEL_RATIO = 2;
const GROUND_COLOR = '#F5F3EC';

/** Faint plot boundaries at every scale, in place of a base map. */
const BACKDROP: Theme = {
  ...PLOTS,
  entry: {...PLOTS.entry, minZoom: undefined},
  symbols: PLOTS.symbols.map(symbol => ({
    ...symbol,
    stroke: {color: '#DDD9CC', widthPx: 0.4},
  })),
};

function getMedian(values: number[]): number {
  return values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

function getMedianCenter(features: MapFeature[]): Position {
  const centers = features.map(feature => getBoundsCenter(feature.bounds));
  return [
    getMedian(centers.map(center => center.lon)),
    getMedian(centers.map(center => center.lat)),
  ];
}

export async function drawThumbnail(
  theme: Theme,
  featureStore: FeatureStore,
): Promise<Buffer> {
  const features = await featureStore.getFeatures(theme.entry.id);
  const plots = await featureStore.getFeatures(BACKDROP.entry.id);
  const viewport = Viewport.fromCenter(
    getMedianCenter(features),
    theme.thumbnailZoom,
    SIZE_PX,
  );

  const canvas = createCanvas(SIZE_PX * PIXEL_RATIO, SIZE_PX * PIXEL_RATIO);
  const context = canvas.getContext('2d');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.fillStyle = GROUND_COLOR;
  context.fillRect(0, 0, SIZE_PX, SIZE_PX);
  drawSymbols(context, selectShapes(BACKDROP, plots, viewport));
  drawSymbols(context, selectShapes(theme, features, viewport));
  return canvas.encode('png');
}
