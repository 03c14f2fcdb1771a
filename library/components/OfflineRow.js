import { useNavigation } from '@react-navigation/native';
import { useAreaOfLine } from '../../services/useAreas';
import ActionRow from '../../ui/components/ActionRow';

/** Leads to the offline area that covers a route or track, or to the download of one. */
export default function OfflineRow({ kind, summary }) {
  const navigation = useNavigation();
  const area = useAreaOfLine(kind, summary);
  return area ? (
    <ActionRow
      icon="cloud-done-outline"
      tone="success"
      label="Available offline"
      hint={`In the area “${area.name}”`}
      onPress={() => navigation.navigate('Area', { id: area.id })}
    />
  ) : (
    <ActionRow
      icon="cloud-download-outline"
      label="Download for offline use"
      onPress={() => navigation.navigate('NewArea', { kind, id: summary.id })}
    />
  );
}
