import { createTileService } from '@tarnway/server/tiles/createTileService';
import { aerialStyle } from './aerialStyle.mjs';

/** `GET /aerial/:z/:x/:y`: the browser's stand-in for Google's satellite picture. */
export function createAerialService({ region }) {
  return createTileService({ region, styles: { aerial: aerialStyle }, prefix: '' });
}
