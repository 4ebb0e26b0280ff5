import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {mapSheetAtom} from '@/atoms/mapAtoms';
import {color} from '@/constants/color';
import {SHAPE_ANCHORS} from '@/map/anchors';
import type {ShapeLayer, ShapeSource} from '@/platform/MapView';

const PLOT_LAYERS: ShapeLayer[] = [
  {
    id: 'fill',
    type: 'fill',
    paint: {'fill-color': color.brand, 'fill-opacity': 0.16},
  },
  {
    id: 'casing',
    type: 'line',
    layout: {'line-join': 'round'},
    paint: {'line-color': color.surface, 'line-width': 5},
  },
  {
    id: 'outline',
    type: 'line',
    layout: {'line-join': 'round'},
    paint: {'line-color': color.brand, 'line-width': 3},
  },
];

/** The outline of the plot whose sheet is open. */
export function useSearchResultShapes(): ShapeSource[] {
  const sheet = useAtomValue(mapSheetAtom);
  const polygon = sheet?.type === 'searchResult' ? sheet.item.polygon : null;

  return useMemo(
    () =>
      polygon
        ? [
            {
              id: 'selected-plot',
              data: polygon,
              layers: PLOT_LAYERS,
              beforeId: SHAPE_ANCHORS.selection,
            },
          ]
        : [],
    [polygon],
  );
}
