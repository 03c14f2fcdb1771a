import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/**
 * Writes any image that the phone can read, HEIC included, to the cache as an upright JPEG with no
 * EXIF and no side over `maxSidePx`.
 *
 * @param {string} uri
 * @param {{maxSidePx: number, quality: number}} options `quality` runs from 0 to 1.
 * @returns {Promise<{uri: string, width: number, height: number}>}
 */
export async function toJpeg(uri, { maxSidePx, quality }) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // The picker's own width and height may be those from before the image was turned upright.
    image = await context.renderAsync();
    const longSide = image.width > image.height ? 'width' : 'height';
    if (image[longSide] > maxSidePx) {
      image.release();
      image = await context.resize({ [longSide]: maxSidePx }).renderAsync();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    image?.release();
    context.release();
  }
}
