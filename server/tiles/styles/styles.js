import { SLOPE_CLASSES, SLOPE_OPACITY } from '@tarnway/core/cartography/symbols';
import { cycling } from './cycling.js';
import { outdoor } from './outdoor.js';
import { roadsOverlay } from './roadsOverlay.js';
import { topographic } from './topographic.js';
import { vector } from './vector.js';

/** @type {Record<string, import('../paint/createPainter.js').Style>} By layer. */
export const STYLES = {
  outdoor,
  topographic,
  cycling,
  vector,
  roads: roadsOverlay,
  slope: { coats: [{ type: 'slope', classes: SLOPE_CLASSES, opacity: SLOPE_OPACITY }] },
};
