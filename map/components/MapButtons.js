import { StyleSheet, View } from 'react-native';
import useIsShortScreen from '../../ui/hooks/useIsShortScreen';
import { space } from '../../ui/theme';

/**
 * The buttons of a lower MapChrome, along the right edge, and `left` across from the last of them.
 * On a short screen they lie in a row, since a column would run into the top chrome.
 */
export default function MapButtons({ left, children }) {
  return (
    <View style={styles.sides}>
      {left}
      <View style={[styles.right, useIsShortScreen() && styles.row]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  right: { flex: 1, alignItems: 'flex-end', gap: space.gap, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
