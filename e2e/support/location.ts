import type {LatLon} from '@okolica/core/geo/geometry';

import type {AppDriver} from './AppDriver';

/** Call it before the launch. Without it, the permission is granted at the first prompt. */
export async function grantLocation(app: AppDriver): Promise<void> {
  await app.setDeviceState('locationPermission', 'precise');
}

/** Makes the user refuse each prompt. */
export async function denyLocation(app: AppDriver): Promise<void> {
  await app.setDeviceState('locationPromptAnswer', 'denied');
}

/** Moves the phone, before or after the launch. A running watch receives a fix at once. */
export async function setPosition(
  app: AppDriver,
  point: LatLon,
): Promise<void> {
  await app.setDeviceState('position', point);
}
