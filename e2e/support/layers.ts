import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import type {Locator} from '@playwright/test';
import sharp from 'sharp';

import type {AppDriver} from './AppDriver';
import {dragByTouch, getScreenPoint, startTouch} from './touch';

const SLIDER_THUMB_SIZE = 20;
const LEGEND_ROW_HEIGHT = 20;

/** Launches the app with these layers enabled, topmost first. */
export async function launchWithLayers(
  app: AppDriver,
  opacityByLayerId: Record<string, number>,
): Promise<void> {
  await app.seedUserStorage({
    layerChoices: Object.entries(opacityByLayerId).map(
      ([layerId, opacity]) => ({layerId, opacity, isEnabled: true}),
    ),
  });
  await app.launch();
}

export async function openLayersSheet(app: AppDriver): Promise<void> {
  await app.tapButton(app.t('map.toolbar.layers'));
}

export function getLayerRow(app: AppDriver, layerId: string): Locator {
  return app.page.getByTestId(`layer-row-${layerId}`);
}

export async function openLegend(
  app: AppDriver,
  layerId: string,
): Promise<void> {
  await getLayerRow(app, layerId)
    .getByRole('button', {name: app.t('layers.legend.button')})
    .tap();
}

export function getLegendImages(app: AppDriver): Locator {
  return app.page
    .getByRole('img')
    .and(app.page.getByLabel(app.t('layers.legend.button')));
}

/** Drags a layer's slider to `opacity` and keeps the finger on it. */
export async function startOpacityDrag(
  app: AppDriver,
  layerId: string,
  opacity: number,
) {
  const slider = getLayerRow(app, layerId).getByRole('slider');
  const target = await getScreenPoint(slider, opacity);
  const touch = await startTouch(app.page, await getScreenPoint(slider, 0.95));
  await touch.moveTo({
    ...target,
    x: target.x + SLIDER_THUMB_SIZE * (0.5 - opacity),
  });
  return touch;
}

export async function dragLayerRow(
  app: AppDriver,
  layerId: string,
  targetLayerId: string,
): Promise<void> {
  const getHandlePoint = (id: string) =>
    getScreenPoint(getLayerRow(app, id).getByRole('button').first());
  await dragByTouch(
    app.page,
    await getHandlePoint(layerId),
    await getHandlePoint(targetLayerId),
  );
}

/** Replaces the server's catalogue for this page only. */
export async function stubCatalogue(
  app: AppDriver,
  layers: WmsLayer[],
): Promise<void> {
  await app.page.route('**/catalogue', route =>
    route.fulfill({
      json: layers,
      headers: {'Access-Control-Allow-Origin': '*'},
    }),
  );
}

/** Answers every legend request with rows of 12 px text, as the national services draw them. */
export async function stubLegendImage(
  app: AppDriver,
  width: number,
  height: number,
): Promise<void> {
  const rows = Array.from(
    {length: height / LEGEND_ROW_HEIGHT},
    (_, index) => `
      <g transform="translate(4 ${index * LEGEND_ROW_HEIGHT})">
        <rect y="3" width="20" height="14" fill="hsl(${(index * 47) % 360}, 60%, 60%)"/>
        <text x="28" y="14" font-family="sans-serif" font-size="12">Strefa ${index + 1}: obszar zagrożenia powodzią</text>
      </g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${rows.join('')}</svg>`;
  const body = await sharp(Buffer.from(svg)).png().toBuffer();
  await app.page.route(/GetLegendGraphic/, route =>
    route.fulfill({body, contentType: 'image/png'}),
  );
}
