import { Path2D } from '@napi-rs/canvas';
import { SYMBOL_PATHS } from '@tarnway/core/cartography/symbols';
import { cutStamp } from '../raster/stamps.js';
import { remember } from '../remember.js';

/**
 * @typedef {(part: 'body' | 'halo') => import('../raster/stamps.js').Stamp} Sign A letter, symbol or
 *   shield. It is drawn when first asked for, since most labels are only measured.
 */

/** Symbol paths fill a square of this side around their anchor. */
const SYMBOL_UNITS = 10;
const SHIELD_CORNER_PX = 5;
const SHIELD_RIM_PX = 1.5;

/**
 * @param {import('../tileView.js').Box} box Around the body.
 * @param {number} haloWidth
 * @param {(context: object, how: 'fill' | 'stroke') => void} draw
 * @returns {Sign}
 */
export function cutSign([left, top, right, bottom], haloWidth, draw) {
  return remember((part) => {
    const rim = part === 'halo' ? haloWidth : 0;
    return cutStamp([left - rim, top - rim, right + rim, bottom + rim], (context) => {
      draw(context, 'fill');
      if (rim === 0) return;
      context.lineWidth = 2 * rim;
      context.lineJoin = 'round';
      draw(context, 'stroke');
    });
  });
}

const signOfPath = (path, haloWidth) =>
  cutSign(path.computeTightBounds(), haloWidth, (context, how) => context[how](path));

export function symbolSign(name, size, haloWidth) {
  const scale = size / SYMBOL_UNITS;
  const path = new Path2D();
  path.addPath(new Path2D(SYMBOL_PATHS[name]), { a: scale, b: 0, c: 0, d: scale, e: 0, f: 0 });
  return signOfPath(path, haloWidth);
}

export function shieldSign(width, height) {
  const path = new Path2D();
  path.roundRect(-width / 2, -height / 2, width, height, SHIELD_CORNER_PX);
  return signOfPath(path, SHIELD_RIM_PX);
}
