import { RADIANS_PER_DEGREE } from '@tarnway/core/geo/distance';
import { inkOf } from '../raster/pixels.js';
import { paintContours, paintShading, paintSlopeClasses } from '../relief/paintRelief.js';
import { PIXELS_PER_POINT } from '../tileView.js';
import { atZoom, stepAtZoom } from './rules.js';

/** The coats of a tile share its height field. Without terrain they draw nothing. */
function reliefCoat(surface, paint, settings) {
  return (tile) => {
    if (!surface || !settings) return;
    tile.heightField ??= surface.fieldOf(tile.view);
    paint(tile.pixels, tile.heightField, settings);
  };
}

export function shadingCoat({ shadow, light, exaggeration }, { zoom, surface }) {
  return reliefCoat(surface, paintShading, {
    shadow: inkOf(shadow.color, atZoom(shadow.opacity, zoom)),
    light: inkOf(light.color, atZoom(light.opacity, zoom)),
    exaggeration: atZoom(exaggeration, zoom),
  });
}

export function contourCoat({ color, opacity, width, indexWidth, steps }, { zoom, surface }) {
  const step = stepAtZoom(steps, zoom);
  const pens = {
    ink: inkOf(color, atZoom(opacity, zoom)),
    width: width * PIXELS_PER_POINT,
    indexWidth: indexWidth * PIXELS_PER_POINT,
  };
  return reliefCoat(surface, paintContours, step && { ...step, ...pens });
}

export function slopeCoat({ classes, opacity }, { surface }) {
  const inked = classes.map(({ fromDeg, color }) => ({
    gradient: Math.tan(fromDeg * RADIANS_PER_DEGREE),
    ink: inkOf(color, opacity),
  }));
  return reliefCoat(surface, paintSlopeClasses, inked);
}
