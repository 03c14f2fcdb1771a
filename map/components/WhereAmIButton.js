import { useNavigation } from '@react-navigation/native';
import RoundButton from '../../ui/components/RoundButton';

export default function WhereAmIButton() {
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="material:emergency-share"
      tone="danger"
      label="Where am I"
      onPress={() => navigation.navigate('WhereAmI')}
    />
  );
}
