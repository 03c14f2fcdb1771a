// The coats below the roads, in whatever palette a style has.
import { CONTOUR_STEPS } from '@tarnway/core/cartography/layers';

/** Kinds that borrow another's colour. */
const BORROWED = {
  vineyard: 'orchard',
  cemetery: 'park',
  pitch: 'park',
  campus: 'residential',
  parking: 'industrial',
};

const TEXTURES = {
  forest: { name: 'trees', color: '#9CC287', minZoom: 15 },
  scrub: { name: 'bushes', color: '#93B678', minZoom: 14 },
  scree: { name: 'stones', color: '#A39E96', minZoom: 13 },
  rock: { name: 'crags', color: '#A8A39D', minZoom: 13 },
  wetland: { name: 'reeds', color: '#6FAED6', minZoom: 13 },
  orchard: { name: 'fruitTrees', color: '#9CC287', minZoom: 14 },
  vineyard: { name: 'vines', color: '#93B678', minZoom: 14 },
};

const WATER_GROWTH = { 8: 0.3, 12: 0.5, 15: 1, 18: 2.2 };

export function landCover({ land }, { textured }) {
  const { ground, water, building, ...colors } = land;
  for (const [kind, lender] of Object.entries(BORROWED)) colors[kind] = colors[lender];
  const fills = Object.entries(colors).map(([kind, color]) => [
    kind,
    { color, texture: textured && TEXTURES[kind] },
  ]);
  return { type: 'areas', fills: Object.fromEntries(fills) };
}

/** The terrain is too coarse for the last zooms, so the shading grows fainter there. */
export function shading(strength) {
  const fading = (opacity) => ({ 14: opacity * strength, 18: 0.6 * opacity * strength });
  return {
    type: 'shading',
    shadow: { color: '#26324A', opacity: fading(0.36) },
    light: { color: '#FFFDEB', opacity: fading(0.36) },
    exaggeration: { 6: 4, 9: 1.8, 12: 1.25 },
  };
}

export function contours({ contour }, opacity) {
  return {
    type: 'contours',
    steps: CONTOUR_STEPS,
    color: contour.color,
    opacity: { 11: 0.6 * opacity, 13: 0.72 * opacity, 14: opacity },
    width: contour.width / 2,
    indexWidth: contour.width,
  };
}

/** Lakes cover the lines that run through them. */
export function waters({ land, stream }) {
  const flowing = (match, scale, more) => ({
    match,
    ...stream,
    width: stream.width * scale,
    growth: WATER_GROWTH,
    ...more,
  });
  const broad = { color: land.water, casing: stream.color };
  const rules = [
    flowing({ kind: 'ditch' }, 0.65),
    flowing({ kind: 'stream', seasonal: false }, 1),
    flowing({ kind: 'stream', seasonal: true }, 0.85, { dash: [5, 2], minZoom: 13 }),
    flowing({ kind: 'canal' }, 1.3, { maxZoom: 14 }),
    flowing({ kind: 'canal' }, 1.8, { minZoom: 15, ...broad }),
    flowing({ kind: 'river' }, 2.2, { maxZoom: 14 }),
    flowing({ kind: 'river' }, 2.8, { minZoom: 15, ...broad }),
  ];
  return [
    { type: 'lines', rules },
    {
      type: 'areas',
      fills: { water: { color: land.water } },
      shore: { color: stream.color, width: 1, minZoom: 11 },
    },
  ];
}

export function structures({ land }, { minZoom, outline }) {
  return [
    { type: 'areas', fills: { pier: { color: land.ground }, plaza: { color: '#F8F6F2' } } },
    {
      type: 'areas',
      fills: { building: { color: land.building, minZoom } },
      outline: outline && { color: outline, width: 0.5, minZoom: 17 },
    },
  ];
}
