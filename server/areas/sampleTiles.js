import { worldXToLon, worldYToLat } from '@tarnway/core/geo/mercator';
import { polygonsContain } from '@tarnway/core/geo/polygon';
import { addressOf } from './addressOf.js';

const SAMPLE_SIZE = 32;
const GOLDEN_SHARE = (Math.sqrt(5) - 1) / 2;

function middleOf(tile) {
  const { z, x, y } = addressOf(tile);
  return { lat: worldYToLat((y + 0.5) / 2 ** z), lon: worldXToLon((x + 0.5) / 2 ** z) };
}

/** A few `z/x/y` whose mean size is about that of them all: one from each stretch of the list. */
export function sampleTiles(tiles, outline) {
  if (tiles.length <= SAMPLE_SIZE) return tiles;
  // Tiles beyond the region's outline are nearly empty, so they must get just their share.
  const [mapped, beyond] = [[], []];
  for (const tile of tiles) (polygonsContain(outline, middleOf(tile)) ? mapped : beyond).push(tile);
  const sorted = mapped.concat(beyond);
  // Even steps could fall on the same row of every column.
  const shareOf = (i) => (i + (((i + 1) * GOLDEN_SHARE) % 1)) / SAMPLE_SIZE;
  return Array.from(
    { length: SAMPLE_SIZE },
    (_, i) => sorted[Math.floor(shareOf(i) * tiles.length)],
  );
}
