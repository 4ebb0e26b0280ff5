import type {LatLon} from '@okolica/core/geo/geometry';
import type {SearchItem} from '@okolica/core/search/searchItem';
import {atom} from 'jotai';

import type {CameraTarget, MapViewport} from '@/platform/MapView';

export type MapSheetState =
  | {type: 'layers'}
  | {type: 'legend'; layerId: string}
  | {type: 'identify'; point: LatLon}
  | {type: 'point'; point: LatLon}
  | {type: 'searchResult'; item: SearchItem}
  | {type: 'place'; placeId: string}
  | {type: 'measure'}
  | {type: 'record'}
  | {type: 'shareLocation'};

/** The one sheet that is open over the home map. */
export const mapSheetAtom = atom<MapSheetState | null>(null);

/** How much of the map the open sheet covers, in points; 0 without a sheet. */
export const mapSheetHeightAtom = atom(0);

/** What the home map keeps in view beside the sheet. A gesture, or closing the sheet, resets it to `null`. */
export const cameraTargetAtom = atom<CameraTarget | 'municipality' | null>(
  'municipality',
);

/** `null` until the home map has loaded. */
export const viewportAtom = atom<MapViewport | null>(null);

/** Whether the camera follows the location dot. */
export const isFollowingLocationAtom = atom(false);
