import { bboxOfLine } from '@tarnway/core/geo/bbox';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PLACE_ZOOM } from '../map/camera';
import MapChrome from '../map/components/MapChrome';
import MapStage from '../map/components/MapStage';
import OutdoorMap from '../map/components/OutdoorMap';
import useLocate from '../map/hooks/useLocate';
import PositionLayer from '../map/layers/PositionLayer';
import SavedRouteLayer from '../map/layers/SavedRouteLayer';
import { useServices } from '../services/ServicesContext';
import OfflineBanner from '../ui/components/OfflineBanner';
import RoundButton from '../ui/components/RoundButton';
import usePeekHeight from '../ui/hooks/usePeekHeight';
import { size } from '../ui/theme';
import DestinationSheet from './components/DestinationSheet';
import useWayThere from './hooks/useWayThere';

const SUMMARY_HEIGHT = 326;

/** That of the last plan, but few places can be reached by boat. */
const likelyActivity = ({ activity }) => (activity === 'kayak' ? 'hike' : activity);

/** The way from the user to the param `place`, to look over before setting off. */
export default function DestinationScreen({ navigation, route: { params } }) {
  const { place } = params;
  const { planner } = useServices();
  const mapRef = useRef(null);
  const insets = useSafeAreaInsets();
  const peekHeight = usePeekHeight(SUMMARY_HEIGHT);
  const [activity, setActivity] = useState(likelyActivity(planner.draft.getState()));
  const [from, setFrom] = useState(null);
  const location = useLocate(setFrom);
  const way = useWayThere(activity, from, place);
  const { route } = way;

  const locate = useEffectEvent(() => location.locate());
  useEffect(() => void locate(), []);
  useEffect(() => {
    if (route) mapRef.current.fit(bboxOfLine(route.geometry));
  }, [route]);

  return (
    <MapStage>
      <OutdoorMap
        ref={mapRef}
        initialCamera={{ center: place, zoom: PLACE_ZOOM }}
        covered={{ top: insets.top + size.mapButton, bottom: peekHeight }}
      >
        {route && <SavedRouteLayer route={route} />}
        <PositionLayer />
      </OutdoorMap>
      <MapChrome>
        <RoundButton icon="arrow-back" label="Back" onPress={navigation.goBack} />
        <OfflineBanner text="Routing needs a connection." textInArea="Routes keep within it." />
      </MapChrome>
      <DestinationSheet
        place={place}
        way={way}
        activity={activity}
        location={from ? null : location}
        peekHeight={peekHeight}
        onActivityChange={setActivity}
        onStarted={() => navigation.replace('Guidance')}
      />
      {location.dialog}
    </MapStage>
  );
}
