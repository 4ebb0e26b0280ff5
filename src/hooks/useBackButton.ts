import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {usePlatform} from '@/platform/PlatformContext';

/** Handles the Android back button while the enclosing screen is on top. */
export function useBackButton(onPress: () => void): void {
  const {interceptBackButton} = usePlatform();
  useFocusEffect(
    useCallback(
      () => interceptBackButton(onPress),
      [interceptBackButton, onPress],
    ),
  );
}
