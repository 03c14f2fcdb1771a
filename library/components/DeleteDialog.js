import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../services/ServicesContext';
import ConfirmDialog from '../../ui/components/ConfirmDialog';
import { KIND_LOOKS } from '../../ui/route/kindLooks';
import { deleteLine } from '../edits';

export default function DeleteDialog({ kind, summary, onClose }) {
  const navigation = useNavigation();
  const services = useServices();
  const { noun, title } = KIND_LOOKS[kind];

  function handleConfirm() {
    onClose();
    navigation.goBack();
    deleteLine(services, kind, summary.id).then(
      () => services.notices.confirm(`${title} deleted.`),
      () => services.notices.warn(`The ${noun} could not be deleted. Try again.`),
    );
  }

  return (
    <ConfirmDialog
      title={`Delete this ${noun}?`}
      text={`“${summary.name}” will be gone for good. Export it first to keep a copy.`}
      action={`Delete ${noun}`}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
