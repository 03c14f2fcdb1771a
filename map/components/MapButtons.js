import { StyleSheet, View } from 'react-native';
import useIsShortScreen from '../../ui/hooks/useIsShortScreen';
import { space } from '../../ui/theme';
import useSideColumn from '../hooks/useSideColumn';

/**
 * The buttons of a lower MapChrome, along the right edge, and `left` across from the last of them.
 * On a short screen they lie in a row, since a column would run into the top chrome. Held sideways,
 * `left` joins that row, or it would lie in the map's middle.
 */
export default function MapButtons({ left, children }) {
  const isSideways = useSideColumn() !== null;
  return (
    <View style={styles.sides}>
      {!isSideways && left}
      <View style={[styles.right, useIsShortScreen() && styles.row]}>
        {isSideways && left}
        {children}
      </View>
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
