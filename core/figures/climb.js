const SMOOTHING_REACH = 2;
const MIN_CHANGE_M = 3;
const MAX_SPACING_M = 100;
const FILLED_SPACING_M = 25;

/** The known heights, with more filled in where they are so sparse that averaging would flatten hills. */
function denseHeights(line, distances) {
  const heights = [];
  let previous = -1;
  for (let i = 0; i < line.length; i++) {
    const height = line[i][2];
    if (height == null) continue;
    const spacing = previous < 0 ? 0 : distances[i] - distances[previous];
    const steps =
      spacing > MAX_SPACING_M ? Math.min(Math.ceil(spacing / FILLED_SPACING_M), 200) : 1;
    for (let step = 1; step < steps; step++) {
      heights.push(line[previous][2] + ((height - line[previous][2]) * step) / steps);
    }
    heights.push(height);
    previous = i;
  }
  return heights;
}

/** A centred average, whose window narrows at both ends so that it stays centred. */
function averageAt(heights, index) {
  const reach = Math.min(SMOOTHING_REACH, index, heights.length - 1 - index);
  let sum = 0;
  for (let i = index - reach; i <= index + reach; i++) sum += heights[i];
  return sum / (2 * reach + 1);
}

/** Ascent and descent: a change counts once it is 3 m from the last counted, averaged height. */
export function measureClimb(line, distances) {
  const heights = denseHeights(line, distances);
  let ascentM = 0;
  let descentM = 0;
  let counted = heights[0];
  for (let i = 1; i < heights.length; i++) {
    const change = averageAt(heights, i) - counted;
    if (Math.abs(change) < MIN_CHANGE_M) continue;
    if (change > 0) ascentM += change;
    else descentM -= change;
    counted += change;
  }
  return { ascentM, descentM };
}
