import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../ui/theme';

/** Room under the bottom buttons for the credits. */
const CREDITS_HEIGHT = 32;

/**
 * A column that floats at the top of a MapStage or, with `bottom`, that far above its lower edge
 * and to the right. Touches between its children reach the map.
 */
export default function MapChrome({ bottom, children }) {
  const insets = useSafeAreaInsets();
  const sides = { left: insets.left + space.edge, right: insets.right + space.edge };
  const edge =
    bottom == null
      ? { top: insets.top + space.edge }
      : { bottom: bottom + CREDITS_HEIGHT, alignItems: 'flex-end' };
  return <View style={[styles.column, sides, edge]}>{children}</View>;
}

// In a browser, `box-none` works only from a style sheet.
const styles = StyleSheet.create({
  column: { position: 'absolute', gap: space.gap, pointerEvents: 'box-none' },
});
