import { useNavigation } from '@react-navigation/native';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import { ScrollPage } from '../components/layout';

/** Stands in for a screen that was left open while its route or track was deleted. */
export default function LineGoneState() {
  const navigation = useNavigation();
  return (
    <ScrollPage>
      <EmptyState icon="trash-outline" title="Deleted" text="This is no longer in your library.">
        <Button label="Back to the library" onPress={() => navigation.popTo('Library')} />
      </EmptyState>
    </ScrollPage>
  );
}
