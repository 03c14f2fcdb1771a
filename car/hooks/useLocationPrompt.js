import { useEffect, useEffectEvent } from 'react';
import usePreciseLocation from '../../map/hooks/usePreciseLocation';

/** Asks for the precise location as soon as it `isNeeded`. Gives the dialog that explains a refusal. */
export default function useLocationPrompt(isNeeded) {
  const location = usePreciseLocation('To guide you');
  const ask = useEffectEvent(() => location.require());
  useEffect(() => {
    if (isNeeded) ask();
  }, [isNeeded]);
  return location.dialog;
}
