import { useNavigation } from '@react-navigation/native';
import { bookmarkSpot } from '@tarnway/core/places/bookmarkIndex';
import { pinZoom } from '@tarnway/core/places/pinGroups';
import { MAX_ZOOM } from '../../map/camera';
import ViewedTrafficLayer from '../../map/traffic/ViewedTrafficLayer';
import PhotoLayer from '../../photos/layers/PhotoLayer';
import BookmarkLayer from '../../places/layers/BookmarkLayer';
import ChosenPlaceLayer from '../../places/layers/ChosenPlaceLayer';
import DrawnAreaLayer from '../../places/layers/DrawnAreaLayer';
import PoiLayer from '../../places/layers/PoiLayer';
import { useSetting } from '../../services/settings';
import useOpenPlace from '../hooks/useOpenPlace';

const CLUSTER_ZOOM_STEP = 2;

export default function HomePlacesLayer({ home }) {
  const { mapRef, sheet, open, close, poiFilter } = home;
  const navigation = useNavigation();
  const { select, selectIncident } = useOpenPlace(home);
  const showsTraffic = useSetting('overlays').includes('traffic');

  function handlePressCluster(bookmarks) {
    const zoom = pinZoom(mapRef.current.camera());
    close();
    if (zoom < MAX_ZOOM) {
      const { lat, lon } = bookmarkSpot(bookmarks[0]);
      const closer = Math.min(zoom + CLUSTER_ZOOM_STEP, MAX_ZOOM);
      mapRef.current.move({ center: { lat, lon }, zoom: closer });
    } else {
      navigation.navigate('Bookmarks', { ids: bookmarks.map(({ id }) => id) });
    }
  }

  // Other pins would swallow the taps that place corners.
  if (sheet?.name === 'drawing') {
    const handleChange = (corners) => open('drawing', { corners });
    return <DrawnAreaLayer corners={sheet.corners} onChange={handleChange} />;
  }
  return (
    <>
      <PoiLayer filter={poiFilter} onPress={select} />
      <PhotoLayer onZoom={(camera) => mapRef.current.move(camera)} />
      {showsTraffic && <ViewedTrafficLayer onPress={selectIncident} />}
      <BookmarkLayer onPress={select} onPressCluster={handlePressCluster} />
      {sheet?.place && <ChosenPlaceLayer place={sheet.place} />}
    </>
  );
}
