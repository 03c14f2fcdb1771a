import { useServices } from '../../services/ServicesContext';
import ConfirmDialog from '../../ui/components/ConfirmDialog';

/** Explains, in `text`, what the location is needed for, and links to the phone's settings. */
export default function LocationNeededDialog({ title = 'Location is off', text, onClose }) {
  const { drivers } = useServices();

  function handleConfirm() {
    onClose();
    drivers.location.openSettings();
  }

  return (
    <ConfirmDialog
      title={title}
      text={text}
      kind="primary"
      action="Open settings"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
