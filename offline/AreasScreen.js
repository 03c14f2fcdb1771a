import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';
import Banner from '../ui/components/Banner';
import Button from '../ui/components/Button';
import EmptyState from '../ui/components/EmptyState';
import { ScrollPage } from '../ui/components/layout';
import Spinner from '../ui/components/Spinner';
import { countText } from '../ui/quantities';
import AreaCard from './components/AreaCard';

export default function AreasScreen({ navigation }) {
  const { areas } = useServices();
  const { status, all, unreadableCount } = useStore(areas.store);
  const addButton = (
    <Button label="Download an area" icon="add" onPress={() => navigation.navigate('AreaFrame')} />
  );
  const cards = all.map((area) => (
    <AreaCard
      key={area.id}
      area={area}
      onPress={() => navigation.navigate('Area', { id: area.id })}
    />
  ));
  const empty = (
    <EmptyState
      icon="cloud-download-outline"
      title="No offline areas yet"
      text="Download an area before you set out. The map, search, routing and sun times then work there with no signal."
    >
      {addButton}
    </EmptyState>
  );

  return (
    <ScrollPage>
      {status === 'loading' && <Spinner />}
      {status === 'failed' && (
        <Banner tone="danger" icon="alert-circle" text="Your areas could not be read.">
          <Button kind="plain" label="Retry" onPress={areas.reload} />
        </Banner>
      )}
      {unreadableCount > 0 && (
        <Banner
          icon="warning-outline"
          text={`${countText(unreadableCount, 'area')} can’t be read, and must be downloaded again.`}
        />
      )}
      {cards}
      {status === 'ready' && (all.length === 0 ? empty : addButton)}
    </ScrollPage>
  );
}
