import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { cacheFiles } from './binaryFiles';

/**
 * @typedef {{uri: string, exif: object}} PickedImage A file in the cache, and its flat EXIF tags.
 *
 * @typedef {object} PhotoPickerDriver The system's gallery needs no permission.
 * @property {() => Promise<boolean>} mayUseCamera Prompts, if the system still allows.
 * @property {(source: 'camera' | 'gallery') => Promise<PickedImage | null>} pick Null if the user
 *   chose none.
 * @property {() => Promise<PickedImage | null>} takeInterrupted Answers, once, what was picked while
 *   the system had killed the app.
 * @property {() => Promise<void>} removeCopies Removes what `pick` and `toJpeg` left in the cache.
 */

const LAUNCHERS = { camera: launchCameraAsync, gallery: launchImageLibraryAsync };
const CACHE_FOLDERS = ['ImagePicker', 'ImageManipulator'];

function imageIn(result) {
  const asset = result?.assets?.[0];
  return asset ? { uri: asset.uri, exif: asset.exif ?? {} } : null;
}

/** @type {PhotoPickerDriver} */
export const photoPicker = {
  mayUseCamera: async () => (await requestCameraPermissionsAsync()).granted,

  pick: (source) => LAUNCHERS[source]({ mediaTypes: ['images'], exif: true }).then(imageIn),

  takeInterrupted: () => getPendingResultAsync().then(imageIn),

  async removeCopies() {
    await Promise.all(CACHE_FOLDERS.map(cacheFiles.removeFolder));
  },
};
