import { Directory, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

/**
 * @typedef {{uri: string, exif: object}} PickedImage A file in the cache, and its flat EXIF tags.
 *
 * @typedef {object} PhotoPickerDriver The system's gallery needs no permission.
 * @property {() => Promise<boolean>} mayUseCamera Prompts, if the system still allows.
 * @property {(source: 'camera' | 'gallery') => Promise<PickedImage | null>} pick Null if the user
 *   chose none.
 * @property {() => Promise<void>} removeCopies Removes what `pick` and `toJpeg` left in the cache.
 */

const LAUNCHERS = { camera: launchCameraAsync, gallery: launchImageLibraryAsync };
const CACHE_FOLDERS = ['ImagePicker', 'ImageManipulator'];

/** @type {PhotoPickerDriver} */
export const photoPicker = {
  mayUseCamera: async () => (await requestCameraPermissionsAsync()).granted,

  async pick(source) {
    const { canceled, assets } = await LAUNCHERS[source]({ mediaTypes: ['images'], exif: true });
    return canceled ? null : { uri: assets[0].uri, exif: assets[0].exif ?? {} };
  },

  async removeCopies() {
    const folders = CACHE_FOLDERS.map((name) => new Directory(Paths.cache, name));
    folders.filter((folder) => folder.exists).forEach((folder) => folder.delete());
  },
};
