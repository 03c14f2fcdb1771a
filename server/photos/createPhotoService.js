import { Router } from 'express';
import { z } from 'zod';
import { REPORT_REASONS } from '@tarnway/core/photos/photoRules';
import { HttpError } from '../http/HttpError.js';
import { limitRate } from '../http/limitRate.js';
import { bboxParam } from '../http/schemas.js';
import { validate } from '../http/validate.js';
import { SettingsError } from '../settings.js';
import { explainFullDisk } from './diskRoom.js';
import { IMAGE_SIZES, openPhotoStore } from './openPhotoStore.js';
import { createUploadReceiver, idSchema } from './receiveUpload.js';

/** Uploads, and reports too, may be this share of a client's requests. */
const WRITE_SHARE = 1 / 20;
/** An image never changes, but a deleted one must soon leave every cache. */
const IMAGE_OPTIONS = { maxAge: '1h', dotfiles: 'allow' };

const listQuery = z.object({
  bbox: bboxParam,
  page: z.coerce.number().int().min(1).max(1000).optional(),
});
const ownerHeader = z.object({ 'x-device-id': idSchema });
const reportBody = z.object({ reason: z.enum(REPORT_REASONS) });

const noSuchPhoto = () => new HttpError(404, 'noSuchPhoto', 'This photo is no longer on the map.');

const withUrls = (photo) => ({
  ...photo,
  url: `/photos/${photo.remoteId}/image.jpg`,
  thumbnailUrl: `/photos/${photo.remoteId}/thumbnail.jpg`,
});

function createImageRouter(store) {
  return Router().get('/photos/:id/:size.jpg', ({ params: { id, size } }, response) => {
    if (!IMAGE_SIZES.includes(size) || !store.has(id)) throw noSuchPhoto();
    response.sendFile(store.fileOf(id, size), IMAGE_OPTIONS);
  });
}

function createRouter(store, { rateLimitPerMinute }) {
  const limitWrites = () => limitRate(Math.ceil(rateLimitPerMinute * WRITE_SHARE));
  const receiveUpload = createUploadReceiver(store);
  return Router()
    .post('/photos', limitWrites(), async (request, response) => {
      response.json(withUrls({ remoteId: await receiveUpload(request, response) }));
    })
    .get('/photos', (request, response) => {
      const { bbox, page } = validate(listQuery, request.query);
      const photos = page ? store.page(bbox, page) : store.overview(bbox);
      response.set('Cache-Control', 'no-cache').json(photos.map(withUrls));
    })
    .delete('/photos/:id', async ({ params: { id }, headers }, response) => {
      const deviceId = validate(ownerHeader, headers)['x-device-id'];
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
    router: createRouter(store, settings),
    close: store.close,
  };
}
