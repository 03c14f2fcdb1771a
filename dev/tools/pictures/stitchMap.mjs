import sharp from 'sharp';
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { latToWorldY, lonToWorldX } from '@tarnway/core/geo/mercator';
import { encodeTile } from '@tarnway/server/tiles/encode/encodeTile';
import { createPainter } from '@tarnway/server/tiles/paint/createPainter';
import { STYLES } from '@tarnway/server/tiles/styles/styles';
import { worldPixels } from '@tarnway/server/tiles/tileView';
import { aerialStyle } from '../../aerial/aerialStyle.mjs';

export const PICTURE_STYLES = { ...STYLES, aerial: aerialStyle };

export const blankPicture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#FFFFFF' } });

/**
 * A picture of the map, from the very tiles that the server would send.
 *
 * @param {import('@tarnway/server/region/openRegion').Region} region
 * @param {{layers: string[], center: {lat: number, lon: number}, zoom: number, width: number,
 *   height: number}} view `layers` go from the bottom up.
 * @returns {Promise<Buffer>} A PNG.
 */
export async function stitchMap(region, { layers, center, zoom, width, height }) {
  const paint = createPainter(region);
  const left = Math.round(lonToWorldX(center.lon) * worldPixels(zoom) - width / 2);
  const top = Math.round(latToWorldY(center.lat) * worldPixels(zoom) - height / 2);
  const tiles = [];
  for (const layer of layers) {
    for (let y = Math.floor(top / TILE_PIXELS); y * TILE_PIXELS < top + height; y++) {
      for (let x = Math.floor(left / TILE_PIXELS); x * TILE_PIXELS < left + width; x++) {
        const input = encodeTile(paint(PICTURE_STYLES[layer], { z: zoom, x, y }));
        tiles.push({ input, left: x * TILE_PIXELS - left, top: y * TILE_PIXELS - top });
      }
    }
  }
  // sharp lays nothing over a picture that is smaller than it.
  const sheet = blankPicture(Math.max(width, TILE_PIXELS), Math.max(height, TILE_PIXELS));
  const stitched = await sheet.composite(tiles).png().toBuffer();
  return sharp(stitched).extract({ left: 0, top: 0, width, height }).toBuffer();
}
