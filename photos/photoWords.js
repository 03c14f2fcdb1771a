import { HOUR_MS } from '@tarnway/core/units';
import { countText, dayText } from '../ui/quantities';

/** Each unit, and its length in hours. */
const AGE_UNITS = [
  ['year', 365 * 24],
  ['month', 30.5 * 24],
  ['day', 24],
  ['hour', 1],
];

export const CATEGORY_LOOKS = {
  trailCondition: { label: 'Trail condition', icon: 'warning-outline' },
  landmark: { label: 'Landmark', icon: 'flag-outline' },
  viewpoint: { label: 'Viewpoint', icon: 'eye-outline' },
};

export const REASON_LABELS = {
  offensive: 'Offensive',
  privacy: 'Shows something private',
  wrongPlace: 'In the wrong place',
  spam: 'Spam',
};

export const titleOf = ({ caption, category }) => caption || CATEGORY_LOOKS[category].label;

export const dateLine = ({ takenAt, createdAt }) =>
  takenAt ? `Taken ${dayText(takenAt)}` : `Shared ${dayText(createdAt)}`;

/** Such as `3 days ago`. */
export function agoText(ageMs) {
  const hours = ageMs / HOUR_MS;
  const [unit, length] = AGE_UNITS.find(([, least]) => hours >= least) ?? [];
  return unit ? `${countText(Math.floor(hours / length), unit)} ago` : 'in the last hour';
}
