import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';
import Button from '../ui/components/Button';
import EmptyState from '../ui/components/EmptyState';
import { ScrollPage } from '../ui/components/layout';
import Spinner from '../ui/components/Spinner';
import { KIND_LOOKS } from '../ui/route/kindLooks';
import ShelfList from './components/ShelfList';
import UnreadableBanner from './components/UnreadableBanner';

/** The saved routes, or the saved tracks. */
export default function ShelfScreen({ kind, onImport }) {
  const collection = useServices()[kind];
  const { status, records, unreadableCount } = useStore(collection.store);
  const note = <UnreadableBanner kind={kind} count={unreadableCount} />;
  const { icon, howToGetOne } = KIND_LOOKS[kind];

  if (status === 'loading') return <Spinner />;
  if (status === 'failed') {
    return (
      <ScrollPage>
        <EmptyState
          icon="alert-circle"
          title={`Your ${kind} could not be loaded`}
          text="The phone’s storage did not answer. Nothing has been deleted."
        >
          <Button label="Try again" onPress={collection.load} />
        </EmptyState>
      </ScrollPage>
    );
  }
  if (records.size === 0) {
    return (
      <ScrollPage>
        {note}
        <EmptyState icon={icon} title={`No ${kind} yet`} text={howToGetOne}>
          <Button label="Import GPX" icon="download-outline" onPress={onImport} />
        </EmptyState>
      </ScrollPage>
    );
  }
  return <ShelfList kind={kind} records={records} note={note} onImport={onImport} />;
}
