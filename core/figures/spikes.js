/** Two neighbouring heights may differ by this much, plus the steepest slope between them. */
const HEIGHT_NOISE_M = 10;
const STEEPEST_SLOPE = 1;
/** A jump that lasts for more points than this is no spike, but a cliff or a lift. */
const LONGEST_SPIKE = 20;
const OUTVOTING_MARGIN = 2;

/** Judges each height of a line by whether it can be reached from the last one that was kept. */
export function createSpikeJudge() {
  let keptM = 0;
  let keptAlongM = 0;
  let keptCount = 0;
  let spikeLength = 0;

  /** @returns {'sound' | 'spike' | 'falseStart'} A false start: the earlier heights were the spike. */
  return function judge(heightM, alongM) {
    const excessM = keptCount === 0 ? 0 : Math.abs(heightM - keptM) - HEIGHT_NOISE_M;
    if (excessM > STEEPEST_SLOPE * (alongM - keptAlongM) && spikeLength < LONGEST_SPIKE) {
      spikeLength++;
      return 'spike';
    }
    const isFalseStart = excessM > 0 && spikeLength > keptCount + OUTVOTING_MARGIN;
    keptM = heightM;
    keptAlongM = alongM;
    keptCount += isFalseStart ? LONGEST_SPIKE : 1;
    spikeLength = 0;
    return isFalseStart ? 'falseStart' : 'sound';
  };
}
