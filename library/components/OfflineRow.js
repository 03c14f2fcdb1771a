import { useNavigation } from '@react-navigation/native';
import { useAreasOfLine } from '../../services/useAreas';
import ActionRow from '../../ui/components/ActionRow';
import { listText } from '../../ui/quantities';

/** Leads to the offline area that covers a route or track, or to the download of one. */
export default function OfflineRow({ kind, summary }) {
  const navigation = useNavigation();
  const areas = useAreasOfLine(kind, summary);
  return areas ? (
    <ActionRow
      icon="cloud-done-outline"
      tone="success"
      label="Available offline"
      hint={`In ${listText(areas.map(({ name }) => `“${name}”`))}`}
      onPress={() => navigation.navigate('Area', { id: areas[0].id })}
    />
  ) : (
    <ActionRow
      icon="cloud-download-outline"
      label="Download for offline use"
      onPress={() => navigation.navigate('NewArea', { kind, id: summary.id })}
    />
  );
}
