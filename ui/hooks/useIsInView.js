import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchApp(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while this screen lies under another, or the phone is in a pocket. */
export default function useIsInView() {
  const isAppShown = useSyncExternalStore(watchApp, () => AppState.currentState !== 'background');
  return useIsFocused() && isAppShown;
}
