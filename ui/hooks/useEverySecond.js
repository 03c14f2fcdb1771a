import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useReducer } from 'react';

/** Renders the component again each second, while its screen is in front. */
export default function useEverySecond() {
  const [, tick] = useReducer((count) => count + 1, 0);
  useFocusEffect(
    useCallback(() => {
      tick();
      const timer = setInterval(tick, 1000);
      return () => clearInterval(timer);
    }, []),
  );
}
