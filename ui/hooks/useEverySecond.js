import { useEffect, useReducer } from 'react';
import useIsInView from './useIsInView';

/** Renders the component again each second, while it can be seen. */
export default function useEverySecond() {
  const [, tick] = useReducer((count) => count + 1, 0);
  const isInView = useIsInView();
  useEffect(() => {
    if (!isInView) return undefined;
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [isInView]);
}
