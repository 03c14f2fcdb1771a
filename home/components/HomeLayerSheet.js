import { useNavigation } from '@react-navigation/native';
import LayerSheet from '../../map/picker/LayerSheet';
import { CLEAR_OF_CHROME } from '../clearance';

export default function HomeLayerSheet({ home: { mapRef }, onClose }) {
  const navigation = useNavigation();

  function handleOpenAreas() {
    onClose();
    navigation.navigate('Areas');
  }

  return (
    <LayerSheet
      onShow={(bbox) => mapRef.current.fit(bbox, CLEAR_OF_CHROME)}
      onOpenAreas={handleOpenAreas}
      onClose={onClose}
    />
  );
}
