import {LogManager} from '@maplibre/maplibre-react-native';

import type {Unsubscribe} from '@/utils/observable';

import type {TileError} from '../../MapView';

type TileErrorListener = (error: TileError) => void;

/** Each platform puts its own prefix before this text and its own reason after it. */
const TILE_ERROR_PATTERN =
  /Failed to load tile (\d+)\/(\d+)\/(\d+)=>\d+ for source overlay-([\w-]+):/;

/** Android also logs each failed or cancelled request, without its source. */
const ANDROID_HTTP_TAG = 'Mbgl-HttpRequest';

const listeners = new Set<TileErrorListener>();

/** The prefix keeps an overlay apart from the sources of the style and of the shapes. */
export function getOverlaySourceId(overlayId: string): string {
  return `overlay-${overlayId}`;
}

/** Returns true to keep the entry out of the console, where a failing service would slow the app down. */
function handleLog({tag, message}: {tag: string; message: string}): boolean {
  const [, zoom, x, y, overlayId] = TILE_ERROR_PATTERN.exec(message) ?? [];
  if (!overlayId) {
    return tag === ANDROID_HTTP_TAG;
  }
  for (const listener of listeners) {
    listener({overlayId, zoom: Number(zoom), x: Number(x), y: Number(y)});
  }
  return true;
}

/** MapLibre has no tile error event, only one log handler for all maps: `listener` gets the errors of every map. */
export function subscribeToTileErrors(
  listener: TileErrorListener,
): Unsubscribe {
  LogManager.onLog(handleLog);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}
