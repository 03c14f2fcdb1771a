import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';
import EmptyState from '../ui/components/EmptyState';
import Spinner from '../ui/components/Spinner';
import SavedLineCard from '../ui/route/SavedLineCard';
import { space } from '../ui/theme';

const LIST_STYLE = { padding: space.gutter, gap: space.gap };

/** The saved routes, or the saved tracks. */
export default function ShelfScreen({ navigation, route }) {
  const { kind } = route.params;
  const services = useServices();
  const { status, records } = useStore(services[kind].store);
  const summaries = useMemo(
    () => [...records.values()].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    [records],
  );

  function handleOpen({ id }) {
    services.activeLine.setState({ kind, id });
    navigation.navigate('MapTab', { screen: 'Home', pop: true });
  }

  if (status === 'loading') return <Spinner />;
  return (
    <FlatList
      data={summaries}
      contentContainerStyle={LIST_STYLE}
      renderItem={({ item }) => <SavedLineCard kind={kind} summary={item} onPress={handleOpen} />}
      ListEmptyComponent={
        <EmptyState
          icon="material:route"
          title={`No ${kind} yet`}
          text="What you save shows here."
        />
      }
    />
  );
}
