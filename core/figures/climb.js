import { createSpikeJudge } from './spikes.js';

const MIN_CHANGE_M = 3;
const MAX_SPACING_M = 100;
const FILLED_SPACING_M = 25;
const MAX_FILLED_STEPS = 200;

/** A change counts once it is 3 m or more from the last counted height. */
function count(tally, heightM) {
  const changeM = heightM - tally.countedM;
  if (changeM >= MIN_CHANGE_M) tally.ascentM += changeM;
  else if (changeM <= -MIN_CHANGE_M) tally.descentM -= changeM;
  else return;
  tally.countedM = heightM;
}

/** Counts along a centred 5-point average, whose window narrows at both ends to stay centred. */
function createAveragedTally() {
  const tally = { ascentM: 0, descentM: 0, countedM: 0 };
  let size = 0;
  let [last, secondLast, thirdLast, fourthLast] = [0, 0, 0, 0];

  return {
    add(heightM) {
      size++;
      if (size >= 5) count(tally, (heightM + last + secondLast + thirdLast + fourthLast) / 5);
      else if (size === 3) count(tally, (heightM + last + secondLast) / 3);
      else if (size === 1) tally.countedM = heightM;
      fourthLast = thirdLast;
      thirdLast = secondLast;
      secondLast = last;
      last = heightM;
    },
    /** The tally as it would stand if the line ended here. */
    read() {
      const ended = { ...tally };
      if (size > 3) count(ended, (last + secondLast + thirdLast) / 3);
      count(ended, last);
      return { ascentM: ended.ascentM, descentM: ended.descentM };
    },
  };
}

/** Ascent and descent of one unbroken line, fed a height at a time. See docs/figures.md. */
export function createClimbCounter() {
  const judge = createSpikeJudge();
  let tally = createAveragedTally();
  let lastHeightM = null;
  let lastAlongM = 0;

  /** Without more heights between sparse points, averaging would flatten whole hills. */
  function fillUpTo(heightM, spacingM) {
    const steps = Math.min(Math.ceil(spacingM / FILLED_SPACING_M), MAX_FILLED_STEPS);
    for (let step = 1; step < steps; step++) {
      tally.add(lastHeightM + ((heightM - lastHeightM) * step) / steps);
    }
  }

  return {
    /** `alongM` is the distance from the start of the line. An unknown height is passed over. */
    add(heightM, alongM) {
      if (heightM == null) return;
      const verdict = judge(heightM, alongM);
      if (verdict === 'spike') return;
      const spacingM = alongM - lastAlongM;
      if (verdict === 'falseStart') tally = createAveragedTally();
      else if (lastHeightM !== null && spacingM > MAX_SPACING_M) fillUpTo(heightM, spacingM);
      tally.add(heightM);
      lastHeightM = heightM;
      lastAlongM = alongM;
    },
    /** @returns {{ascentM: number, descentM: number}} */
    read: () => tally.read(),
  };
}
