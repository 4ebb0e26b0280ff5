import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {mapSheetAtom} from '@/atoms/mapAtoms';
import {color} from '@/constants/color';
import {SHAPE_ANCHORS} from '@/map/anchors';
import {buildGeometryLayers} from '@/map/geometryLayers';
import type {ShapeSource} from '@/platform/MapView';

const PLOT_LAYERS = buildGeometryLayers(color.brand);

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
