import { sketchLines } from '@tarnway/core/geo/sketch';
import { finishJob } from '@tarnway/core/jobs/runInSlices';
import { STACKING } from '../../map/stacking';
import { INCIDENT_LOOKS } from '../../map/traffic/incidentLooks';
import { ink } from '../../ui/theme';
import { glyphOf } from './glyphOf';

// What the head unit draws on its map, as the records of drivers/carLink.js.

const WIDTHS = { route: 8, incident: 6, casing: 2 };

function cased(line, color, width, zIndex) {
  const [sketch] = finishJob(sketchLines([line]));
  const points = sketch.map(([lon, lat]) => [lon, lat]);
  return [
    { points, color: ink.casing, width: width + 2 * WIDTHS.casing, zIndex: zIndex - 1 },
    { points, color, width, zIndex },
  ];
}

const signAt = ({ lat, lon }, { icon, color }, headingDeg = null) => ({
  lat,
  lon,
  glyph: glyphOf(icon),
  color,
  headingDeg,
});

export const cameraPart = ({ center, zoom, headingDeg }, glideMs, deepestZoom) => ({
  lat: center.lat,
  lon: center.lon,
  zoom: Math.min(zoom, deepestZoom),
  headingDeg,
  glideMs: glideMs ?? 0,
});

export function routePart(route) {
  if (!route) return { lines: [], signs: [] };
  return {
    lines: cased(route.geometry, ink.route, WIDTHS.route, STACKING.route),
    signs: [signAt(route.waypoints.at(-1), { icon: 'sports-score', color: ink.turn })],
  };
}

/** Takes what `incidentsInView` gives. */
export const incidentsPart = ({ signs, stretched }) => ({
  lines: stretched.flatMap(({ line, kind }) =>
    cased(line, INCIDENT_LOOKS[kind].color, WIDTHS.incident, STACKING.incident),
  ),
  signs: signs.map(({ incident, place }) => signAt(place, INCIDENT_LOOKS[incident.kind])),
});

export const vehiclePart = (vehicle) =>
  vehicle && signAt(vehicle, { icon: 'navigation', color: ink.position }, vehicle.headingDeg);
