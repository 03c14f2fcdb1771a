import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { readable, space } from '../../ui/theme';
import PhotoCard from './PhotoCard';

const CONTENT_STYLE = { ...readable, padding: space.gutter, gap: space.gap };

/** Cards that open a photo's detail. Its other props are a FlatList's. */
export default function PhotoList({ photos, ...props }) {
  const navigation = useNavigation();
  const handlePress = (photo) => navigation.navigate('Photo', { photo });
  return (
    <FlatList
      data={photos}
      keyExtractor={({ id, remoteId }) => id ?? remoteId}
      renderItem={({ item }) => <PhotoCard photo={item} onPress={handlePress} />}
      contentContainerStyle={CONTENT_STYLE}
      windowSize={5}
      {...props}
    />
  );
}
