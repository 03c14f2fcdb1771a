import { createTrackMeter } from '@tarnway/core/figures/trackFigures';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { createGrowingLine } from './growingLine';

const ENTRIES_PER_BATCH = 250;
const SEGMENT_START = {};

/**
 * Keeps the live figures and line. A few new entries are counted at once. The `segments` that it
 * starts from are counted in slices, and nothing waits for that: timers may not run in the
 * background, where fixes must still be stored.
 *
 * @param {(tally: {figures: object, lines: number[][][]}) => void} onCounted
 */
export function createTally(segments, onCounted) {
  const meter = createTrackMeter();
  const line = createGrowingLine();
  let waiting = segments.flatMap((points) => [SEGMENT_START].concat(points));
  let isCounting = false;
  let isStopped = false;

  function count(entry) {
    if (entry.t) {
      meter.add(entry);
      line.add(entry);
    } else {
      meter.startSegment();
      line.startSegment();
    }
  }

  function* catchUp() {
    isCounting = true;
    for (let done = 0; done < waiting.length && !isStopped;) {
      count(waiting[done++]);
      if (done % ENTRIES_PER_BATCH === 0) yield done / waiting.length;
    }
    waiting = [];
    isCounting = false;
    if (!isStopped) onCounted({ figures: meter.read(), lines: line.read() });
  }

  return {
    /** @param {import('./journal').Entry[]} entries In order of time. */
    add(entries) {
      for (const entry of entries) waiting.push(entry);
      if (!isCounting) runInSlices(catchUp());
    },
    stop() {
      isStopped = true;
    },
  };
}
