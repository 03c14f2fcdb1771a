import { pickerExif } from '../photos/pickerExif.mjs';
import { chooseFile } from './chooseFile';

/** @type {import('../../drivers/photoPicker').PhotoPickerDriver} */
export const photoPicker = {
  mayUseCamera: async () => true,
  takeInterrupted: async () => null,
  removeCopies: async () => {},

  // The camera is a file too, but gives no position, as on an iPhone.
  async pick(source) {
    const file = await chooseFile('image/*');
    if (!file) return null;
    const exif = source === 'camera' ? {} : await pickerExif(await file.arrayBuffer(), 'ios');
    return { uri: URL.createObjectURL(file), exif };
  },
};
