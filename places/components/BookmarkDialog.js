import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import ConfirmDialog from '../../ui/components/ConfirmDialog';
import NotSavedBanner from '../../ui/components/NotSavedBanner';
import TextField from '../../ui/components/TextField';
import useNameField from '../../ui/hooks/useNameField';
import { ink } from '../../ui/theme';
import ColorChoice from './ColorChoice';

/** Names, colours and saves a bookmark. One without an `id` is new. */
export default function BookmarkDialog({ bookmark, onSaved, onClose }) {
  const { bookmarks, drivers } = useServices();
  const [id] = useState(() => bookmark.id ?? drivers.newId());
  const [color, setColor] = useState(bookmark.color ?? ink.bookmarks.Violet);
  const { field, withName } = useNameField(bookmark.name);
  const saving = useMutation({
    mutationFn: (edited) => bookmarks.put([edited]),
    onSuccess(_, saved) {
      onClose();
      onSaved?.(saved);
    },
  });
  const handleSave = withName((name) => saving.mutate({ ...bookmark, id, name, color }));

  return (
    <ConfirmDialog
      title={bookmark.id ? 'Edit bookmark' : 'New bookmark'}
      kind="primary"
      action="Save"
      isBusy={saving.isPending}
      onConfirm={handleSave}
      onClose={onClose}
    >
      <TextField {...field} autoFocus={!bookmark.id} onSubmitEditing={handleSave} />
      <ColorChoice value={color} onChange={setColor} />
      {saving.isError && <NotSavedBanner />}
    </ConfirmDialog>
  );
}
