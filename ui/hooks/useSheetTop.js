import { use, useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import SheetTopsContext from '../components/SheetTopsContext';

/** A shared value for a sheet's upper edge, which the map's credit and logo keep above. */
export default function useSheetTop() {
  const top = useSharedValue(Infinity);
  const [, setTops] = use(SheetTopsContext);
  useEffect(() => {
    setTops((tops) => [...tops, top]);
    return () => setTops((tops) => tops.filter((other) => other !== top));
  }, [setTops, top]);
  return top;
}
