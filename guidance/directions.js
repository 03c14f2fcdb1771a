import { compassText, instructionText, stepText } from '@tarnway/core/following/words';
import { clockAt } from '../services/clockAt';
import { weekdayText } from '../ui/calendar/dateWords';
import { durationText } from '../ui/quantities';

const MATERIAL_ICONS = {
  straight: 'straight',
  keepLeft: 'fork-left',
  keepRight: 'fork-right',
  slightLeft: 'turn-slight-left',
  slightRight: 'turn-slight-right',
  left: 'turn-left',
  right: 'turn-right',
  sharpLeft: 'turn-sharp-left',
  sharpRight: 'turn-sharp-right',
  uTurn: 'u-turn-left',
  roundabout: 'rotate-left',
  lift: 'north-east',
  ferry: 'directions-boat',
  takeOut: 'directions-walk',
  putIn: 'kayaking',
  switchbacks: 'moving',
  bends: 'gesture',
  waypoint: 'flag',
  arrive: 'sports-score',
};

export const stepIcon = ({ type, turn }) => `material:${MATERIAL_ICONS[turn ?? type]}`;

/** A distance that counts down in round steps, so that it can be read at a glance. */
export function countdownOf(metres, { short, shortM, long, longM, longFrom }) {
  const shorts = metres / shortM;
  const step = shorts < 300 ? 10 : 50;
  const rounded = Math.round(shorts / step) * step;
  if (rounded < longFrom) return { value: rounded, unit: short };
  return { value: Number((metres / longM).toFixed(1)), unit: long };
}

export function countdownText(metres, { distance, system }) {
  const { value, unit } = countdownOf(metres, system);
  if (unit === system.short) return `${value} ${unit}`;
  return value < 10 ? `${value.toFixed(1)} ${unit}` : distance(value * system.longM);
}

/** The time of arrival by the clock at the route's end, after its weekday if that is not today. */
export function arrivalText({ route, outlook }, nowMs) {
  const [lon, lat] = route.geometry.at(-1);
  const clock = clockAt({ lat, lon });
  const arrivalMs = nowMs + outlook.remainingS * 1000;
  const [date, time] = [clock.dateAt(arrivalMs), clock.timeText(arrivalMs)];
  return date === clock.dateAt(nowMs) ? time : `${weekdayText(date)} ${time}`;
}

/** Such as `48 min · 3.2 km · 220 m up`. */
export function leftText({ remainingS, remainingM, ascentLeftM }, quantities) {
  const texts = [durationText(Math.max(remainingS, 60)), countdownText(remainingM, quantities)];
  if (ascentLeftM !== null) texts.push(`${quantities.height(ascentLeftM)} up`);
  return texts.join(' · ');
}

function wayBackDirection(status, { goal, distanceM, directionDeg }, quantities) {
  const compass = compassText(directionDeg);
  return {
    icon: `material:${compass}`,
    tone: status === 'offRoute' ? 'danger' : 'accent',
    headline: status === 'offRoute' ? 'Off route' : `Go to the ${goal}`,
    text: `The ${goal} is ${countdownText(distanceM, quantities)} to the ${compass}`,
  };
}

/**
 * What to do next, for any display. `quantities` are those of `quantitiesIn`.
 *
 * @param {import('./createGuide').GuideState} state Of a guide that is not idle.
 * @returns {{icon: string, tone: string, headline: string, text: string,
 *   after?: {icon: string, text: string} | null}}
 */
export function directionOf({ status, route, outlook }, quantities) {
  const { place, wayBack, isWrongWay, next, after } = outlook;
  if (status === 'arrived') {
    return { icon: stepIcon(next), tone: 'success', headline: 'Arrived', text: route.name };
  }
  if (!place) {
    const icon = 'material:location-searching';
    return { icon, tone: 'accent', headline: 'Finding you…', text: route.name };
  }
  if (wayBack) return wayBackDirection(status, wayBack, quantities);
  if (isWrongWay) {
    const icon = stepIcon({ type: 'uTurn' });
    return { icon, tone: 'danger', headline: 'Wrong way', text: 'Turn around' };
  }
  return {
    icon: stepIcon(next),
    tone: 'accent',
    headline: next.inM < 10 ? 'Now' : countdownText(next.inM, quantities),
    text: stepText(next),
    after: after && {
      icon: stepIcon(after),
      text: `${instructionText(after)} · ${countdownText(Math.max(after.inM, 10), quantities)}`,
    },
  };
}
