import { displayNameSchema } from '@tarnway/core/displayName';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import ConfirmDialog from '../../ui/components/ConfirmDialog';
import TextField from '../../ui/components/TextField';

export default function DisplayNameDialog({ onClose }) {
  const { settings } = useServices();
  const [text, setText] = useState(settings.getState().displayName ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { data, error } = displayNameSchema.optional().safeParse(text.trim() || undefined);

  function handleSave() {
    setWasSubmitted(true);
    if (error) return;
    settings.setState({ displayName: data });
    onClose();
  }

  return (
    <ConfirmDialog
      title="Display name"
      text="It goes on the photos that you publish from now on. Leave it empty to have none."
      kind="primary"
      action="Save"
      onConfirm={handleSave}
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={text}
        error={wasSubmitted ? error?.issues[0].message : null}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={handleSave}
      />
    </ConfirmDialog>
  );
}
