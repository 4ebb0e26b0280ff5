import {Path2D, createCanvas} from '@napi-rs/canvas';
import {doBoundsIntersect} from '@okolica/core/geo/bounds';
import type {Position} from 'geojson';

import type {MapFeature} from '../FeatureStore';
import {
  type MapSymbol,
  type Theme,
  getMaxScaleDenominator,
} from '../themes/Theme';
import type {Viewport} from './Viewport';

const POINT_RADIUS_PX = 5;
/** A symbol or a label can reach this far beyond its feature. */
const SYMBOL_OVERFLOW_PX = 16;
const HIT_TOLERANCE_PX = 8;

/** A feature in image coordinates. */
export interface Shape {
  feature: MapFeature;
  symbol: MapSymbol;
  path: Path2D;
}

export function createPointPath(x: number, y: number): Path2D {
  const path = new Path2D();
  path.arc(x, y, POINT_RADIUS_PX, 0, 2 * Math.PI);
  return path;
}

function createLinePath(lines: Position[][], viewport: Viewport): Path2D {
  const commands = lines.map(
    line => `M${line.map(position => viewport.toPixel(position)).join('L')}`,
  );
  return new Path2D(commands.join(''));
}

function createPath({geometry}: MapFeature, viewport: Viewport): Path2D {
  switch (geometry.type) {
    case 'Point':
      return createPointPath(...viewport.toPixel(geometry.coordinates));
    case 'LineString':
      return createLinePath([geometry.coordinates], viewport);
    case 'MultiLineString':
    case 'Polygon':
      return createLinePath(geometry.coordinates, viewport);
    case 'MultiPolygon':
      return createLinePath(geometry.coordinates.flat(), viewport);
    case 'MultiPoint':
      throw new Error('Geometry type MultiPoint is not supported');
  }
}

function isDrawnWith(feature: MapFeature, symbol: MapSymbol): boolean {
  const {featureClass = symbol.label} = symbol;
  return featureClass === null || featureClass === feature.properties.class;
}

/** The shapes that `theme` shows in `viewport`, bottom first; none outside its scale range. */
export function selectShapes(
  theme: Theme,
  features: MapFeature[],
  viewport: Viewport,
): Shape[] {
  if (viewport.getScaleDenominator() > getMaxScaleDenominator(theme)) {
    return [];
  }
  const bounds = viewport.getPaddedBounds(SYMBOL_OVERFLOW_PX);
  const visibleFeatures = features.filter(feature =>
    doBoundsIntersect(feature.bounds, bounds),
  );
  return theme.symbols.flatMap(symbol =>
    visibleFeatures
      .filter(feature => isDrawnWith(feature, symbol))
      .map(feature => ({feature, symbol, path: createPath(feature, viewport)})),
  );
}

/** The features at the pixel (`x`, `y`), topmost first. */
export function findFeaturesAt(
  shapes: Shape[],
  x: number,
  y: number,
): MapFeature[] {
  const context = createCanvas(1, 1).getContext('2d');
  context.lineWidth = 2 * HIT_TOLERANCE_PX;
  return shapes
    .filter(
      ({symbol: {kind}, path}) =>
        (kind !== 'line' && context.isPointInPath(path, x, y, 'evenodd')) ||
        (kind !== 'area' && context.isPointInStroke(path, x, y)),
    )
    .map(shape => shape.feature)
    .reverse();
}
