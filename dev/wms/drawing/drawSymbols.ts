import type {Path2D, SKRSContext2D} from '@napi-rs/canvas';

import type {MapSymbol, Stroke} from '../themes/Theme';

function drawStroke(
  context: SKRSContext2D,
  path: Path2D,
  stroke: Stroke,
): void {
  context.strokeStyle = stroke.color;
  context.lineWidth = stroke.widthPx;
  context.setLineDash(stroke.dashPx ?? []);
  context.stroke(path);
}

export function drawSymbols(
  context: SKRSContext2D,
  shapes: {symbol: MapSymbol; path: Path2D}[],
): void {
  context.lineCap = 'round';
  context.lineJoin = 'round';
  // All casings come first, so that lines merge at junctions.
  for (const {symbol, path} of shapes) {
    if (symbol.casing) {
      drawStroke(context, path, symbol.casing);
    }
  }
  for (const {symbol, path} of shapes) {
    if (symbol.fill) {
      context.fillStyle = symbol.fill;
      context.fill(path, 'evenodd');
    }
    if (symbol.stroke) {
      drawStroke(context, path, symbol.stroke);
    }
  }
}
