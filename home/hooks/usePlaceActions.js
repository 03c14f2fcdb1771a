import { useNavigation } from '@react-navigation/native';
import { isArea, NAMELESS } from '../../places/place';
import { useServices } from '../../services/ServicesContext';
import useGoThere from './useGoThere';

/** What other features can do with a place: its sheet's Navigate, and its further `actions`. */
export default function usePlaceActions(home, place) {
  const { dashboard, planner } = useServices();
  const navigation = useNavigation();
  const goThere = useGoThere(home);
  const { lat, lon, ele, kind, name = NAMELESS } = place;

  const planWith = (edit) => () => {
    edit(place);
    home.close();
    navigation.navigate('Planner');
  };

  function driveThere() {
    dashboard.choose({ ...place, name });
    home.close();
    navigation.navigate('Car');
  }

  function showSky() {
    navigation.navigate('Sky', { lat, lon, ele, kind, name });
  }

  const download = {
    label: 'Use offline',
    icon: 'cloud-download-outline',
    onPress: () => navigation.navigate('NewArea', { bookmarkId: place.bookmark.id }),
  };

  return {
    onNavigate: () => goThere(place),
    actions: [
      { label: 'Plan from here', icon: 'material:route', onPress: planWith(planner.planFrom) },
      { label: 'Plan to here', icon: 'flag-outline', onPress: planWith(planner.planTo) },
      { label: 'Drive here', icon: 'material:directions-car', onPress: driveThere },
      { label: 'Sun & moon', icon: 'sunny-outline', onPress: showSky },
      ...(isArea(place) ? [download] : []),
    ],
  };
}
