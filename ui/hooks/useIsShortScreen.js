import { useWindowDimensions } from 'react-native';

const TALL_FROM = 700;

/** True on a small phone, and on any phone held sideways. */
export default function useIsShortScreen() {
  return useWindowDimensions().height < TALL_FROM;
}
