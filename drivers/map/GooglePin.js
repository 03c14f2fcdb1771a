import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { fromPlace, placeAt } from './coordinates';
import Feature from './Feature';

const MIDDLE = { x: 0.5, y: 0.5 };
const TIME_TO_DRAW_MS = 500;

export default function GooglePin(props) {
  const { place, anchor = MIDDLE, label, look = '', zIndex, onPress, onMove, children } = props;
  const [drawnLook, setDrawnLook] = useState(null);

  // While it tracks changes, the map takes a new picture of the children every 40 ms.
  useEffect(() => {
    const timer = setTimeout(() => setDrawnLook(look), TIME_TO_DRAW_MS);
    return () => clearTimeout(timer);
  }, [look]);

  return (
    <Feature>
      <Marker
        coordinate={fromPlace(place)}
        anchor={anchor}
        zIndex={zIndex}
        opacity={props.opacity ?? 1}
        accessibilityLabel={label}
        tracksViewChanges={drawnLook !== look}
        draggable={Boolean(onMove)}
        stopPropagation
        onPress={() => onPress?.()}
        onDragEnd={({ nativeEvent }) => onMove(placeAt(nativeEvent.coordinate))}
      >
        {/* Android cuts the picture to the first native view, which must be the whole pin. */}
        <View collapsable={false}>{children}</View>
      </Marker>
    </Feature>
  );
}
