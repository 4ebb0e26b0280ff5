import {atom, useAtomValue} from 'jotai';

import type {ShapeSource} from '@/platform/MapView';

import {buildMeasurementShape} from './buildMeasurementShape';
import {measurementAtom, verticesAtom} from './measureAtoms';

const shapesAtom = atom(get => {
  const vertices = get(verticesAtom);
  return vertices.length > 0
    ? [buildMeasurementShape(vertices, get(measurementAtom))]
    : [];
});

export function useMeasurementShapes(): ShapeSource[] {
  return useAtomValue(shapesAtom);
}
