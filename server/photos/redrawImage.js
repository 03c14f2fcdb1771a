import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { JPEG_QUALITY, MAX_SIDE_PX } from '@tarnway/core/photos/photoRules';
import { HttpError } from '../http/HttpError.js';
import { isSrgb } from './isSrgb.js';

const MAX_MEGAPIXELS = 25;
const THUMBNAIL_PX = 256;
/** Many cameras write JPEGs that decode well, but with a warning. */
const DECODING = { failOn: 'error', limitInputPixels: MAX_MEGAPIXELS * 1e6 };
/** Optimised coding holds the whole image in memory, to save a hundredth of its bytes. */
const ENCODING = { quality: JPEG_QUALITY * 100, optimiseCoding: false };

// Told by their first bytes, so that no other of sharp's decoders ever sees an upload.
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC = /^.{4}ftyp(hei.|hev.|m[is]f1)/s;

const [oneAtATime, twoAtATime] = [pLimit(1), pLimit(2)];

// No upload is read twice, and the cache would hold on to its pixels.
sharp.cache(false);

async function checkFormat(file) {
  const start = await text(createReadStream(file, { end: 11, encoding: 'latin1' }));
  if (JPEG_PNG_OR_WEBP.test(start)) return;
  const message = HEIC.test(start)
    ? 'HEIC images can’t be read here. Convert it to JPEG first.'
    : 'The file is not a JPEG, PNG or WebP image.';
  throw new HttpError(415, 'unsupportedImage', message);
}

function refuseUndecodable({ message }) {
  throw message.includes('pixel limit')
    ? new HttpError(413, 'tooManyPixels', `The image has over ${MAX_MEGAPIXELS} megapixels.`)
    : new HttpError(422, 'damagedImage', 'The image is damaged or cut short.');
}

async function redraw(file, { icc }) {
  // Converting sRGB to sRGB would take longer than all the rest.
  const { data, info } = await sharp(file, { ...DECODING, ignoreIcc: isSrgb(icc) })
    .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true, kernel: 'cubic' })
    .autoOrient()
    .flatten({ background: 'white' })
    .jpeg(ENCODING)
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUndecodable);
  const thumbnail = await sharp(data).resize(THUMBNAIL_PX, THUMBNAIL_PX).jpeg(ENCODING).toBuffer();
  return { image: data, thumbnail, width: info.width, height: info.height };
}

/**
 * Decodes an image file and encodes it anew: upright, in sRGB and with none of its metadata.
 * @returns {Promise<{image: Buffer, thumbnail: Buffer, width: number, height: number}>}
 */
export async function redrawImage(file) {
  await checkFormat(file);
  const header = await sharp(file, DECODING).metadata().catch(refuseUndecodable);
  const task = () => redraw(file, header);
  // Most images pass through memory row by row. These are held whole: at full size, or to be turned.
  if (header.format === 'webp' || header.isProgressive) return oneAtATime(task);
  return header.orientation > 1 ? twoAtATime(task) : task();
}
