import { bboxContains, bboxesOverlap, bboxOfLine } from '@tarnway/core/geo/bbox';
import { worldPoint } from '@tarnway/core/geo/mercator';
import { groupPins, PIN_GAP } from '@tarnway/core/places/pinGroups';

const SQUARE_SIZE = 1.5 * PIN_GAP;
/** Each stretch is two native views. */
const MOST_STRETCHES = 60;

/** A sign stands where its incident begins or, if that is out of view, where it comes into view. */
function signFor(incident, bbox) {
  const entry = incident.line?.find(([lon, lat]) => bboxContains(bbox, { lat, lon }));
  const place = entry ? { lat: entry[1], lon: entry[0] } : incident;
  return { ...worldPoint(place), place, incident };
}

/** Which incidents get a sign and which a coloured stretch. They come gravest first, and those win. */
export function incidentsInView(incidents, viewport) {
  const signs = incidents.map((incident) => signFor(incident, viewport.bbox));
  const isStretchInView = ({ line }) => line && bboxesOverlap(bboxOfLine(line), viewport.bbox);
  return {
    signs: groupPins(signs, viewport, SQUARE_SIZE).map(([gravest]) => gravest),
    stretched: incidents.filter(isStretchInView).slice(0, MOST_STRETCHES),
  };
}
