import { durationText, listText } from '../quantities';

const CAUTIONS = {
  overnight: 'more than a day',
  throughout: 'in the dark',
  atEnd: 'ends after dark',
  atStart: 'starts in the dark',
};

function darknessOf(runs) {
  const last = runs.at(-1).light;
  if (last === 'later') return 'overnight';
  if (last === 'dark') return runs.length === 1 ? 'throughout' : 'atEnd';
  return runs[0].light === 'dark' ? 'atStart' : null;
}

function nightfallText({ distanceM, supplies = [] }, rest, distance) {
  const darkAtM = (1 - rest.share) * distanceM;
  const huts = supplies.filter(({ kind }) => kind === 'hut');
  const nearest = [
    huts.findLast(({ atM }) => atM <= darkAtM),
    huts.find(({ atM }) => atM > darkAtM),
  ]
    .filter(Boolean)
    .map(({ name, atM }) => `${name} at ${distance(atM)}`);
  const advice =
    nearest.length > 0 ? `You pass ${listText(nearest)}.` : 'Plan where to spend the night.';
  return `after ${distance(darkAtM)}, with ${durationText(rest.durationS)} to go. ${advice}`;
}

/** In a few words, where a RouteLight meets the dark, if it does. */
export const darknessCaution = ({ runs }) => CAUTIONS[darknessOf(runs)];

/** The same in full, with what to do about it. */
export function darknessText(route, { runs, clock, startMs }, distance) {
  const last = runs.at(-1);
  const timeOf = (run) => clock.timeText(startMs + run.afterS * 1000);
  const texts = {
    overnight: () => `The light goes at ${timeOf(last)}, ${nightfallText(route, last, distance)}`,
    throughout: () => 'This route starts and ends in the dark. Take a lamp.',
    atEnd: () =>
      `This route ends after dark. The light goes at ${timeOf(last)}, with ${distance(last.share * route.distanceM)} left. Start earlier, or take a lamp.`,
    atStart: () =>
      `This route starts in the dark. The light comes at ${timeOf(runs[1])}. Take a lamp.`,
  };
  return texts[darknessOf(runs)]?.();
}
