import { useMemo } from 'react';
import { useSetting } from '../../services/settings';
import { quantitiesIn } from '../quantities';

/** `distance`, `height` and `speed` as text, in the user's units. */
export default function useQuantities() {
  const units = useSetting('units');
  return useMemo(() => quantitiesIn(units), [units]);
}
