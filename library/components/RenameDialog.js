import { useServices } from '../../services/ServicesContext';
import { KIND_LOOKS } from '../../ui/route/kindLooks';
import NameDialog from '../../ui/components/NameDialog';

export default function RenameDialog({ kind, summary, onClose }) {
  const collection = useServices()[kind];
  return (
    <NameDialog
      title={`Rename this ${KIND_LOOKS[kind].noun}`}
      initialName={summary.name}
      onSave={(name) => collection.amend(summary.id, { name })}
      onClose={onClose}
    />
  );
}
