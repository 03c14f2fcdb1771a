import { bboxesOverlap, bboxOfLine } from '@tarnway/core/geo/bbox';
import { groupPins, PIN_GAP, worldPoint } from '@tarnway/core/places/pinGroups';

const SQUARE_SIZE = 1.5 * PIN_GAP;
/** Each stretch is two native views. */
const MOST_STRETCHES = 60;

/** Which incidents get a sign and which a coloured stretch. They come gravest first, and those win. */
export function incidentsInView(incidents, viewport) {
  const points = incidents.map((incident) => ({ ...worldPoint(incident), incident }));
  const isStretchInView = ({ line }) => line && bboxesOverlap(bboxOfLine(line), viewport.bbox);
  return {
    signed: groupPins(points, viewport, SQUARE_SIZE).map(([{ incident }]) => incident),
    stretched: incidents.filter(isStretchInView).slice(0, MOST_STRETCHES),
  };
}
