import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Fills the Layers sheet and ends above the home indicator. */
export function useListContentStyle() {
  return {flexGrow: 1, paddingBottom: useSafeAreaInsets().bottom + 8};
}
