import type {Bounds} from '@okolica/core/geo/bounds';
import {getMetersPerPixel} from '@okolica/core/geo/mapScale';
import {WMS_PIXEL_SIZE_M} from '@okolica/core/wms/scaleDenominator';
import type {Position} from 'geojson';
import proj4 from 'proj4';

const webMercator = proj4('EPSG:3857');

type Bbox = [minX: number, minY: number, maxX: number, maxY: number];

/** An image of `widthPx` × `heightPx` that shows an EPSG:3857 `bbox`. */
export class Viewport {
  constructor(
    private readonly bbox: Bbox,
    readonly widthPx: number,
    readonly heightPx: number,
  ) {}

  static fromCenter(center: Position, zoom: number, sizePx: number): Viewport {
    const [x = 0, y = 0] = webMercator.forward(center);
    const radius = (getMetersPerPixel(zoom, 0) * sizePx) / 2;
    const bbox: Bbox = [x - radius, y - radius, x + radius, y + radius];
    return new Viewport(bbox, sizePx, sizePx);
  }

  getScaleDenominator(): number {
    return this.getResolution() / WMS_PIXEL_SIZE_M;
  }

  getPaddedBounds(paddingPx: number): Bounds {
    const [minX, minY, maxX, maxY] = this.bbox;
    const padding = paddingPx * this.getResolution();
    const min = webMercator.inverse({x: minX - padding, y: minY - padding});
    const max = webMercator.inverse({x: maxX + padding, y: maxY + padding});
    return [min.x, min.y, max.x, max.y];
  }

  toPixel(position: Position): [x: number, y: number] {
    const [minX, minY, maxX, maxY] = this.bbox;
    const [x = 0, y = 0] = webMercator.forward(position);
    return [
      ((x - minX) / (maxX - minX)) * this.widthPx,
      ((maxY - y) / (maxY - minY)) * this.heightPx,
    ];
  }

  private getResolution(): number {
    return (this.bbox[2] - this.bbox[0]) / this.widthPx;
  }
}
