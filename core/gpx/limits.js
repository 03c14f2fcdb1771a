export const MAX_GPX_BYTES = 20 * 2 ** 20;
const MAX_GPX_POINTS = 200_000;

/** A file is refused. The message is written for the user. */
export class GpxError extends Error {
  name = 'GpxError';
}

export function notGpx(cause) {
  return new GpxError(cause ? `Not a valid GPX file: ${cause}` : 'Not a valid GPX file');
}

/** Refuses a file that is too large. Call it before reading the file. */
export function checkGpxSize(byteCount) {
  if (byteCount > MAX_GPX_BYTES) {
    throw new GpxError('This file is larger than 20 MB. Split it and import the parts.');
  }
}

export function checkPointCount(count) {
  if (count > MAX_GPX_POINTS) {
    throw new GpxError('This file has more than 200,000 points. Split it and import the parts.');
  }
}
