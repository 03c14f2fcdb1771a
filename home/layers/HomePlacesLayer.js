import { useNavigation } from '@react-navigation/native';
import ViewedTrafficLayer from '../../map/traffic/ViewedTrafficLayer';
import PhotoLayer from '../../photos/layers/PhotoLayer';
import BookmarkLayer from '../../places/layers/BookmarkLayer';
import ChosenPlaceLayer from '../../places/layers/ChosenPlaceLayer';
import DrawnAreaLayer from '../../places/layers/DrawnAreaLayer';
import PoiLayer from '../../places/layers/PoiLayer';
import { useSetting } from '../../services/settings';
import useOpenPlace from '../hooks/useOpenPlace';

export default function HomePlacesLayer({ home }) {
  const { mapRef, sheet, open, close, poiFilter } = home;
  const navigation = useNavigation();
  const { select, selectIncident } = useOpenPlace(home);
  const showsTraffic = useSetting('overlays').includes('traffic');

  function handleZoom(camera) {
    close();
    mapRef.current.move(camera);
  }

  function handlePressPile(places) {
    close();
    navigation.navigate('Bookmarks', { ids: places.map(({ bookmark }) => bookmark.id) });
  }

  // Other pins would swallow the taps that place corners.
  if (sheet?.name === 'drawing') {
    const handleChange = (corners) => open('drawing', { corners });
    return <DrawnAreaLayer corners={sheet.corners} onChange={handleChange} />;
  }
  return (
    <>
      <PoiLayer filter={poiFilter} onPress={select} />
      <PhotoLayer onZoom={handleZoom} />
      {showsTraffic && <ViewedTrafficLayer onPress={selectIncident} />}
      <BookmarkLayer onPress={select} onZoom={handleZoom} onPressPile={handlePressPile} />
      {sheet?.place && <ChosenPlaceLayer place={sheet.place} />}
    </>
  );
}
