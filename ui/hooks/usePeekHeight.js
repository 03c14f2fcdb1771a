import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from '../theme';

const MAP_IN_VIEW = 220;
const HEADER_ONLY = 84;

/** How high a sheet opens: `wanted`, unless that leaves too little map under the top chrome. */
export default function usePeekHeight(wanted, topChrome = size.mapButton) {
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - size.tabBar - topChrome - MAP_IN_VIEW;
  return Math.round(Math.min(wanted, Math.max(room, HEADER_ONLY)));
}
