import { useMutation } from '@tanstack/react-query';
import { exifPlace, exifTime } from '@tarnway/core/photos/exif';
import { JPEG_QUALITY, MAX_SIDE_PX } from '@tarnway/core/photos/photoRules';
import { useServices } from '../../services/ServicesContext';

/**
 * @typedef {object} PhotoDraft
 * @property {{uri: string, width: number, height: number}} image A JPEG that is ready to be sent.
 * @property {{lat: number, lon: number} | null} place From its EXIF.
 * @property {string | null} takenAt
 * @property {boolean} isJustTaken
 */

/** `pick('camera')` or `pick('gallery')` calls `onPicked` with a PhotoDraft. */
export default function usePhotoPicking(onPicked) {
  const { drivers, notices } = useServices();

  async function prepare(source) {
    const isJustTaken = source === 'camera';
    if (isJustTaken && !(await drivers.photoPicker.mayUseCamera()))
      return { isCameraRefused: true };
    await drivers.photoPicker.removeCopies();
    const picked = await drivers.photoPicker.pick(source);
    if (!picked) return {};
    const image = await drivers.toJpeg(picked.uri, {
      maxSidePx: MAX_SIDE_PX,
      quality: JPEG_QUALITY,
    });
    const takenAt = isJustTaken ? new Date().toISOString() : exifTime(picked.exif, Date.now());
    return { draft: { image, place: exifPlace(picked.exif), takenAt, isJustTaken } };
  }

  const picking = useMutation({
    mutationFn: prepare,
    onError: () => notices.warn('That picture can’t be opened. Try another one.'),
  });

  return {
    pick: (source) =>
      picking.mutate(source, { onSuccess: ({ draft }) => draft && onPicked(draft) }),
    busySource: picking.isPending ? picking.variables : null,
    isCameraRefused: Boolean(picking.data?.isCameraRefused),
    dismissRefusal: picking.reset,
  };
}
