import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ActionRow from '../../ui/components/ActionRow';
import { Card } from '../../ui/components/layout';
import useGpxExport from '../hooks/useGpxExport';
import useSaveAsRoute from '../hooks/useSaveAsRoute';
import DeleteDialog from './DeleteDialog';
import EditRouteRow from './EditRouteRow';
import OfflineRow from './OfflineRow';
import RenameDialog from './RenameDialog';

/** All else that can be done with a route or track. What needs its points waits for `item`. */
export default function ActionsCard({ kind, summary, item }) {
  const navigation = useNavigation();
  const exporting = useGpxExport(kind);
  const converting = useSaveAsRoute();
  const [dialog, setDialog] = useState(null);
  const dialogProps = { kind, summary, onClose: () => setDialog(null) };

  const trackRows = summary.distanceM > 0 && (
    <>
      <ActionRow
        icon="cut-outline"
        label="Trim the ends"
        onPress={() => navigation.navigate('Trim', { id: summary.id })}
      />
      <ActionRow
        icon="material:route"
        label="Save as a route"
        isBusy={converting.isPending}
        onPress={() => converting.mutate(item)}
      />
    </>
  );

  return (
    <Card $gap={2}>
      {item && (
        <>
          <OfflineRow kind={kind} summary={summary} />
          <ActionRow
            icon="share-outline"
            label="Export GPX"
            isBusy={exporting.isPending}
            onPress={() => exporting.mutate(item)}
          />
          {kind === 'routes' ? <EditRouteRow route={item} /> : trackRows}
        </>
      )}
      <ActionRow icon="pencil-outline" label="Rename" onPress={() => setDialog('rename')} />
      <ActionRow
        icon="trash-outline"
        label="Delete"
        tone="danger"
        onPress={() => setDialog('delete')}
      />
      {dialog === 'rename' && <RenameDialog {...dialogProps} />}
      {dialog === 'delete' && <DeleteDialog {...dialogProps} />}
    </Card>
  );
}
