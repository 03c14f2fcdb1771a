// Redraws the layer picker's previews in assets/layers, from the practice valley.
import path from 'node:path';
import sharp from 'sharp';
import { BASE_TILE_LAYERS } from '@tarnway/core/cartography/layers';
import { openRegion } from '@tarnway/server/region/openRegion';
import { at } from '../valley/frame.mjs';
import { preparePracticeValley } from '../valley/preparePracticeValley.mjs';
import { stitchMap } from './pictures/stitchMap.mjs';

const FOLDER = path.join(import.meta.dirname, '../../assets/layers');
/** The foot of the lake, where a hillside, a trail, a road and a cycle route come together. */
const VIEW = { center: at(830, 1200), zoom: 13, width: 192, height: 192 };
const PREVIEWS = [...BASE_TILE_LAYERS.map((layer) => [layer, layer]), ['satellite', 'aerial']];

const region = openRegion(await preparePracticeValley({}));
for (const [name, layer] of PREVIEWS) {
  const picture = await stitchMap(region, { ...VIEW, layers: [layer] });
  await sharp(picture)
    .png({ palette: true })
    .toFile(path.join(FOLDER, `${name}.png`));
}
