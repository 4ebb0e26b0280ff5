import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

const HALF_HEIGHT_RATIO = 0.58;

/** The strip of map that stays visible above the expanded sheet. */
const TOP_MARGIN = 12;

export function useLayersSheetHeights() {
  const frame = useSafeAreaFrame();
  const expandedTop = useSafeAreaInsets().top + TOP_MARGIN;

  return {
    halfHeight: Math.round(frame.height * HALF_HEIGHT_RATIO),
    fullHeight: frame.height - expandedTop,
    expandedTop,
  };
}
