import { durationText } from '../ui/quantities';

export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export const BODY_LOOKS = {
  sun: { name: 'Sun', icon: 'sunny' },
  moon: { name: 'Moon', icon: 'moon' },
};

export const compassText = (azimuth) => COMPASS_POINTS[Math.round(azimuth / 45) % 8];

/** Such as `SW 207°`. */
export const bearingText = (azimuth) => `${compassText(azimuth)} ${Math.round(azimuth) % 360}°`;

/** Such as `SW 207° · 18° high`. */
export function skyPointText({ azimuth, altitudeDeg }) {
  const height = `${Math.abs(Math.round(altitudeDeg))}° ${altitudeDeg < -0.5 ? 'below' : 'high'}`;
  return `${bearingText(azimuth)} · ${height}`;
}

/** The terrain is too rough to speak of seconds. */
export const minutesText = (seconds) =>
  seconds !== null && seconds < 60 ? `${Math.round(seconds / 60)} min` : durationText(seconds);

/** A SkyEvent's time, or one of `absenceTexts`. */
export const eventText = (event, clock, absenceTexts) =>
  event.absence ? absenceTexts[event.absence] : clock.timeText(event.atMs);
