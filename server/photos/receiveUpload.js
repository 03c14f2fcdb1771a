import fs from 'node:fs/promises';
import { promisify } from 'node:util';
import multer from 'multer';
import { z } from 'zod';
import { believableTime } from '@tarnway/core/photos/exif';
import { photoFormSchema } from '@tarnway/core/photos/photoRules';
import { HttpError } from '../http/HttpError.js';
import { busy, createQueue } from '../http/queue.js';
import { instant, latitudeParam, longitudeParam } from '../http/schemas.js';
import { validate } from '../http/validate.js';
import { checkRoom } from './diskRoom.js';
import { redrawImage } from './redrawImage.js';

const MAX_IMAGE_MB = 20;
const FORM_LIMITS = {
  fileSize: MAX_IMAGE_MB * 2 ** 20,
  files: 1,
  fields: 16,
  fieldSize: 4096,
  // A name such as `a[4000000000]` would make an array that long, and have it walked.
  fieldNestingDepth: 0,
};
const MAX_FORM_BYTES = FORM_LIMITS.fileSize + FORM_LIMITS.fields * FORM_LIMITS.fieldSize;
/** This bounds memory, and leaves one of Node's four threads to files and compression. */
const DECODED_AT_ONCE = 3;
const MAX_WAITING = 64;
const RETRY_AFTER_S = 10;

/** It must also fit in a header or a path. */
export const idSchema = z
  .string()
  .trim()
  .regex(/^[ -~]{1,128}$/, 'Expected 1 to 128 ASCII characters');

/** A form sends an empty text for what was left out. */
const orNull = (schema) => z.preprocess((text) => text || null, schema.nullable());

const fieldsSchema = photoFormSchema.extend({
  deviceId: idSchema,
  clientId: orNull(idSchema),
  lat: latitudeParam,
  lon: longitudeParam,
  takenAt: orNull(instant.transform((time) => believableTime(Date.parse(time), Date.now()))),
});

const invalid = (message) => new HttpError(400, 'invalidRequest', message);
const tooLarge = () => new HttpError(413, 'tooLarge', `The image is over ${MAX_IMAGE_MB} MB.`);

function refuseForm(error) {
  // A fault of the disk is not the sender's.
  if (error.syscall) throw error;
  if (error.code === 'LIMIT_FILE_SIZE') throw tooLarge();
  throw invalid(error.field ? `${error.field}: ${error.message}` : error.message);
}

/** Makes the function that stores the photo in a multipart request, and answers its `remoteId`. */
export function createUploadReceiver(store) {
  const readForm = promisify(
    multer({ dest: store.pendingDir, limits: FORM_LIMITS }).single('image'),
  );
  const queue = createQueue({
    atOnce: DECODED_AT_ONCE,
    waiting: MAX_WAITING,
    refusal: () => busy('The server is busy with other photos.', RETRY_AFTER_S),
  });
  const redrawInTurn = (file) => queue.run(() => redrawImage(file));

  return async function receiveUpload(request, response) {
    if (request.get('Content-Length') > MAX_FORM_BYTES) throw tooLarge();
    // This spares the sender an upload that would be refused at its end.
    queue.refuseIfFull();
    await checkRoom(store.pendingDir);
    await readForm(request, response).catch(refuseForm);
    if (!request.file) throw invalid('Send multipart/form-data with the file as “image”.');
    try {
      const fields = validate(fieldsSchema, request.body);
      return (
        store.findRepeat(fields) ?? (await store.add(fields, await redrawInTurn(request.file.path)))
      );
    } finally {
      await fs.rm(request.file.path, { force: true });
    }
  };
}
