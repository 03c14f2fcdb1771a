import { TOWARDS } from '../routing/routeAnswer.js';
import { METRES_PER_FOOT, METRES_PER_MILE } from '../units.js';

const INSTRUCTIONS = {
  straight: 'Go straight on',
  keepLeft: 'Keep left',
  keepRight: 'Keep right',
  slightLeft: 'Bear left',
  slightRight: 'Bear right',
  left: 'Turn left',
  right: 'Turn right',
  sharpLeft: 'Turn sharp left',
  sharpRight: 'Turn sharp right',
  uTurn: 'Turn around',
  lift: 'Take the lift',
  ferry: 'Take the ferry',
  takeOut: 'Land and carry the boat',
  putIn: 'Put the boat back in',
  switchbacks: 'Follow the switchbacks',
  bends: 'Follow the bends',
  arrive: 'Reach your destination',
};

/** What joins an instruction to the name of its way, where that is not "onto". */
const LINKS = {
  straight: ' along ',
  waypoint: ' on ',
  uTurn: ' on ',
  lift: ': ',
  ferry: ': ',
  takeOut: ' along ',
  putIn: ': ',
};
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth'];
const COMPASS = 'north north-east east south-east south south-west west north-west'.split(' ');

const SPOKEN_UNITS = {
  metric: { short: 'metres', shortM: 1, long: 'kilometre', longM: 1000 },
  imperial: { short: 'feet', shortM: METRES_PER_FOOT, long: 'mile', longM: METRES_PER_MILE },
};

/** A hazard nearer than this is here, and one shorter than this is a spot. */
const NEGLIGIBLE_M = 20;

const roundTo = (value, step) => Math.max(Math.round(value / step), 1) * step;
const midSentence = (text) => text[0].toLowerCase() + text.slice(1);

/** A distance in round figures, as one would say it. */
export function spokenDistance(metres, units) {
  const { short, shortM, long, longM } = SPOKEN_UNITS[units];
  const shorts = roundTo(metres / shortM, metres / shortM < 100 ? 10 : 50);
  if (shorts < 950) return `${shorts} ${short}`;
  const longs = Number((metres / longM).toFixed(Math.abs(metres / longM - 1) < 0.1 ? 0 : 1));
  return `${longs < 10 ? longs : Math.round(longs)} ${long}${longs === 1 ? '' : 's'}`;
}

export const compassText = (directionDeg) => COMPASS[Math.round(directionDeg / 45) % 8];

/** Such as "Turn left". */
export function instructionText({ type, exit, number, turn }) {
  if (turn) return `At waypoint ${number}, ${midSentence(instructionText({ type: turn, exit }))}`;
  if (type === 'waypoint') return `Pass waypoint ${number}`;
  if (type !== 'roundabout') return INSTRUCTIONS[type];
  const which = exit <= ORDINALS.length ? `the ${ORDINALS[exit - 1]} exit` : `exit ${exit}`;
  return `At the roundabout, take ${which}`;
}

/** Such as "Turn left onto Mill Lane". */
export function stepText(step) {
  if (!step.name) return instructionText(step);
  const link = step.name.startsWith(TOWARDS) ? ' ' : (LINKS[step.turn ?? step.type] ?? ' onto ');
  return instructionText(step) + link + step.name;
}

const whereTheRouteIs = ({ wayBack }, say) =>
  `The ${wayBack.goal} is ${say(wayBack.distanceM)} to the ${compassText(wayBack.directionDeg)}.`;

const SENTENCES = {
  started: () => 'Follow the route.',
  rerouted: () => 'New route found.',
  away: whereTheRouteIs,
  offRoute: (event, say) => `You are off route. ${whereTheRouteIs(event, say)}`,
  backOnRoute: () => 'You are back on the route.',
  wrongWay: () => 'You are going the wrong way. Turn around.',
  arrived: () => 'You have arrived.',

  turn({ step, inM, after }, say) {
    const first = inM > 0 ? `In ${say(inM)}, ${midSentence(stepText(step))}` : stepText(step);
    return after ? `${first}, then ${midSentence(instructionText(after))}.` : `${first}.`;
  },

  hazard({ hazard, inM }, say) {
    const where = inM < NEGLIGIBLE_M ? '' : ` in ${say(inM)}`;
    const length = hazard.lengthM < NEGLIGIBLE_M ? '' : `, for ${say(hazard.lengthM)}`;
    return `Take care${where}: ${hazard.text}${length}.`;
  },
};

/** What is said for an event, in `metric` or `imperial` units. */
export const sentenceFor = (event, units) =>
  SENTENCES[event.type](event, (metres) => spokenDistance(metres, units));
