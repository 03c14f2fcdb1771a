import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';
import useRegion from '../../services/useRegion';
import Label from '../../ui/components/Label';
import { ink, radius, space } from '../../ui/theme';

/**
 * The credit for the map data, `bottom` above the map's lower edge, or riding on a sheet that is
 * higher than that. It keeps right, because Google's logo is on the left.
 */
export default function Attribution({ bottom, mapHeight = 0, sheetEdge }) {
  const region = useRegion();
  const lift = useAnimatedStyle(() => {
    const edge = Math.min(sheetEdge.get(), mapHeight - bottom);
    return { transform: [{ translateY: edge - mapHeight }] };
  });
  if (!region) return null;
  return (
    <Animated.View style={[styles.corner, lift]}>
      <Credit variant="badge" maxFontSizeMultiplier={1.2}>
        {region.attribution}
      </Credit>
    </Animated.View>
  );
}

const Credit = styled(Label)`
  font-weight: 400;
`;

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: space.hair,
    bottom: space.hair,
    maxWidth: '76%',
    paddingVertical: 1,
    paddingHorizontal: 6,
    borderRadius: radius.field,
    backgroundColor: ink.caption,
    pointerEvents: 'none',
  },
});
