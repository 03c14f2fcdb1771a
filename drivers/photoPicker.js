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
 */

const LAUNCHERS = { camera: launchCameraAsync, gallery: launchImageLibraryAsync };

/** @type {PhotoPickerDriver} */
export const photoPicker = {
  mayUseCamera: async () => (await requestCameraPermissionsAsync()).granted,

  async pick(source) {
    const { canceled, assets } = await LAUNCHERS[source]({ mediaTypes: ['images'], exif: true });
    return canceled ? null : { uri: assets[0].uri, exif: assets[0].exif ?? {} };
  },
};
