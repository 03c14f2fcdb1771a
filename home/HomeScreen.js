import MapStage from '../map/components/MapStage';
import OutdoorMap from '../map/components/OutdoorMap';
import useRememberedView from '../map/hooks/useRememberedView';
import useRequestedBbox from '../map/hooks/useRequestedBbox';
import { CLEAR_OF_CHROME } from './clearance';
import HomeButtons from './components/HomeButtons';
import HomeSheet from './components/HomeSheet';
import HomeTopBar from './components/HomeTopBar';
import useHome from './hooks/useHome';
import useMapPresses from './hooks/useMapPresses';
import usePlaceParam from './hooks/usePlaceParam';
import HomeLayers from './layers/HomeLayers';

export default function HomeScreen() {
  const home = useHome();
  const view = useRememberedView(home.mapRef);
  useRequestedBbox(home.mapRef, CLEAR_OF_CHROME);
  const presses = useMapPresses(home);
  usePlaceParam(home);
  // Opening another sheet would throw a drawing away.
  const hasTopBar = home.sheet?.name !== 'drawing';
  return (
    <MapStage>
      <OutdoorMap {...view} {...presses}>
        <HomeLayers home={home} />
      </OutdoorMap>
      {hasTopBar && <HomeTopBar home={home} />}
      {home.sheet ? <HomeSheet home={home} /> : <HomeButtons home={home} />}
    </MapStage>
  );
}
