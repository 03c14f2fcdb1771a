import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useIsSideways from '../../ui/hooks/useIsSideways';
import { space } from '../../ui/theme';

/** Room under the bottom buttons for the credits. */
const CREDITS_HEIGHT = 32;
/** On most phones this leaves the map's middle free, where the user's position is. */
const WIDEST_SIDEWAYS = 330;

/**
 * A column that floats at the top of a MapStage or, with `bottom`, that far above its lower edge
 * and to the right. Touches between its children reach the map. A phone held sideways is too low
 * for one above the other, so there the upper one keeps left and the lower one right.
 */
export default function MapChrome({ bottom, children }) {
  const insets = useSafeAreaInsets();
  const [left, right] = [insets.left + space.edge, insets.right + space.edge];
  const half = (useWindowDimensions().width - left - right - space.gutter) / 2;
  const across = useIsSideways() ? { width: Math.min(half, WIDEST_SIDEWAYS) } : { left, right };
  const corner =
    bottom == null
      ? { left, top: insets.top + space.edge }
      : { right, bottom: bottom + CREDITS_HEIGHT, alignItems: 'flex-end' };
  return <View style={[styles.column, across, corner]}>{children}</View>;
}

// In a browser, `box-none` works only from a style sheet.
const styles = StyleSheet.create({
  column: { position: 'absolute', gap: space.gap, pointerEvents: 'box-none' },
});
