import type {LatLon} from '@okolica/core/geo/geometry';
import {
  type MeasureMode,
  buildMeasurement,
} from '@okolica/core/measure/measurement';
import {atom} from 'jotai';

export const measureModeAtom = atom<MeasureMode>('length');

/** The vertices after each edit, latest first, so that Undo also reverts Clear. */
export const vertexHistoryAtom = atom<LatLon[][]>([]);

export const verticesAtom = atom(
  get => get(vertexHistoryAtom)[0] ?? [],
  (get, set, vertices: LatLon[]) =>
    set(vertexHistoryAtom, [vertices, ...get(vertexHistoryAtom)]),
);

export const measurementAtom = atom(get =>
  buildMeasurement(get(measureModeAtom), get(verticesAtom)),
);
