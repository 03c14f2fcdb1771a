import { useRef, useState } from 'react';
import { PLACE_ZOOM } from '../map/camera';
import LocateButton from '../map/components/LocateButton';
import MapChrome from '../map/components/MapChrome';
import MapStage from '../map/components/MapStage';
import OutdoorMap from '../map/components/OutdoorMap';
import ActiveLineLayer from '../map/layers/ActiveLineLayer';
import PositionLayer from '../map/layers/PositionLayer';
import SearchButton from '../places/components/SearchButton';
import SearchPanel from '../places/components/SearchPanel';
import ChosenPlaceLayer from '../places/layers/ChosenPlaceLayer';
import { useServices } from '../services/ServicesContext';
import Button from '../ui/components/Button';
import { Row } from '../ui/components/layout';
import RoundButton from '../ui/components/RoundButton';
import Sheet from '../ui/components/Sheet';

const SHEET_HEIGHT = 84;

/** Places the pin of the photo being uploaded, starting from its param `place` if it has one. */
export default function PhotoPlaceScreen({ navigation, route }) {
  const { lastView } = useServices();
  const mapRef = useRef(null);
  const [place, setPlace] = useState(route.params.place);
  const [isSearching, setIsSearching] = useState(false);

  function handleFound({ lat, lon }) {
    setPlace({ lat, lon });
    mapRef.current.show({ lat, lon });
  }

  const handleDone = () => navigation.popTo('PhotoUpload', { place }, { merge: true });

  return (
    <MapStage>
      <OutdoorMap
        ref={mapRef}
        initialCamera={place ? { center: place, zoom: PLACE_ZOOM } : lastView.getState().camera}
        covered={{ bottom: SHEET_HEIGHT }}
        onPress={setPlace}
        onLongPress={setPlace}
      >
        <ActiveLineLayer />
        <PositionLayer />
        {place && <ChosenPlaceLayer place={place} />}
      </OutdoorMap>
      <MapChrome>
        <Row>
          <RoundButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
          <SearchButton label="Search places" onPress={() => setIsSearching(true)} />
        </Row>
      </MapChrome>
      <MapChrome bottom={SHEET_HEIGHT}>
        <LocateButton onLocate={(here) => mapRef.current.show(here)} />
      </MapChrome>
      <Sheet
        title="Where is it?"
        subtitle={`Tap to ${place ? 'move the' : 'place a'} pin.`}
        action={<Button label="Done" disabled={!place} onPress={handleDone} />}
      />
      {isSearching && (
        <SearchPanel
          label="Search places"
          onPick={handleFound}
          onClose={() => setIsSearching(false)}
        />
      )}
    </MapStage>
  );
}
