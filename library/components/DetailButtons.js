import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../services/ServicesContext';
import { Wrap } from '../../ui/components/layout';
import WideButton from './WideButton';

/** The main things to do with a saved route or track. */
export default function DetailButtons({ kind, item }) {
  const navigation = useNavigation();
  const { activeLine } = useServices();
  const { id } = item;

  function handleShow() {
    activeLine.setState({ kind, id });
    navigation.navigate('MapTab', { screen: 'Home', params: { bbox: item.bbox }, pop: true });
  }

  return (
    <Wrap>
      <WideButton kind="secondary" label="Show on map" icon="map-outline" onPress={handleShow} />
      <WideButton
        kind="secondary"
        label="Compare"
        icon="git-compare-outline"
        onPress={() => navigation.navigate('Partner', { kind, id })}
      />
    </Wrap>
  );
}
