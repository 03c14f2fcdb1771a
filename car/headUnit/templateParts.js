import { placeGapM } from '@tarnway/core/geo/distance';
import { countdownOf } from '../../guidance/directions';
import { placeDetails, placeKey } from '../../places/place';
import { placeIcon } from '../../ui/placeLooks';
import { coordinateText } from '../../ui/quantities';
import { isDelayed, OVERLAYS_LABEL, SEARCH_LABEL } from '../words';
import { glyphOf } from './glyphOf';

// What the car shows in its own templates, as the records of drivers/carLink.js.

const MOST_ROWS = 12;

const WITHOUT_ROWS = {
  tooShort: 'Recent places and bookmarks will appear here.',
  pending: 'Searching…',
  success: 'Nothing found. Try a part of the name.',
  error: 'You’re offline. Only bookmarks and recent places are found.',
};

const iconButton = (id, label, icon) => ({ id, label, glyph: glyphOf(icon) });
const textButton = ({ id, label }) => ({ id, label, glyph: null });

export const controlsPart = ({ showsRoads, drive }, isFree) => ({
  barButtons: [
    iconButton('search', SEARCH_LABEL, 'search'),
    iconButton('overlays', OVERLAYS_LABEL, showsRoads ? 'layers' : 'layers-clear'),
    ...(drive ? [textButton({ id: 'end', label: 'End' })] : []),
  ],
  mapButtons: [
    iconButton('zoomIn', 'Zoom in', 'add'),
    iconButton('zoomOut', 'Zoom out', 'remove'),
    iconButton('recentre', 'Recentre', isFree ? 'location-searching' : 'my-location'),
  ],
});

export const noticePart = (notice) =>
  notice && {
    glyph: glyphOf(notice.icon),
    title: notice.title,
    text: [notice, ...notice.remarks].map(({ text }) => text).join(' · '),
    buttons: notice.actions.map(textButton),
  };

function stepPart(step, { icon, text }, { remainingM, remainingS }, quantities) {
  const inM = Math.max(step.inM, 0);
  return {
    type: step.type,
    exit: step.exit ?? 0,
    glyph: glyphOf(icon),
    text,
    distance: countdownOf(inM, quantities.system),
    inS: Math.round((remainingS * inM) / Math.max(remainingM, 1)),
  };
}

function turnPart({ status, outlook }, direction, quantities) {
  if (status === 'following' && !outlook.isWrongWay) {
    return stepPart(outlook.next, direction, outlook, quantities);
  }
  const text = `${direction.headline} · ${direction.text}`;
  return { type: 'none', exit: 0, glyph: glyphOf(direction.icon), text, distance: null, inS: 0 };
}

export function tripPart({ drive, direction }, quantities) {
  if (!drive) return null;
  const { route, outlook, status } = drive;
  const { lat, lon } = route.waypoints.at(-1);
  return {
    name: route.name,
    lat,
    lon,
    turn: turnPart(drive, direction, quantities),
    after: direction.after ? stepPart(outlook.after, direction.after, outlook, quantities) : null,
    remaining: countdownOf(outlook.remainingM, quantities.system),
    remainingS: Math.round(outlook.remainingS),
    isDelayed: isDelayed(outlook),
    warning: (status === 'following' && outlook.hazard?.text) || null,
  };
}

export function searchPart({ status, text, places }, origin, quantities) {
  if (status === 'closed') return null;
  const rows = places.slice(0, MOST_ROWS).map((place) => ({
    id: placeKey(place),
    glyph: glyphOf(placeIcon(place)),
    // Android Auto ends the app over a row with no title.
    title: place.name || coordinateText(place),
    text: [quantities.distance(placeGapM(origin, place)), placeDetails(place, quantities)]
      .filter(Boolean)
      .join(' · '),
  }));
  const isLoading = status === 'pending';
  return { hint: SEARCH_LABEL, text, isLoading, emptyText: WITHOUT_ROWS[status], rows };
}
