import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../ui/theme';

const PANEL = { widest: 380, share: 0.5 };
const TURN_CARD_HEIGHT = 120;
const BUTTON_ROOM = size.carButton + space.edge;

/**
 * Lays the chrome out for either orientation, and tells `onFrame` what it leaves of the map. Lying
 * down, the cards stand in a panel on the left. Upright, they are above and below the map.
 */
export default function useChromeLayout(stage, onFrame) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [footHeight, setFootHeight] = useState(0);
  const isWide = width > height;
  const hasCards = stage !== 'cruising';
  const panelWidth = Math.min(PANEL.widest, PANEL.share * width);

  const top = insets.top + BUTTON_ROOM + (stage === 'driving' && !isWide ? TURN_CARD_HEIGHT : 0);
  const bottom = insets.bottom + (hasCards && !isWide ? footHeight + space.edge : 0);
  const left = insets.left + (hasCards && isWide ? panelWidth + space.edge : 0);

  useEffect(() => {
    const padding = { top, right: 0, bottom, left };
    onFrame({ width, height, padding, clearance: { right: BUTTON_ROOM, bottom: size.carButton } });
  }, [onFrame, width, height, top, bottom, left]);

  return {
    isWide,
    panelWidth,
    margins: {
      top: insets.top + space.edge,
      right: insets.right + space.edge,
      bottom: insets.bottom + space.edge,
      left: insets.left + space.edge,
    },
    onFootLayout: ({ nativeEvent }) => setFootHeight(nativeEvent.layout.height),
  };
}
