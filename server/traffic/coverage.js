import { iso1A2Code } from '@rapideditor/country-coder';
import { bboxContains, bboxesOverlap, sharedBbox } from '@tarnway/core/geo/bbox';
import { pointToPlace } from '@tarnway/core/geo/coordinates';
import { ringContains } from '@tarnway/core/geo/polygon';
import { COUNTRIES } from './countries.js';

const SHARES_ACROSS = [0, 0.25, 0.5, 0.75, 1];

/** Near a border, several feeds ask about each point of a line. */
const territories = new WeakMap();

/** Null on the open sea. Åland and the like count apart from their countries. */
function territoryAt(place) {
  if (!territories.has(place)) {
    territories.set(place, iso1A2Code([place.lon, place.lat], { level: 'territory' }));
  }
  return territories.get(place);
}

/** Whether a country's feed reports on the roads at a place. */
export function isCoveredBy(code, place) {
  const { bbox, except = [] } = COUNTRIES[code];
  return (
    bboxContains(bbox, place) &&
    territoryAt(place) === code &&
    !except.some((ring) => ringContains(ring, place))
  );
}

const placesAcross = ([west, south, east, north]) =>
  SHARES_ACROSS.flatMap((up) =>
    SHARES_ACROSS.map((across) => ({
      lat: south + (north - south) * up,
      lon: west + (east - west) * across,
    })),
  );

function summarise(feeds, places) {
  const isLeftOut = (place) => !feeds.some((feed) => feed.covers(place)) && territoryAt(place);
  return { feeds, isPartial: feeds.length > 0 && places.some(isLeftOut) };
}

/** The feeds that reach into a box, and whether they leave some of its land out. */
export function coverageOfBox(feeds, bbox) {
  const reachesIn = (feed) =>
    bboxesOverlap(feed.bbox, bbox) && placesAcross(sharedBbox(feed.bbox, bbox)).some(feed.covers);
  return summarise(feeds.filter(reachesIn), placesAcross(bbox));
}

export function coverageOfLine(feeds, line) {
  const places = line.map(pointToPlace);
  const isPassed = (feed) => places.some(feed.covers);
  return summarise(feeds.filter(isPassed), places);
}
