import { useMutation } from '@tanstack/react-query';
import ConfirmDialog from './ConfirmDialog';
import TextField from './TextField';
import useNameField from '../hooks/useNameField';
import NotSavedBanner from './NotSavedBanner';

/** Asks for a name, and stays open until `onSave(name)` has succeeded. */
export default function NameDialog({ initialName, onSave, onClose, ...props }) {
  const { field, withName } = useNameField(initialName);
  const saving = useMutation({ mutationFn: (name) => onSave(name), onSuccess: onClose });
  const handleSave = withName((name) => saving.isPending || saving.mutate(name));
  return (
    <ConfirmDialog
      kind="primary"
      action="Save"
      isBusy={saving.isPending}
      onConfirm={handleSave}
      onClose={onClose}
      {...props}
    >
      <TextField {...field} autoFocus onSubmitEditing={handleSave} />
      {saving.isError && <NotSavedBanner />}
    </ConfirmDialog>
  );
}
