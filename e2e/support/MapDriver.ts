import {type LatLon, toPosition} from '@okolica/core/geo/geometry';
import {type JSHandle, type Locator, type Page, expect} from '@playwright/test';
import type {Map} from 'maplibre-gl';
import sharp from 'sharp';

import type {MapContainer} from '../../dev/preview/map/BrowserMapView';
import {type ScreenPoint, startTouch, waitForFrames} from './touch';

export type Rgb = [red: number, green: number, blue: number];

export function getColorDistance(first: Rgb, second: Rgb): number {
  return Math.hypot(
    first[0] - second[0],
    first[1] - second[1],
    first[2] - second[2],
  );
}

/** Drives the topmost visible map. */
export class MapDriver {
  readonly container: Locator;
  readonly pin: Locator;

  constructor(private readonly page: Page) {
    this.container = page.locator('.maplibregl-map:visible').last();
    this.pin = this.container.locator('.maplibregl-marker');
  }

  async getInstance(): Promise<JSHandle<Map>> {
    await expect
      .poll(
        () =>
          this.container.evaluate(
            (container: MapContainer) => container.map !== undefined,
          ),
        {timeout: 60_000},
      )
      .toBe(true);
    return this.container.evaluateHandle(
      (container: MapContainer) => container.map as Map,
    );
  }

  /** Waits until the camera rests and every requested tile is drawn or has failed. */
  async waitUntilIdle(): Promise<void> {
    const instance = await this.getInstance();
    await waitForFrames(this.page);
    await this.page.waitForFunction(
      map => map.loaded() && map.areTilesLoaded() && !map.isMoving(),
      instance,
    );
    await waitForFrames(this.page);
  }

  /** Moves the camera as a gesture would. `screenY` puts `center` above a sheet. */
  async jumpTo(center: LatLon, zoom: number, screenY?: number): Promise<void> {
    const instance = await this.getInstance();
    await instance.evaluate(
      (map, view) => {
        const offsetY =
          view.screenY === undefined
            ? 0
            : view.screenY - map.getContainer().clientHeight / 2;
        map.easeTo(
          {
            center: view.center,
            zoom: view.zoom,
            offset: [0, offsetY],
            duration: 0,
          },
          {originalEvent: new Event('touchmove')},
        );
      },
      {center: toPosition(center), zoom, screenY},
    );
    await waitForFrames(this.page);
  }

  async getZoom(): Promise<number> {
    return (await this.getInstance()).evaluate(map => map.getZoom());
  }

  async projectPoint(point: LatLon): Promise<ScreenPoint> {
    return (await this.getInstance()).evaluate((map, position) => {
      const {left, top} = map.getContainer().getBoundingClientRect();
      const {x, y} = map.project(position);
      return {x: left + x, y: top + y};
    }, toPosition(point));
  }

  async tapPoint(point: LatLon): Promise<void> {
    const {x, y} = await this.projectPoint(point);
    await this.page.touchscreen.tap(x, y);
  }

  /** Holds a finger on `point` until the pin appears. */
  async longPressPoint(point: LatLon): Promise<void> {
    const touch = await startTouch(this.page, await this.projectPoint(point));
    await this.pin.waitFor();
    await touch.release();
  }

  /** The colour that the screen shows at `point`. */
  async readPixel(point: LatLon): Promise<Rgb> {
    const {x, y} = await this.projectPoint(point);
    const pixel = await sharp(await this.page.screenshot({scale: 'css'}))
      .extract({left: Math.floor(x), top: Math.floor(y), width: 1, height: 1})
      .raw()
      .toBuffer();
    return [pixel.readUInt8(0), pixel.readUInt8(1), pixel.readUInt8(2)];
  }
}
