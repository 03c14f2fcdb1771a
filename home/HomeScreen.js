import MapStage from '../map/components/MapStage';
import OutdoorMap from '../map/components/OutdoorMap';
import useRememberedView from '../map/hooks/useRememberedView';
import useRequestedBbox from '../map/hooks/useRequestedBbox';
import { CLEAR_OF_CHROME } from './clearance';
import HomeButtons from './components/HomeButtons';
import HomeSheet from './components/HomeSheet';
import HomeTopBar from './components/HomeTopBar';
import useHome from './hooks/useHome';
import HomeLayers from './layers/HomeLayers';

export default function HomeScreen() {
  const home = useHome();
  const view = useRememberedView(home.mapRef);
  useRequestedBbox(home.mapRef, CLEAR_OF_CHROME);
  return (
    <MapStage>
      <OutdoorMap {...view} onPress={home.close}>
        <HomeLayers home={home} />
      </OutdoorMap>
      <HomeTopBar home={home} />
      {home.sheet ? <HomeSheet home={home} /> : <HomeButtons home={home} />}
    </MapStage>
  );
}
