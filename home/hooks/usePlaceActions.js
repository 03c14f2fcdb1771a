import { useNavigation } from '@react-navigation/native';
import { isArea, NAMELESS } from '../../places/place';
import usePlanWith from '../../planner/hooks/usePlanWith';
import { useServices } from '../../services/ServicesContext';
import useGoThere from './useGoThere';

/** What other features can do with a place: Navigate, and further `actions`. Render `dialog`. */
export default function usePlaceActions(home, place) {
  const { dashboard, planner } = useServices();
  const navigation = useNavigation();
  const goThere = useGoThere(home);
  const { lat, lon, ele, kind, name = NAMELESS } = place;

  const { planWith, dialog } = usePlanWith(() => {
    home.close();
    navigation.navigate('Planner');
  });
  const plan = (edit) => () => planWith(() => edit(place));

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
    dialog,
    onNavigate: () => goThere(place),
    actions: [
      { label: 'Plan from here', icon: 'material:route', onPress: plan(planner.planFrom) },
      { label: 'Plan to here', icon: 'flag-outline', onPress: plan(planner.planTo) },
      { label: 'Drive here', icon: 'material:directions-car', onPress: driveThere },
      { label: 'Sun & moon', icon: 'sunny-outline', onPress: showSky },
      ...(isArea(place) ? [download] : []),
    ],
  };
}
