import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import MapStage from '../map/components/MapStage';
import { useServices } from '../services/ServicesContext';
import GuidedMap from './components/GuidedMap';
import useGuide from './hooks/useGuide';

/** Shows the running guidance. Leaving the screen does not end it. */
export default function GuidanceScreen({ navigation }) {
  const { keepAwake } = useServices().drivers;
  const state = useGuide();
  const isIdle = state.status === 'idle';
  const isRunning = !isIdle && state.status !== 'arrived';

  useFocusEffect(useCallback(() => (isRunning ? keepAwake() : undefined), [isRunning, keepAwake]));
  useFocusEffect(
    useCallback(() => {
      if (isIdle) navigation.popToTop();
    }, [isIdle, navigation]),
  );

  return <MapStage>{!isIdle && <GuidedMap state={state} onLeave={navigation.goBack} />}</MapStage>;
}
