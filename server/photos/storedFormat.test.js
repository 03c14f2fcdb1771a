import assert from 'node:assert/strict';
import { copyFileSync } from 'node:fs';
import test from 'node:test';
import { photoClient } from '../../tests/support/photoClient.mjs';
import { VILLAGE } from '../../tests/support/smallVillage.mjs';
import { serveTestRegion, tempFolder } from '../../tests/support/testRegion.mjs';
import { photoDatabaseIn } from './openPhotoStore.js';

const SAMPLE = new URL('../../tests/samples/0.1.0/photos.sqlite', import.meta.url);
const ITS_AUTHOR = '00000000-0000-4000-8000-000000000001';

test('the photo database of release 0.1.0 opens, and still knows who owns what', async (t) => {
  const folder = tempFolder();
  copyFileSync(SAMPLE, photoDatabaseIn(folder));
  const server = await serveTestRegion({ ...VILLAGE, env: { PHOTOS_DIR: folder } });
  t.after(server.close);
  const photos = photoClient(server.url);

  const [{ remoteId, caption, authorName }] = await photos.list('9.5,47.49,9.51,47.51');
  assert.deepEqual([caption, authorName], ['Published', 'Mara']);
  assert.equal((await photos.remove(remoteId)).status, 403);
  assert.equal((await photos.remove(remoteId, ITS_AUTHOR)).status, 204);
});
