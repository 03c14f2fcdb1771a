import { coordinateText, dayText } from '../ui/quantities';

const clock = new Intl.DateTimeFormat('en-GB', { hour: '2-digit', minute: '2-digit' });

const sideOf = (degrees, [positive, negative]) => (degrees < 0 ? negative : positive);

/** Such as `47.10270° N`, where `sides` is `NS` or `EW`. */
export const degreesText = (degrees, sides) =>
  `${Math.abs(degrees).toFixed(5)}° ${sideOf(degrees, sides)}`;

/** Such as `47° 06.162′ N`, which helicopter crews use. */
export function minutesText(degrees, sides) {
  const thousandths = Math.round(Math.abs(degrees) * 60_000);
  const minutes = ((thousandths % 60_000) / 1000).toFixed(3).padStart(6, '0');
  return `${Math.floor(thousandths / 60_000)}° ${minutes}′ ${sideOf(degrees, sides)}`;
}

export const measuredText = ({ timeMs }) =>
  `Measured at ${clock.format(new Date(timeMs))} on ${dayText(timeMs)}`;

/** Plain letters only, so that it fits one SMS, which gets through where data does not. */
export function positionMessage(fix, { height, distance }) {
  const lines = [
    `My position (lat, lon): ${coordinateText(fix)}`,
    fix.ele != null && `Altitude ${height(fix.ele)}`,
    fix.accuracyM != null && `Accurate to ${distance(fix.accuracyM)}`,
    measuredText(fix),
  ];
  return lines.filter(Boolean).join('\n');
}
