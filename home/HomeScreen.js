import { useRef, useState } from 'react';
import LocateButton from '../map/components/LocateButton';
import MapChrome from '../map/components/MapChrome';
import MapStage from '../map/components/MapStage';
import OutdoorMap from '../map/components/OutdoorMap';
import useRememberedView from '../map/hooks/useRememberedView';
import PositionLayer from '../map/layers/PositionLayer';
import PlaceSheet from '../places/components/PlaceSheet';
import SearchButton from '../places/components/SearchButton';
import SearchPanel from '../places/components/SearchPanel';
import ChosenPlaceLayer from '../places/layers/ChosenPlaceLayer';
import { useServices } from '../services/ServicesContext';
import { Row } from '../ui/components/layout';
import OfflineBanner from '../ui/components/OfflineBanner';
import ActiveLineCard from './components/ActiveLineCard';
import PlanButton from './components/PlanButton';
import ActiveLineLayer from './layers/ActiveLineLayer';

const SEARCH_LABEL = 'Search peaks, huts, places';

export default function HomeScreen({ navigation }) {
  const { planner } = useServices();
  const mapRef = useRef(null);
  const view = useRememberedView(mapRef);
  const [isSearching, setIsSearching] = useState(false);
  const [chosen, setChosen] = useState(null);

  function handlePick(place) {
    setChosen(place);
    mapRef.current.show(place);
  }

  function planWith(edit) {
    edit(chosen);
    setChosen(null);
    navigation.navigate('Planner');
  }

  return (
    <MapStage>
      <OutdoorMap {...view} onPress={() => setChosen(null)}>
        <ActiveLineLayer />
        {chosen && <ChosenPlaceLayer place={chosen} />}
        <PositionLayer />
      </OutdoorMap>
      <MapChrome>
        <Row>
          <SearchButton label={SEARCH_LABEL} onPress={() => setIsSearching(true)} />
        </Row>
        <OfflineBanner text="Search and routing need a connection." />
      </MapChrome>
      {!chosen && (
        <MapChrome bottom={0}>
          <LocateButton onLocate={(place) => mapRef.current.show(place)} />
          <PlanButton onPress={() => navigation.navigate('Planner')} />
          <ActiveLineCard onShow={(bbox) => mapRef.current.fit(bbox)} />
        </MapChrome>
      )}
      {chosen && (
        <PlaceSheet
          place={chosen}
          onPlanFrom={() => planWith(planner.planFrom)}
          onPlanTo={() => planWith(planner.planTo)}
          onClose={() => setChosen(null)}
        />
      )}
      {isSearching && (
        <SearchPanel
          label={SEARCH_LABEL}
          onPick={handlePick}
          onClose={() => setIsSearching(false)}
        />
      )}
    </MapStage>
  );
}
