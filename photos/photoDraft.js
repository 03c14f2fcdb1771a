import { exifPlace, exifTime } from '@tarnway/core/photos/exif';
import { JPEG_QUALITY, MAX_SIDE_PX } from '@tarnway/core/photos/photoRules';

/**
 * @typedef {object} PhotoDraft
 * @property {{uri: string, width: number, height: number}} image A JPEG that is ready to be sent.
 * @property {{lat: number, lon: number} | null} place From its EXIF.
 * @property {string | null} takenAt
 * @property {boolean} isJustTaken
 */

export const UNREADABLE_PICTURE = 'That picture can’t be opened. Try another one.';

/**
 * @param {import('../drivers/photoPicker').PickedImage} picked
 * @returns {Promise<PhotoDraft>}
 */
export async function draftOf({ toJpeg }, { uri, exif }, isJustTaken) {
  const image = await toJpeg(uri, { maxSidePx: MAX_SIDE_PX, quality: JPEG_QUALITY });
  const takenAt = isJustTaken ? new Date().toISOString() : exifTime(exif, Date.now());
  return { image, place: exifPlace(exif), takenAt, isJustTaken };
}
