import { placeGapM } from '@tarnway/core/geo/distance';
import { sumBy } from '@tarnway/core/numbers';
import { countdownText, directionOf, leftText } from '../guidance/directions';
import { INCIDENT_LOOKS } from '../map/traffic/incidentLooks';
import { trafficNote } from '../map/traffic/trafficWords';
import { warningText } from '../ui/route/routeWords';

/**
 * @typedef {object} Notice A card that waits for the driver's answer.
 * @property {string} icon
 * @property {string} title
 * @property {string} text
 * @property {{icon: string, color?: string, text: string}[]} remarks
 * @property {{id: string, label: string}[]} actions The main one first. See `dashboard.actions`.
 */

export const SEARCH_LABEL = 'Where to?';
export const OVERLAYS_LABEL = 'Overlays';

const START = { id: 'start', label: 'Start' };
const RETRY = { id: 'retry', label: 'Try again' };
const CANCEL = { id: 'cancel', label: 'Cancel' };
const DONE = { id: 'end', label: 'Done' };

const WITHOUT_ROUTE = {
  locating: { icon: 'material:location-searching', text: 'Finding you…', actions: [CANCEL] },
  routing: { icon: 'material:route', text: 'Finding the way…', actions: [CANCEL] },
  forbidden: {
    icon: 'material:location-disabled',
    text: 'Once you are parked, allow Tarnway your precise location on the phone.',
    actions: [RETRY, CANCEL],
  },
  offline: {
    icon: 'material:cloud-off',
    text: 'You’re offline. Routing needs a connection.',
    actions: [RETRY, CANCEL],
  },
  noWay: {
    icon: 'material:wrong-location',
    text: 'No mapped road leads there from here. Try a car park or village near it.',
    actions: [CANCEL],
  },
};

const REROUTING_TEXTS = {
  working: 'Finding a new way…',
  offline: 'You’re offline. Head back to the route.',
  noWay: 'No other road. Head back to the route.',
};

const WORTH_A_WALK_M = 150;

/** Many a hut and summit has no road, and the route ends as near as a car may go. */
function restText({ geometry, waypoints }, quantities) {
  const [lon, lat] = geometry.at(-1);
  const gapM = placeGapM({ lat, lon }, waypoints.at(-1));
  return gapM > WORTH_A_WALK_M && `The road ends ${countdownText(gapM, quantities)} short of it`;
}

function remarksOn(route, { onRoute, replaced }, quantities) {
  const warnings = route.warnings.filter(({ kind }) => kind !== 'waypointMissed').map(warningText);
  const remarks = [
    { icon: 'material:info', text: replaced && `Ends your guidance: ${replaced.name}` },
    { icon: 'material:directions-walk', text: restText(route, quantities) },
    ...onRoute.map(({ incident, text, atM }) => ({
      ...INCIDENT_LOOKS[incident.kind],
      text: `${text}, in ${countdownText(atM, quantities)}`,
    })),
    { icon: 'material:warning', text: [...new Set(warnings)].join(', ') },
  ];
  return remarks.filter(({ text }) => text);
}

/**
 * @param {import('./createPreview').Preview} preview
 * @param {{onRoute: object[], replaced: object | null}} facts Its incidents, and the route whose
 *   guidance a start would end.
 * @returns {Notice}
 */
export function previewNotice({ status, place, route }, facts, quantities) {
  if (!route) return { title: place.name, remarks: [], ...WITHOUT_ROUTE[status] };
  const remainingS = route.estTimeS + sumBy(facts.onRoute, ({ delayS = 0 }) => delayS);
  return {
    icon: 'material:directions-car',
    title: place.name,
    text: driveLeftText({ remainingS, remainingM: route.distanceM }, quantities),
    remarks: remarksOn(route, facts, quantities),
    actions: [START, CANCEL],
  };
}

/** @returns {Notice} */
export const arrivalNotice = ({ route }, quantities) => ({
  icon: 'material:sports-score',
  title: route.name,
  text: restText(route, quantities) || 'You have arrived',
  remarks: [],
  actions: [DONE],
});

/** The `trafficNote` for what is left of a route after `fromM`. */
export function routeNote({ traffic, onRoute }, fromM) {
  const incidents = onRoute.filter(({ atM, lengthM }) => atM + lengthM >= fromM);
  const note = trafficNote({ ...traffic, incidents, omitted: 0 });
  const isTally = traffic.status === 'live' && !note.isWarning;
  return isTally ? { ...note, text: `Ahead: ${note.text.toLowerCase()}` } : note;
}

export const isDelayed = ({ delayS }) => delayS >= 60;

/** Such as `12 min · 5.0 km`. */
export const driveLeftText = (left, quantities) =>
  leftText({ ...left, ascentLeftM: null }, quantities);

/** `directionOf`, for someone who can't cut across country to the route. */
export function driveDirection(drive, quantities) {
  const direction = directionOf(drive, quantities);
  const text = drive.status === 'offRoute' && REROUTING_TEXTS[drive.rerouting];
  return text ? { ...direction, icon: 'material:alt-route', text } : direction;
}
