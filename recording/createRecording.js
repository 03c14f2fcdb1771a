import { createFixCleaner } from '@tarnway/core/tracks/fixCleaner';
import { countPoints } from '@tarnway/core/tracks/trackPoints';
import { applyEntry, isPaused, lastPointMs } from './outing';
import { createTally } from './tally';

/** Late and corrected points are counted by starting over, once they are this share of the track. */
const LATE_SHARE = 0.01;

/**
 * One recording, from its start until it is saved or discarded. Whatever happens goes to the
 * journal first, and is counted second. Make one call at a time.
 *
 * @param {import('./outing').Outing} outing What the journal holds so far.
 * @param {(changes: object) => void} publish Takes changes to the recorder's state.
 */
export function createRecording(journal, outing, publish) {
  let cleaner = null;
  let tally = createTally(outing.segments, publish);
  let lateCount = 0;

  function count(entries) {
    const inOrder = [];
    for (const entry of entries) {
      if (Date.parse(entry.t) <= lastPointMs(outing)) lateCount++;
      else inOrder.push(entry);
      applyEntry(outing, entry);
    }
    const mustStartOver =
      lateCount > (isPaused(outing) ? 0 : LATE_SHARE * countPoints(outing.segments));
    if (mustStartOver) {
      tally.stop();
      tally = createTally(outing.segments, publish);
      lateCount = 0;
    }
    tally.add(mustStartOver ? [] : inOrder);
    const status = isPaused(outing) ? 'paused' : 'recording';
    publish({ status, stopwatch: outing.stopwatch, altitudeM: outing.lastPoint?.ele ?? null });
  }

  async function note(entries) {
    publish({ hasUnstored: !(await journal.append(entries)) });
    count(entries);
  }

  /**
   * A first fix from before the start is one that the phone had cached. Later ones are let in, or
   * a phone whose clock runs ahead of the satellites' would record nothing.
   */
  function cleanerFrom(firstFix) {
    const freshFromMs = Math.min(outing.stopwatch.sinceMs, firstFix.timeMs + 1);
    return createFixCleaner({
      lastPoint: outing.segments.at(-1).at(-1),
      startMs: Math.max(freshFromMs, lastPointMs(outing) + 1),
    });
  }

  count([]);

  return {
    journal,
    outing,
    close: () => tally.stop(),
    storeAgain: () => note([]),

    async addFixes(fixes) {
      if (isPaused(outing)) return;
      cleaner ??= cleanerFrom(fixes[0]);
      await note(cleaner.accept(fixes));
    },

    async pause(pauseMs) {
      if (isPaused(outing)) return;
      const heldBack = cleaner?.flush() ?? [];
      cleaner = null;
      await note([...heldBack, { pauseMs }]);
    },

    async resume(resumeMs) {
      if (isPaused(outing)) await note([{ resumeMs }]);
    },
  };
}
