import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import ConfirmDialog from '../../ui/components/ConfirmDialog';
import { countText } from '../../ui/quantities';

export default function DeleteBookmarksDialog({ unwanted, onDeleted, onClose }) {
  const { bookmarks, notices } = useServices();
  const what =
    unwanted.length === 1 ? `“${unwanted[0].name}”` : countText(unwanted.length, 'bookmark');
  const deleting = useMutation({
    mutationFn: () => bookmarks.remove(unwanted.map(({ id }) => id)),
    onSuccess: () => onDeleted?.(),
    onError: () => notices.warn(`${what} could not be deleted. Try again.`),
    onSettled: () => onClose(),
  });
  return (
    <ConfirmDialog
      title={`Delete ${what}?`}
      text="This can’t be undone."
      action="Delete"
      isBusy={deleting.isPending}
      onConfirm={() => deleting.mutate()}
      onClose={onClose}
    />
  );
}
