import type {LatLon} from '@okolica/core/geo/geometry';

import type {AppDriver} from './AppDriver';
import {type Rgb, getColorDistance} from './MapDriver';
import {expect} from './fixtures';

/** The colour that one layer of the stand-in draws at one point. */
interface LayerPixel {
  point: LatLon;
  color: Rgb;
}

const RIVERSIDE_PARK = {lat: 52.096, lon: 20.998};

export const FLOOD_HAZARD_IN_PARK: LayerPixel = {
  point: RIVERSIDE_PARK,
  color: [0x62, 0xa8, 0xe5],
};
export const ZONING_IN_PARK: LayerPixel = {
  point: RIVERSIDE_PARK,
  color: [0x7c, 0xc4, 0x7a],
};
export const ZONING_OUTSIDE_FLOOD_ZONE: LayerPixel = {
  point: {lat: 52.0976, lon: 20.9996},
  color: [0xc0, 0x8a, 0x52],
};

const MAX_COLOR_DISTANCE = 6;

/** Puts the park and its surroundings above the half-height Layers sheet. */
export async function showPark(app: AppDriver): Promise<void> {
  await app.map.jumpTo(RIVERSIDE_PARK, 15, 240);
}

export function blendPixel(
  {point, color}: LayerPixel,
  opacity: number,
  background: Rgb,
): LayerPixel {
  const blendChannel = (index: 0 | 1 | 2) =>
    color[index] * opacity + background[index] * (1 - opacity);
  return {point, color: [blendChannel(0), blendChannel(1), blendChannel(2)]};
}

export async function expectPixel(
  app: AppDriver,
  {point, color}: LayerPixel,
): Promise<void> {
  await expect
    .poll(async () => getColorDistance(await app.map.readPixel(point), color))
    .toBeLessThan(MAX_COLOR_DISTANCE);
}
