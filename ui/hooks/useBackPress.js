import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Lets Android's Back close what is open on this screen. The one that opened last goes first. */
export default function useBackPress(onBack) {
  const isListening = useIsFocused() && Boolean(onBack) && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => onBack());
  useEffect(() => {
    if (!isListening) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isListening]);
}
