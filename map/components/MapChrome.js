import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../ui/theme';
import useSideColumn from '../hooks/useSideColumn';

/** Room under the bottom buttons for the credits. */
const CREDITS_HEIGHT = 32;

/**
 * A column that floats at the top of a MapStage or, with `bottom`, that far above its lower edge
 * and to the right. Touches between its children reach the map.
 */
export default function MapChrome({ bottom, children }) {
  const insets = useSafeAreaInsets();
  const [left, right] = [insets.left + space.edge, insets.right + space.edge];
  const across = useSideColumn() ?? { left, right };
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
