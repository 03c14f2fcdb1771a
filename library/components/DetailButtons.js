import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { useServices } from '../../services/ServicesContext';
import Button from '../../ui/components/Button';
import { Wrap } from '../../ui/components/layout';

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
      <WideButton label="Show on map" icon="map-outline" onPress={handleShow} />
      <WideButton
        kind="secondary"
        label="Compare"
        icon="git-compare-outline"
        onPress={() => navigation.navigate('Partner', { kind, id })}
      />
    </Wrap>
  );
}

const WideButton = styled(Button)`
  flex-grow: 1;
`;
