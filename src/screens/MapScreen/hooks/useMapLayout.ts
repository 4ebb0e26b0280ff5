import {useAtomValue} from 'jotai';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {
  type MapSheetState,
  mapSheetAtom,
  mapSheetHeightAtom,
} from '@/atoms/mapAtoms';

export const TOOLBAR_HEIGHT = 64;

/** The search bar with the chips, a back button, or nothing. */
const HEADER_HEIGHTS = {search: 108, back: 56, none: 0};

/** With less map than this above a sheet, the search bar is hidden. */
const MIN_HEIGHT_FOR_SEARCH = 360;

type MapHeader = keyof typeof HEADER_HEIGHTS;

function chooseHeader(
  sheet: MapSheetState | null,
  visibleHeight: number,
): MapHeader {
  switch (sheet?.type) {
    case undefined:
      return 'search';
    case 'measure':
    case 'record':
      return 'back';
    case 'layers':
    case 'legend':
    case 'identify':
      return 'none';
    default:
      return visibleHeight >= MIN_HEIGHT_FOR_SEARCH ? 'search' : 'none';
  }
}

/** What covers the top and the bottom of the home map, in points. */
export function useMapLayout() {
  const sheet = useAtomValue(mapSheetAtom);
  const sheetHeight = useAtomValue(mapSheetHeightAtom);
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();

  const bottomInset = Math.max(sheetHeight, TOOLBAR_HEIGHT + insets.bottom);
  const header = chooseHeader(sheet, frame.height - insets.top - bottomInset);
  const topInset = insets.top + HEADER_HEIGHTS[header];

  return {
    header,
    topInset,
    bottomInset,
    uncoveredHeight: frame.height - topInset - bottomInset,
  };
}
