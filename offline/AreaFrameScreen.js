import { cellsAreaM2 } from '@tarnway/core/areas/cells';
import { chooseCells } from '@tarnway/core/areas/chooseCells';
import { finishJob } from '@tarnway/core/jobs/runInSlices';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clearBbox, NO_PADDING } from '../map/camera';
import MapChrome from '../map/components/MapChrome';
import MapStage from '../map/components/MapStage';
import OutdoorMap from '../map/components/OutdoorMap';
import { useServices } from '../services/ServicesContext';
import useRegion from '../services/useRegion';
import Button from '../ui/components/Button';
import RoundButton from '../ui/components/RoundButton';
import Sheet from '../ui/components/Sheet';
import useQuantities from '../ui/hooks/useQuantities';
import { ink, radius, size, space } from '../ui/theme';
import { refusalWords } from './areaWords';

const SHEET_HEIGHT = 104;
/** Around the frame, with room for the credits below it. */
const MARGIN = 28;

function wordsFor({ cells, refusal }, quantities) {
  if (refusal) return refusalWords(refusal, quantities);
  const text = cells
    ? `${quantities.area(cellsAreaM2(cells))}. Move the map to fit your trip in the frame.`
    : 'Connect once to load the map.';
  return { title: 'Choose an area', text };
}

/** A map with a frame around the part to download. */
export default function AreaFrameScreen({ navigation }) {
  const { lastView } = useServices();
  const region = useRegion();
  const [camera, setCamera] = useState(lastView.getState().camera);
  const [frame, setFrame] = useState(null);
  const covered = { top: useSafeAreaInsets().top + size.mapButton, bottom: SHEET_HEIGHT };
  const bbox = frame && clearBbox(camera, { ...frame, padding: NO_PADDING });
  const choice = bbox && region ? finishJob(chooseCells({ bbox }, region)) : {};
  const { title, text } = wordsFor(choice, useQuantities());
  const handleNext = () => navigation.navigate('NewArea', { bbox });

  return (
    <MapStage>
      <OutdoorMap initialCamera={camera} covered={covered} onSettle={setCamera} />
      <View
        style={[styles.frame, covered]}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      />
      <MapChrome>
        <RoundButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
      </MapChrome>
      <Sheet
        title={title}
        subtitle={text}
        action={<Button label="Next" disabled={!choice.cells} onPress={handleNext} />}
      />
    </MapStage>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: space.edge,
    right: space.edge,
    marginVertical: MARGIN,
    borderWidth: 3,
    borderRadius: radius.card,
    borderColor: ink.area,
    boxShadow: `0 0 0 2px ${ink.casing}`,
    pointerEvents: 'none',
  },
});
