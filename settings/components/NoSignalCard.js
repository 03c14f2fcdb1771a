import { useNavigation } from '@react-navigation/native';
import ActionRow from '../../ui/components/ActionRow';
import { Card } from '../../ui/components/layout';

export default function NoSignalCard() {
  const navigation = useNavigation();
  return (
    <Card>
      <ActionRow
        icon="cloud-download-outline"
        label="Offline areas"
        hint="The map, search and routing with no signal."
        onPress={() => navigation.navigate('Areas')}
      />
      <ActionRow
        icon="material:emergency-share"
        label="Where am I"
        hint="Your position, to read out to rescuers."
        onPress={() => navigation.navigate('WhereAmI')}
      />
    </Card>
  );
}
