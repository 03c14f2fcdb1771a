import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import * as pixelMaths from '../raster/pixels.js';
import { FIELD_SIZE } from './createSurface.js';

const { blend, FULL } = pixelMaths;

const SIZE = TILE_PIXELS;
const ROW = FIELD_SIZE;

/** The light comes from the north-west, 45° up. These are its parts toward west or north, and up. */
const LIGHT_ASIDE = 0.5;
const LIGHT_ABOVE = Math.SQRT1_2;
/** Level ground is often a whole number of metres high, and must not become one broad contour. */
export const CONTOUR_LIFT_M = 0.2;
/** Ordinary contours fade where they run closer together than this. */
const CROWDED_PX = 5;

const fieldIndex = (x, y) => (y + 1) * ROW + x + 1;

/** Darkens the slopes that face away from the light, and brightens those that face it. */
export function paintShading(pixels, { heights, metresPerPixel }, { shadow, light, exaggeration }) {
  const shadowGain = shadow.strength / LIGHT_ABOVE;
  const lightGain = light.strength / (1 - LIGHT_ABOVE);
  for (let y = 0; y < SIZE; y++) {
    const gain = exaggeration / (2 * metresPerPixel[y + 1]);
    for (let x = 0; x < SIZE; x++) {
      const at = fieldIndex(x, y);
      const eastRise = (heights[at + 1] - heights[at - 1]) * gain;
      const southRise = (heights[at + ROW] - heights[at - ROW]) * gain;
      const facing = LIGHT_ABOVE + LIGHT_ASIDE * (eastRise + southRise);
      const extraLight =
        facing / Math.sqrt(1 + eastRise * eastRise + southRise * southRise) - LIGHT_ABOVE;
      const place = y * SIZE + x;
      pixels[place] =
        extraLight < 0
          ? blend(pixels[place], shadow.color, Math.min((-extraLight * shadowGain) | 0, FULL))
          : blend(pixels[place], light.color, (extraLight * lightGain) | 0);
    }
  }
}

function risePerPixel(heights, at) {
  const east = heights[at + 1] - heights[at - 1];
  const south = heights[at + ROW] - heights[at - ROW];
  return Math.sqrt(east * east + south * south) / 2;
}

/** A pixel's distance from a contour is its height above that contour, divided by the slope. */
export function paintContours(
  pixels,
  { heights },
  { ink, intervalM, indexEvery, width, indexWidth },
) {
  const contoursPerMetre = 1 / intervalM;
  const indexReach = indexWidth / 2 + 0.5;
  for (let y = 0; y < SIZE; y++) {
    for (let x = 0; x < SIZE; x++) {
      const at = fieldIndex(x, y);
      const level = (heights[at] - CONTOUR_LIFT_M) * contoursPerMetre;
      const nearest = Math.floor(level + 0.5);
      const spacing = intervalM / risePerPixel(heights, at);
      const gap = Math.abs(level - nearest) * spacing;
      if (!(gap < indexReach)) continue;
      const cover =
        (nearest | 0) % indexEvery === 0
          ? Math.min(indexReach - gap, 1)
          : Math.min(width / 2 + 0.5 - gap, 1) * Math.min(spacing / CROWDED_PX, 1);
      const place = y * SIZE + x;
      if (cover > 0) pixels[place] = blend(pixels[place], ink.color, (cover * ink.strength) | 0);
    }
  }
}

/** @param {{gradient: number, ink: import('../raster/pixels.js').Ink}[]} classes Gentlest first. */
export function paintSlopeClasses(pixels, { heights, metresPerPixel }, classes) {
  for (let y = 0; y < SIZE; y++) {
    for (let x = 0; x < SIZE; x++) {
      const gradient = risePerPixel(heights, fieldIndex(x, y)) / metresPerPixel[y + 1];
      let reached = 0;
      while (reached < classes.length && gradient >= classes[reached].gradient) reached++;
      if (reached === 0) continue;
      const { color, strength } = classes[reached - 1].ink;
      pixels[y * SIZE + x] = blend(pixels[y * SIZE + x], color, strength);
    }
  }
}
