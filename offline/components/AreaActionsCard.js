import { useNavigation } from '@react-navigation/native';
import { bboxOfCells } from '@tarnway/core/areas/cells';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import useRegion from '../../services/useRegion';
import ActionRow from '../../ui/components/ActionRow';
import ConfirmDialog from '../../ui/components/ConfirmDialog';
import { Card } from '../../ui/components/layout';
import NameDialog from '../../ui/components/NameDialog';
import { bytesText } from '../../ui/quantities';
import useAreaAction from '../hooks/useAreaAction';

const updateHint = (held, region) =>
  held.version === region?.version
    ? 'No newer map is known.'
    : `A newer map is available, of about ${bytesText(held.bytes)}.`;

export default function AreaActionsCard({ area: { id, name, cells, held, state } }) {
  const navigation = useNavigation();
  const { areas } = useServices();
  const region = useRegion();
  const act = useAreaAction(id);
  const [dialog, setDialog] = useState(null);
  const handleClose = () => setDialog(null);

  function handleShow() {
    const params = { bbox: bboxOfCells(cells) };
    navigation.navigate('MapTab', { screen: 'Home', params, pop: true });
  }

  function handleDelete() {
    navigation.goBack();
    act('remove');
  }

  return (
    <Card $gap={2}>
      <ActionRow icon="map-outline" label="Show on map" onPress={handleShow} />
      {state === 'ready' && (
        <ActionRow
          icon="refresh"
          label="Update"
          hint={updateHint(held, region)}
          onPress={() => act('renew')}
        />
      )}
      <ActionRow icon="pencil-outline" label="Rename" onPress={() => setDialog('rename')} />
      <ActionRow
        icon="trash-outline"
        label="Delete"
        tone="danger"
        onPress={() => setDialog('delete')}
      />
      {dialog === 'rename' && (
        <NameDialog
          title="Rename this area"
          initialName={name}
          onSave={(newName) => areas.rename(id, newName)}
          onClose={handleClose}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title="Delete this area?"
          text={`“${name}” will no longer work offline. Your routes and tracks stay.`}
          action="Delete area"
          onConfirm={handleDelete}
          onClose={handleClose}
        />
      )}
    </Card>
  );
}
