import {type SKRSContext2D, createCanvas} from '@napi-rs/canvas';
import {getZoomAtScale} from '@okolica/core/wms/scaleDenominator';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';

import type {MapFeature} from '../FeatureStore';
import type {Theme} from '../themes/Theme';
import type {Viewport} from './Viewport';
import {drawSymbols} from './drawSymbols';
import {MAP_LABEL_FONT} from './fonts';
import {type Shape, selectShapes} from './shapes';

interface ImageOptions {
  format: WmsLayer['format'];
  isTransparent: boolean;
}

/** A label's position depends only on its own feature, so neighbouring tiles agree on it. */
function drawAreaLabels(
  context: SKRSContext2D,
  shapes: Shape[],
  {property, color}: NonNullable<Theme['areaLabel']>,
): void {
  context.font = MAP_LABEL_FONT;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = color;
  context.strokeStyle = '#FFFFFFCC';
  context.lineWidth = 2.5;

  for (const {feature, path} of shapes) {
    const text = String(feature.properties[property] ?? '');
    const [left, top, right, bottom] = path.getBounds();
    const x = (left + right) / 2;
    const y = (top + bottom) / 2;
    const halfWidth = context.measureText(text).width / 2 + 1;
    const hasRoom = [x - halfWidth, x, x + halfWidth].every(sampleX =>
      context.isPointInPath(path, sampleX, y, 'evenodd'),
    );
    if (hasRoom) {
      context.strokeText(text, x, y);
      context.fillText(text, x, y);
    }
  }
}

export function drawMap(
  theme: Theme,
  features: MapFeature[],
  viewport: Viewport,
  {format, isTransparent}: ImageOptions,
): Promise<Buffer> {
  const canvas = createCanvas(viewport.widthPx, viewport.heightPx);
  const context = canvas.getContext('2d');
  if (format === 'image/jpeg' || !isTransparent) {
    context.fillStyle = '#FFFFFF';
    context.fillRect(0, 0, canvas.width, canvas.height);
  }

  const shapes = selectShapes(theme, features, viewport);
  drawSymbols(context, shapes);
  const zoom = Math.round(getZoomAtScale(viewport.getScaleDenominator()));
  if (theme.areaLabel && zoom >= theme.areaLabel.minZoom) {
    drawAreaLabels(context, shapes, theme.areaLabel);
  }
  return format === 'image/png' ? canvas.encode('png') : canvas.encode('jpeg');
}
