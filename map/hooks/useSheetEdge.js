import { use, useState } from 'react';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDebouncedCallback } from 'use-debounce';
import SheetTopsContext from '../../ui/components/SheetTopsContext';

const AT_REST_AFTER_MS = 100;

/**
 * How far below the map's top the highest sheet begins, or Infinity with none. `moving` is a shared
 * value that follows it, and `resting` is where it last stopped.
 */
export default function useSheetEdge() {
  const [tops] = use(SheetTopsContext);
  const moving = useDerivedValue(() =>
    tops.reduce((least, top) => Math.min(least, top.get()), Infinity),
  );
  const [resting, setResting] = useState(Infinity);
  const handleMove = useDebouncedCallback(setResting, AT_REST_AFTER_MS);
  useAnimatedReaction(
    () => Math.round(moving.get()),
    (edge, before) => {
      if (edge !== (before ?? Infinity)) scheduleOnRN(handleMove, edge);
    },
  );
  return { moving, resting };
}
