import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useIsShortScreen from '../../ui/hooks/useIsShortScreen';
import { space } from '../../ui/theme';

/** On most phones this leaves the map's middle free, where the user's position is. */
const WIDEST = 330;

/**
 * A phone held sideways is too low for one MapChrome above the other, so each keeps to a column at
 * its own side. This is that column's `{width}`, or null on any other screen.
 */
export default function useSideColumn() {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const half = (width - left - right - space.gutter) / 2 - space.edge;
  return useIsShortScreen() && width > height ? { width: Math.min(half, WIDEST) } : null;
}
