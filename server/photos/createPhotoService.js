import { Router } from 'express';
import { z } from 'zod';
import { imagePath, REPORT_REASONS } from '@tarnway/core/photos/photoRules';
import { HttpError } from '../http/HttpError.js';
import { limitRate } from '../http/limitRate.js';
import { bboxParam } from '../http/schemas.js';
import { validate } from '../http/validate.js';
import { SettingsError } from '../settings.js';
import { explainFullDisk } from './diskRoom.js';
import { IMAGE_SIZES, openPhotoStore } from './openPhotoStore.js';
import { createUploadReceiver, idSchema } from './receiveUpload.js';

/** Each kind of request that takes room on the disk may be this share of a client's requests. */
const WRITE_SHARE = 1 / 20;
/** An image never changes, but a deleted one must soon leave every cache. */
const IMAGE_OPTIONS = { maxAge: '1h', dotfiles: 'allow' };

const listQuery = z.object({
  bbox: bboxParam,
  page: z.coerce.number().int().min(1).max(1000).optional(),
});
const ownerHeader = z.string('Send the owner’s deviceId in the X-Device-Id header.').pipe(idSchema);
const reportBody = z.object({ reason: z.enum(REPORT_REASONS) });

const noSuchPhoto = () => new HttpError(404, 'noSuchPhoto', 'This photo is no longer on the map.');

/** Makes the function that gives a photo its addresses, on the server as this client reached it. */
function urlAdder({ protocol, host }) {
  const urlOf = ({ remoteId }, size) => `${protocol}://${host}${imagePath(remoteId, size)}`;
  return (photo) => ({
    ...photo,
    url: urlOf(photo, 'image'),
    thumbnailUrl: urlOf(photo, 'thumbnail'),
  });
}

function createImageRouter(store) {
  return Router().get('/photos/:id/:size.jpg', ({ params: { id, size } }, response) => {
    if (!IMAGE_SIZES.includes(size) || !store.has(id)) throw noSuchPhoto();
    response.sendFile(store.fileOf(id, size), IMAGE_OPTIONS);
  });
}

function createPhotoRouter(store, { rateLimitPerMinute }) {
  const limitWrites = (options) => limitRate(Math.ceil(rateLimitPerMinute * WRITE_SHARE), options);
  // Deleting an unknown id stores a withdrawal.
  const limitMisses = limitWrites({ skipSuccessfulRequests: true });
  const receiveUpload = createUploadReceiver(store);
  return Router()
    .post('/photos', limitWrites(), async (request, response) => {
      response.json(urlAdder(request)({ remoteId: await receiveUpload(request, response) }));
    })
    .get('/photos', (request, response) => {
      const { bbox, page } = validate(listQuery, request.query);
      const photos = page ? store.page(bbox, page) : store.overview(bbox);
      response.set('Cache-Control', 'no-cache').json(photos.map(urlAdder(request)));
    })
    .get('/photos/:id', (request, response) => {
      if (!store.has(request.params.id)) throw noSuchPhoto();
      response
        .set('Cache-Control', 'no-cache')
        .json(urlAdder(request)({ remoteId: request.params.id }));
    })
    .delete('/photos/:id', limitMisses, async ({ params: { id }, headers }, response) => {
      const deviceId = validate(ownerHeader, headers['x-device-id'] || null);
      const remoteId = store.findOwn(deviceId, validate(idSchema, id));
      if (!remoteId) {
        if (store.has(id))
          throw new HttpError(403, 'notOwner', 'Only its author can delete a photo.');
        store.withdraw(deviceId, id);
        throw noSuchPhoto();
      }
      await store.remove(remoteId);
      response.sendStatus(204);
    })
    .post('/photos/:id/reports', limitWrites(), ({ params: { id }, body }, response) => {
      const { reason } = validate(reportBody, body);
      if (!store.has(id)) throw noSuchPhoto();
      store.reports.add(id, reason);
      response.sendStatus(204);
    })
    .use(explainFullDisk);
}

function openAndRecover(folder) {
  try {
    const store = openPhotoStore(folder);
    store.recover();
    return store;
  } catch (cause) {
    throw new SettingsError(`Setting PHOTOS_DIR: Cannot use ${folder}: ${cause.message}`, {
      cause,
    });
  }
}

/** All under `/photos`. The images have a router of their own, to mount before the rate limit. */
export function createPhotoService(settings) {
  if (!settings.servesPhotos) return { imageRouter: Router(), router: Router(), close() {} };
  const store = openAndRecover(settings.photosDir);
  return {
    imageRouter: createImageRouter(store),
    router: createPhotoRouter(store, settings),
    close: store.close,
  };
}
