import { useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PLACE_ZOOM } from '../../map/camera';
import MapButtons from '../../map/components/MapButtons';
import MapChrome from '../../map/components/MapChrome';
import OutdoorMap from '../../map/components/OutdoorMap';
import WhereAmIButton from '../../map/components/WhereAmIButton';
import useSideColumn from '../../map/hooks/useSideColumn';
import PositionLayer from '../../map/layers/PositionLayer';
import { STACKING } from '../../map/stacking';
import PillButton from '../../ui/components/PillButton';
import RoundButton from '../../ui/components/RoundButton';
import useIsShortScreen from '../../ui/hooks/useIsShortScreen';
import useLeadingCamera from '../hooks/useLeadingCamera';
import GuidedLayer from '../layers/GuidedLayer';
import DirectionsPanel from './DirectionsPanel';
import ProgressSheet from './ProgressSheet';
import TrackButton from './TrackButton';
import VoiceButton from './VoiceButton';

const TURN_CARD_HEIGHT = 140;
/** On a short screen the map needs the room, and the profile waits for the sheet to be pulled up. */
const PEEK = { tall: 204, short: 84 };

export default function GuidedMap({ state, onLeave }) {
  const { route, outlook } = state;
  const mapRef = useRef(null);
  const camera = useLeadingCamera(mapRef, outlook);
  const insets = useSafeAreaInsets();
  const peekHeight = useIsShortScreen() ? PEEK.short : PEEK.tall;
  const cardHeight = useSideColumn() ? 0 : TURN_CARD_HEIGHT;
  const [lon, lat] = route.geometry[0];

  return (
    <>
      <OutdoorMap
        ref={mapRef}
        initialCamera={{ center: outlook.place ?? { lat, lon }, zoom: PLACE_ZOOM }}
        covered={{ top: insets.top + cardHeight, bottom: peekHeight }}
        onPan={camera.yieldToUser}
      >
        <GuidedLayer route={route} outlook={outlook} />
        <PositionLayer zIndex={STACKING.chosenPin} />
      </OutdoorMap>
      <DirectionsPanel state={state} />
      <MapChrome bottom={peekHeight}>
        {!camera.isLeading && (
          <PillButton icon="material:navigation" label="Recentre" onPress={camera.resume} />
        )}
        <MapButtons left={<WhereAmIButton />}>
          <VoiceButton />
          <TrackButton />
          <RoundButton icon="arrow-back" label="Back, and keep guiding" onPress={onLeave} />
        </MapButtons>
      </MapChrome>
      <ProgressSheet state={state} peekHeight={peekHeight} />
    </>
  );
}
