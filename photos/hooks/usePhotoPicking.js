import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { draftOf, UNREADABLE_PICTURE } from '../photoDraft';

/** `pick('camera')` or `pick('gallery')` calls `onPicked` with a PhotoDraft. */
export default function usePhotoPicking(onPicked) {
  const { drivers, notices } = useServices();

  async function prepare(source) {
    const isJustTaken = source === 'camera';
    if (isJustTaken && !(await drivers.photoPicker.mayUseCamera()))
      return { isCameraRefused: true };
    await drivers.photoPicker.removeCopies();
    const picked = await drivers.photoPicker.pick(source);
    return { draft: picked && (await draftOf(drivers, picked, isJustTaken)) };
  }

  const picking = useMutation({
    mutationFn: prepare,
    onError: () => notices.warn(UNREADABLE_PICTURE),
  });

  return {
    pick: (source) =>
      picking.mutate(source, { onSuccess: ({ draft }) => draft && onPicked(draft) }),
    busySource: picking.isPending ? picking.variables : null,
    isCameraRefused: Boolean(picking.data?.isCameraRefused),
    dismissRefusal: picking.reset,
  };
}
