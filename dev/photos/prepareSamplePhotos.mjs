import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { DAY_MS } from '@tarnway/core/units';
import { openPhotoStore } from '@tarnway/server/photos/openPhotoStore';
import { redrawImage } from '@tarnway/server/photos/redrawImage';
import { at } from '../valley/frame.mjs';
import { drawScene } from './drawScene.mjs';

const FOLDER = fileURLToPath(new URL('../.cache/photos', import.meta.url));

const CATEGORY_OF = {
  lake: 'viewpoint',
  cross: 'viewpoint',
  hut: 'landmark',
  castle: 'landmark',
  fallenTree: 'trailCondition',
  snow: 'trailCondition',
};

/** Place, subject, light, contributor, age in days, caption. */
const SAMPLES = [
  [
    at(-760, 760),
    'fallenTree',
    'haze',
    'Vroni',
    2,
    'A spruce lies across the path. Bikes must be carried.',
  ],
  [at(-2050, 2000), 'cross', 'dusk', 'Jonas K.', 12, 'Last light on the Sonnenköpfl.'],
  [at(-2030, 2010), 'cross', 'noon', 'Amélie', 40, 'The whole valley at your feet.'],
  [at(-1900, 4500), 'hut', 'noon', 'Vroni', 25, 'Buttermilk and shade at the Jägerstüberl.'],
  [at(520, 1560), 'castle', 'dusk', 'Tomáš', 90, 'The keep of Falkenruh.'],
  [at(1700, 2750), 'lake', 'noon', 'Amélie', 6, 'Calm water until about eleven.'],
  [at(-4700, 1150), 'lake', 'dusk', 'Jonas K.', 150, 'The Blaue Lacke, ten minutes from the hut.'],
  [at(1400, -5600), 'snow', 'noon', 'Tomáš', 210, 'Old snow above the hut. Bring spikes.'],
];

/** The PHOTOS_DIR of the practice valley, with its samples. It outlasts a rebuild of the valley. */
export async function prepareSamplePhotos(folder = FOLDER) {
  if (existsSync(folder)) return folder;
  const store = openPhotoStore(folder);
  const file = path.join(store.pendingDir, 'sample');
  for (const [seed, [place, subject, light, displayName, ageDays, caption]] of SAMPLES.entries()) {
    await drawScene({ subject, light, seed }).jpeg({ quality: 95 }).toFile(file);
    const fields = {
      ...place,
      caption,
      displayName,
      category: CATEGORY_OF[subject],
      takenAt: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
      deviceId: `phone of ${displayName}`,
      clientId: null,
    };
    await store.add(fields, await redrawImage(file));
  }
  store.close();
  return folder;
}
