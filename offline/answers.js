// What the server would answer, from the same code in core/ on the areas' files. Each answer is
// null where the areas hold too little for it to be true.
import { cellAt, cellsInBbox } from '@tarnway/core/areas/cells';
import { indexAreaNames } from '@tarnway/core/areas/indexAreaNames';
import { bboxContains, bboxesOverlap } from '@tarnway/core/geo/bbox';
import { pointToPlace } from '@tarnway/core/geo/coordinates';
import { polygonsContain } from '@tarnway/core/geo/polygon';
import { bestPois } from '@tarnway/core/places/poiCells';
import { searchIn } from '@tarnway/core/places/rankPlaces';
import { traceHorizon } from '@tarnway/core/sky/horizon';
import { traceSunlight } from '@tarnway/core/sky/sunlight';
import { heightsAt } from '@tarnway/core/terrain/terrain';
import { inBatches } from '@tarnway/core/jobs/runInSlices';
import { areasAt, holdAll } from '../services/heldAreas';
import { routeInAreas } from './routeInAreas';

const STOPS_PER_BATCH = 20;

const areasAround = (areas, places) =>
  areas.filter(({ cells }) => places.every((place) => cells.has(cellAt(place))));

/** One file of the first area that has it undamaged. */
async function firstOpen(open, areas, name) {
  for (const area of areas) {
    const content = await open(area, name);
    if (content) return content;
  }
  return null;
}

async function allOpen(open, areas, name) {
  const opened = [];
  for (const area of areas) {
    const records = await open(area, name);
    if (records) opened.push({ ...area, records });
  }
  return opened;
}

async function search({ q, near }, { areas, open }) {
  const [lon, lat] = near.split(',').map(Number);
  const opened = await allOpen(open, areas, 'names');
  const hits = searchIn(indexAreaNames(opened.map((area) => area.records)))(q, { lat, lon });
  // Far from every area, to find nothing says nothing.
  return hits.length > 0 || areasAt(opened, { lat, lon }).length > 0 ? hits : null;
}

/** The list has `isPartial` where a part of the box lies outside the areas. */
async function pois({ bbox, category }, { areas, open }) {
  const box = bbox.split(',').map(Number);
  const opened = await allOpen(
    open,
    areas.filter((area) => bboxesOverlap(area.bbox, box)),
    'pois',
  );
  if (opened.length === 0) return null;
  const categories = category?.split(',');
  const isWanted = (poi) => bboxContains(box, poi) && (categories?.includes(poi.category) ?? true);
  const best = bestPois(opened.flatMap(({ records }) => records.filter(isWanted)));
  return holdAll(opened, cellsInBbox(box)) ? best : Object.assign(best, { isPartial: true });
}

async function shapes(place, { areas, open }) {
  return (await firstOpen(open, areasAt(areas, place), 'shapes'))
    ?.filter(({ polygons }) => polygonsContain(polygons, place))
    .sort((a, b) => a.areaM2 - b.areaM2)
    .map(({ id, name, kind }) => ({ id, name, kind }));
}

async function shapeWithId(id, { areas, open }) {
  const all = (await allOpen(open, areas, 'shapes')).flatMap((area) => area.records);
  const { areaM2, ...shape } = all.find((one) => one.id === id) ?? {};
  return shape.id ? shape : null;
}

async function elevation({ points }, { areas, open }) {
  const places = points.map(pointToPlace);
  const land = await firstOpen(open, areasAround(areas, places), 'land');
  return land && { heights: heightsAt(land.terrain, points) };
}

async function horizon(viewpoint, { areas, open }) {
  const land = await firstOpen(open, areasAt(areas, viewpoint), 'land');
  return land && traceHorizon(land, viewpoint);
}

/** Where the route leaves the terrain, the answer itself says that its shade is unknown. */
async function sunlight({ startAt, stops }, { areas, open, run }) {
  const nearest = [...areasAround(areas, [stops[0], stops.at(-1)]), ...areasAt(areas, stops[0])];
  const land = await firstOpen(open, nearest, 'land');
  if (!land) return null;
  const lights = [];
  const trace = (start, end) =>
    lights.push(...traceSunlight(land, { startAt, stops: stops.slice(start, end) }).lights);
  await run(inBatches(stops.length, STOPS_PER_BATCH, trace));
  return { lights };
}

const ANSWERS = { route: routeInAreas, search, pois, shapes, elevation, horizon, sunlight };

/**
 * @param {object} input The call's query or body.
 * @param {{areas: import('../services/heldAreas').HeldArea[], open: Function, run: Function}} source
 */
export async function answerFromAreas(url, input, source) {
  const [, endpoint, id] = url.split('/');
  if (endpoint === 'shapes' && id) return shapeWithId(decodeURIComponent(id), source);
  return (await ANSWERS[endpoint]?.(input, source)) ?? null;
}
