// Finland's traffic messages, as GeoJSON.
import { periodBetween } from '../periods.js';
import { accident, closure, hazard, jam, roadworks } from './events.js';

/** By type of geometry. A message for a whole district has a polygon, and lies on no road. */
const LINES = {
  Point: (point) => [[point]],
  LineString: (line) => [line],
  MultiLineString: (lines) => lines,
};

const periodOf = ({ timeAndDuration: { startTime, endTime } }) => periodBetween(startTime, endTime);

/** What happened is told by stock phrases in Finnish. */
function eventOf({ situationType, trafficAnnouncementType }, phrases) {
  if (/road.work/i.test(situationType)) return roadworks();
  if (phrases.some((phrase) => /^Tie (on )?suljettu/i.test(phrase))) return closure();
  if (/accident/i.test(trafficAnnouncementType)) return accident();
  return phrases.some((phrase) => /jonoutuu|ruuhkautuu/i.test(phrase)) ? jam() : hazard();
}

const closesTheRoad = ({ restrictions, restrictionsLiftable }) =>
  !restrictionsLiftable && restrictions?.some(({ type }) => /^road.closed$/i.test(type));

function roadOf({ locationDetails }) {
  const { primaryPoint, direction } = locationDetails?.roadAddressLocation ?? {};
  const number = primaryPoint?.roadAddress?.road;
  return { road: number && `Road ${number}`, isBothWays: !/^(pos|neg)/i.test(direction) };
}

function readAnnouncement(announcement, properties) {
  const { title, location, features, comment } = announcement;
  const phrases = (features ?? []).map(({ name }) => name);
  return {
    id: properties.situationId,
    ...eventOf(properties, phrases),
    ...roadOf(announcement),
    remarks: [location?.description ?? title, ...phrases, comment],
    periods: [periodOf(announcement)],
  };
}

/** @type {import('./readDocument.js').Reader} */
export const digitraffic = {
  open: (text) => ({ records: JSON.parse(text).features }),

  read({ geometry, properties }) {
    const lines = LINES[geometry?.type]?.(geometry.coordinates);
    if (!lines || /ended|retracted/i.test(properties.trafficAnnouncementType)) return [];
    const [announcement] = properties.announcements;
    const notice = { ...readAnnouncement(announcement, properties), lines };
    const periods = (announcement.roadWorkPhases ?? []).filter(closesTheRoad).map(periodOf);
    return [notice, { ...notice, ...closure(), periods }];
  },
};
