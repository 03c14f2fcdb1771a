// Redraws the pictures in docs/map-styles.md, from the regions in SAMPLE_DATA.
import path from 'node:path';
import sharp from 'sharp';
import { BASE_TILE_LAYERS } from '@tarnway/core/cartography/layers';
import { importTestRegion } from '../../tests/support/testRegion.mjs';
import { blankPicture, stitchMap } from './pictures/stitchMap.mjs';

const FOLDER = path.join(import.meta.dirname, '../../docs/images');
const PLACES_BY_SAMPLE = {
  liechtenstein: { malbun: { lat: 47.1022, lon: 9.6075 }, vaduz: { lat: 47.1395, lon: 9.5235 } },
  heidelberg: { heidelberg: { lat: 49.4122, lon: 8.7105 } },
};
const COLUMNS = [...BASE_TILE_LAYERS.map((layer) => [layer]), ['aerial', 'roads']];
const ZOOMS = [10, 13, 15, 17];
const CELL = { width: 620, height: 620 };
const GAP = 12;
const SAVED_WIDTH = 2000;

async function drawSheet(region, center) {
  const cells = [];
  for (const [row, zoom] of ZOOMS.entries()) {
    // At the first zoom a cell holds the whole region.
    const view = { ...CELL, zoom, center: row === 0 ? region.info.center : center };
    for (const [column, layers] of COLUMNS.entries()) {
      const input = await stitchMap(region, { ...view, layers });
      cells.push({ input, left: column * (CELL.width + GAP), top: row * (CELL.height + GAP) });
    }
  }
  const { left, top } = cells.at(-1);
  return blankPicture(left + CELL.width, top + CELL.height)
    .composite(cells)
    .png()
    .toBuffer();
}

for (const [sample, places] of Object.entries(PLACES_BY_SAMPLE)) {
  const { region, close } = await importTestRegion({ sample });
  for (const [name, center] of Object.entries(places)) {
    await sharp(await drawSheet(region, center))
      .resize(SAVED_WIDTH)
      .webp({ quality: 68, smartSubsample: true })
      .toFile(path.join(FOLDER, `styles-${name}.webp`));
  }
  close();
}
