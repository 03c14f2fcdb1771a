import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../services/ServicesContext';

/** What other features can do with a place: its sheet's Navigate, and its further `actions`. */
export default function usePlaceActions(home, place) {
  const { planner } = useServices();
  const navigation = useNavigation();

  const planWith = (edit) => () => {
    edit(place);
    home.close();
    navigation.navigate('Planner');
  };

  return {
    onNavigate: planWith(planner.planTo),
    actions: [
      { label: 'Plan from here', icon: 'material:route', onPress: planWith(planner.planFrom) },
      { label: 'Plan to here', icon: 'flag-outline', onPress: planWith(planner.planTo) },
    ],
  };
}
