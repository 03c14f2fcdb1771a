import { useNavigation } from '@react-navigation/native';
import { NAMELESS } from '../../places/place';

/** Gives the function that shows the way from the user to a place. */
export default function useGoThere(home) {
  const navigation = useNavigation();
  return ({ lat, lon, name = NAMELESS }) => {
    home.close();
    navigation.navigate('Destination', { place: { lat, lon, name } });
  };
}
