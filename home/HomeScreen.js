import MapStage from '../map/components/MapStage';
import OutdoorMap from '../map/components/OutdoorMap';
import useRememberedView from '../map/hooks/useRememberedView';
import HomeButtons from './components/HomeButtons';
import HomeSheet from './components/HomeSheet';
import HomeTopBar from './components/HomeTopBar';
import useHome from './hooks/useHome';
import HomeLayers from './layers/HomeLayers';

export default function HomeScreen() {
  const home = useHome();
  const view = useRememberedView(home.mapRef);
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
