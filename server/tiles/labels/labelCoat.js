import { boxOfParts } from '../features/shapes.js';
import { ruleApplies, stepAtZoom } from '../paint/rules.js';
import { pressStamp } from '../raster/stamps.js';
import { boxOfView, wholeWorld } from '../tileView.js';
import { lineCandidates, pointCandidates } from './candidates.js';
import { contourCandidates } from './contourCandidates.js';
import { createPlacer } from './createPlacer.js';
import { lookOf } from './lookOf.js';

/** Halos go down first, or one letter's would eat into the letter before it. */
function printLabel(pixels, view, prints) {
  for (const part of ['halo', 'body']) {
    for (const { sign, inks, x, y, cos, sin } of prints) {
      if (!inks[part]) continue;
      pressStamp(pixels, sign(part), inks[part], { x: x - view.left, y: y - view.top, cos, sin });
    }
  }
}

/**
 * @param {object} coat
 * @param {import('./lookOf.js').LabelRule[]} coat.rules Earlier ones win where labels would clash.
 * @param {{color: string, width: number, opacity: number}} coat.halo
 * @param {import('./lookOf.js').LabelRule & {steps: object}} [coat.contours] Heights along the
 *   index contours, in whatever room is left.
 */
export function labelCoat({ rules, halo, contours }, scene) {
  const { zoom, features, surface, edge } = scene;
  const looks = rules.map((rule, order) => lookOf(rule, order, halo, zoom));
  const looksOf = (traits) => looks.filter(({ order }) => ruleApplies(rules[order], traits, zoom));
  const looksByTraits = new Map(features.allTraits.map((traits) => [traits, looksOf(traits)]));
  const labelsIn = features.select('labels', (traits) => looksByTraits.get(traits).length > 0);
  const contourStep = surface && contours && stepAtZoom(contours.steps, zoom);
  const contourLook = contourStep && lookOf(contours, rules.length, halo, zoom);

  function candidatesOfLabels(box) {
    const candidates = [];
    for (const { traits, text, rank, parts } of labelsIn(box, wholeWorld(zoom))) {
      const [xy] = parts;
      const candidatesOf = xy.length === 2 ? pointCandidates : lineCandidates;
      for (const look of looksByTraits.get(traits)) {
        candidates.push(...candidatesOf({ look, text, rank }, xy, box));
      }
    }
    return candidates;
  }

  /** Neighbouring tiles are read together, since the same long lines run through them all. */
  function candidatesIn(views) {
    const ofLabels = candidatesOfLabels(boxOfParts(views.map((view) => boxOfView(view))));
    return views.map((view) => {
      const [left, top, right, bottom] = boxOfView(view);
      const inTile = ofLabels
        .concat(contourStep ? contourCandidates(contourLook, contourStep, surface, view) : [])
        .filter(({ x, y }) => x >= left && y >= top && x < right && y < bottom);
      return edge.encloses(view) ? inTile : inTile.filter(edge.contains);
    });
  }

  const layoutsIn = createPlacer(scene, candidatesIn);
  return ({ pixels, view }) => {
    for (const layout of layoutsIn(view)) printLabel(pixels, view, layout.prints());
  };
}
