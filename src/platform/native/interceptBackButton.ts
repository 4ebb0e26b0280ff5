import {BackHandler} from 'react-native';

import type {Unsubscribe} from '@/utils/observable';

export function interceptBackButton(onPress: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
