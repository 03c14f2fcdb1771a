import { HOUR_MS, METRES_PER_FOOT, METRES_PER_MILE } from '@tarnway/core/units';

/** Shown in place of a figure that is not known. */
export const UNKNOWN = '–';

const SYSTEMS = {
  metric: { short: 'm', shortM: 1, long: 'km', longM: 1000, longFrom: 1000, speed: 'km/h' },
  imperial: {
    short: 'ft',
    shortM: METRES_PER_FOOT,
    long: 'mi',
    longM: METRES_PER_MILE,
    longFrom: 1000,
    speed: 'mph',
  },
};

const wholeNumbers = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });
const days = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });

// `|| 0` turns −0 into 0.
export const wholeText = (value) => wholeNumbers.format(Math.round(value) || 0);
const threeDigits = (value) =>
  value < 99.95 ? value.toFixed(value < 9.995 ? 2 : 1) : wholeText(value);
const orUnknown = (write) => (value) => (value == null ? UNKNOWN : write(value));

/** Writers of metres and metres per second, in `metric` or `imperial` units. */
export function quantitiesIn(units) {
  const system = SYSTEMS[units];
  const height = (metres) => `${wholeText(metres / system.shortM)} ${system.short}`;

  function distance(metres) {
    if (Math.round(metres / system.shortM) < system.longFrom) return height(metres);
    return `${threeDigits(metres / system.longM)} ${system.long}`;
  }

  function area(squareMetres) {
    const large = squareMetres / system.longM ** 2;
    if (large < 0.01) return `${wholeText(squareMetres / system.shortM ** 2)} ${system.short}²`;
    return `${threeDigits(large)} ${system.long}²`;
  }

  return {
    system,
    area,
    distance: orUnknown(distance),
    height: orUnknown(height),
    speed: orUnknown(
      (speedMs) => `${((speedMs * 3600) / system.longM).toFixed(1)} ${system.speed}`,
    ),
  };
}

/** Such as `45 min` or `2 h 05 min`. */
export const durationText = orUnknown((seconds) => {
  if (Math.round(seconds) < 60) return `${Math.round(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  return `${wholeText(Math.floor(minutes / 60))} h ${String(minutes % 60).padStart(2, '0')} min`;
});

/** Such as `+12 min` or `−45 s`. */
export const timeDeltaText = orUnknown(
  (seconds) => `${Math.round(seconds) < 0 ? '−' : '+'}${durationText(Math.abs(seconds))}`,
);

export const percentText = (percent) => `${wholeText(percent)}%`;

export const dayText = orUnknown((isoTime) => days.format(new Date(isoTime)));

export const coordinateText = ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

/** Such as `1 route` or `2,000 routes`. */
export const countText = (count, noun) => `${wholeText(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Each unit, and its length in hours. */
const AGE_UNITS = [
  ['year', 365 * 24],
  ['month', 30.5 * 24],
  ['day', 24],
  ['hour', 1],
];

/** Such as `3 days ago`. */
export function agoText(ageMs) {
  const hours = ageMs / HOUR_MS;
  const [unit, length] = AGE_UNITS.find(([, least]) => hours >= least) ?? [];
  return unit ? `${countText(Math.floor(hours / length), unit)} ago` : 'in the last hour';
}

/** Such as `a, b and c`. */
export const listText = (texts) =>
  texts.length > 1 ? `${texts.slice(0, -1).join(', ')} and ${texts.at(-1)}` : texts.join('');

/** Such as `12 kB` or `1.50 GB`, in thousands, as the phone's own settings count. */
export const bytesText = orUnknown((bytes) => {
  if (bytes <= 999_000) return `${Math.ceil(bytes / 1e3)} kB`;
  return bytes < 999.5e6 ? `${threeDigits(bytes / 1e6)} MB` : `${threeDigits(bytes / 1e9)} GB`;
});
