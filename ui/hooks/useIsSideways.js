import { useWindowDimensions } from 'react-native';
import useIsShortScreen from './useIsShortScreen';

/** True on a phone that is held sideways. A tablet is tall enough either way. */
export default function useIsSideways() {
  const { width, height } = useWindowDimensions();
  return useIsShortScreen() && width > height;
}
