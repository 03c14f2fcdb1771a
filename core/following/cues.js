import { clamp } from '../numbers.js';
import { stepIndexAfter } from './course.js';
import { atTurnWithinM } from './doubt.js';

/** Where fixes are rare, a turn is called at the last one before it. */
const TURN_LEAD_S = { least: 6, most: 15 };

/** How far ahead the other cues come: so many seconds of travel, and at least so many metres. */
const LEADS = {
  /** A step nearer than this to the one before is announced with it, and has no early cue. */
  chained: { seconds: 14, leastM: 50 },
  early: { seconds: 30, leastM: 100 },
  hazard: { seconds: 60, leastM: 150 },
};

/** After going back this far, the turns ahead are called again. */
const CALL_AGAIN_M = 100;
/** These ask for no decision. */
const NO_EARLY_CUE = ['switchbacks', 'bends'];

const leadM = (cue, speedMs) => Math.max(LEADS[cue].seconds * speedMs, LEADS[cue].leastM);

function turnEvent({ steps }, index, speedMs, inM) {
  const [step, following] = [steps[index], steps[index + 1]];
  const isChained = following?.atM - step.atM < leadM('chained', speedMs);
  return { type: 'turn', step, inM, after: isChained ? following : null };
}

function cueTurn(course, { atM, speedMs, fix }, called, fixEveryS) {
  const index = Math.max(called.turn + 1, stepIndexAfter(course, atM - atTurnWithinM(fix)));
  const { type, atM: stepM } = course.steps[index];
  const inM = stepM - atM;
  if (atM < course.steps[index - 1]?.atM) return null;
  const leadS = clamp(fixEveryS, TURN_LEAD_S.least, TURN_LEAD_S.most);
  if (inM <= Math.max(leadS * speedMs, atTurnWithinM(fix)) && type !== 'arrive') {
    return { event: turnEvent(course, index, speedMs, 0), turn: index, early: index };
  }
  const isDue = inM <= leadM('early', speedMs) && inM >= leadM('chained', speedMs);
  if (!isDue || NO_EARLY_CUE.includes(type) || called.early >= index) return null;
  return { event: turnEvent(course, index, speedMs, inM), turn: index - 1, early: index };
}

export const NONE_CALLED = { turn: -1, early: -1, atM: 0 };

/** What has been called on coming to a place afresh: the steps behind it, and no others. */
export function calledBefore(course, atM) {
  const index = stepIndexAfter(course, atM) - 1;
  return { turn: index, early: index, atM };
}

/** The turn and the hazards that are due, and the progress with them noted as called. */
export function giveCues(course, progress, fixEveryS = 1) {
  const { atM, speedMs, warnedIds } = progress;
  const hasGoneBack = atM < progress.called.atM - CALL_AGAIN_M;
  let called = hasGoneBack ? calledBefore(course, atM) : progress.called;
  const cue = cueTurn(course, progress, called, fixEveryS);
  if (cue) called = { turn: cue.turn, early: cue.early, atM };

  const horizonM = atM + leadM('hazard', speedMs);
  const due = course.hazards.filter(
    (hazard) =>
      hazard.atM <= horizonM &&
      hazard.atM + hazard.lengthM >= atM &&
      !warnedIds.includes(hazard.id),
  );
  const warn = (hazard) => ({ type: 'hazard', hazard, inM: Math.max(hazard.atM - atM, 0) });
  return {
    progress: { ...progress, called, warnedIds: warnedIds.concat(due.map(({ id }) => id)) },
    events: [...(cue ? [cue.event] : []), ...due.map(warn)],
  };
}
