import type {AppDriver} from './AppDriver';

/** On plot 1234/5, in a zone of single-family houses. */
export const MAKOWA_19 = {lat: 52.09064, lon: 20.993601};

export async function identifyPoint(
  app: AppDriver,
  point = MAKOWA_19,
): Promise<void> {
  await app.map.jumpTo(point, 17);
  await app.map.waitUntilIdle();
  await app.map.tapPoint(point);
}
