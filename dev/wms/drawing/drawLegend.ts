import {Path2D, createCanvas} from '@napi-rs/canvas';

import type {MapSymbol} from '../themes/Theme';
import {drawSymbols} from './drawSymbols';
import {LEGEND_FONT} from './fonts';
import {createPointPath} from './shapes';

export const LEGEND_PIXEL_RATIO = 2;
const WIDTH_PX = 300;
const ROW_HEIGHT_PX = 32;
const SWATCH = {left: 6, width: 28, height: 18, radius: 4};
const TEXT_LEFT_PX = 46;

function getRowCenter(rowIndex: number): number {
  return (rowIndex + 0.5) * ROW_HEIGHT_PX;
}

function createSwatchPath(kind: MapSymbol['kind'], y: number): Path2D {
  const {left, width, height, radius} = SWATCH;
  switch (kind) {
    case 'point':
      return createPointPath(left + width / 2, y);
    case 'line':
      return new Path2D(`M${left},${y}h${width}`);
    case 'area': {
      const path = new Path2D();
      path.roundRect(left, y - height / 2, width, height, radius);
      return path;
    }
  }
}

export function drawLegend(symbols: MapSymbol[]): Promise<Buffer> {
  const canvas = createCanvas(
    WIDTH_PX * LEGEND_PIXEL_RATIO,
    symbols.length * ROW_HEIGHT_PX * LEGEND_PIXEL_RATIO,
  );
  const context = canvas.getContext('2d');
  context.scale(LEGEND_PIXEL_RATIO, LEGEND_PIXEL_RATIO);
  drawSymbols(
    context,
    symbols.map((symbol, index) => ({
      symbol,
      path: createSwatchPath(symbol.kind, getRowCenter(index)),
    })),
  );

  context.font = LEGEND_FONT;
  context.textBaseline = 'middle';
  context.fillStyle = '#16181D';
  for (const [index, {label}] of symbols.entries()) {
    context.fillText(label, TEXT_LEFT_PX, getRowCenter(index));
  }
  return canvas.encode('png');
}
