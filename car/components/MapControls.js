import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../ui/theme';
import CarRoundButton from './CarRoundButton';
import TrafficNoteChip from './TrafficNoteChip';

const ZOOM_NEEDS_HEIGHT = 2 * size.carButton + space.gap;

/** Fills the room between the cards. Where that is short, pinching must do for zoom. */
export default function MapControls({ view: { viewpoint, isFree }, trafficNote }) {
  const [hasRoom, setHasRoom] = useState(true);
  const handleLayout = (event) => setHasRoom(event.nativeEvent.layout.height >= ZOOM_NEEDS_HEIGHT);
  return (
    <View style={styles.room} onLayout={handleLayout}>
      <TrafficNoteChip {...trafficNote} />
      {isFree && (
        <CarRoundButton
          icon="material:navigation"
          tone="accent"
          label="Recentre"
          onPress={viewpoint.recentre}
        />
      )}
      {hasRoom && (
        <View style={styles.zoom}>
          <CarRoundButton icon="add" label="Zoom in" onPress={() => viewpoint.zoomBy(1)} />
          <CarRoundButton icon="remove" label="Zoom out" onPress={() => viewpoint.zoomBy(-1)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.gap,
    // The map's credits lie below.
    marginBottom: space.section,
    pointerEvents: 'box-none',
  },
  zoom: { gap: space.gap },
});
