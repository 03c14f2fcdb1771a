import { measureTrack } from '@tarnway/core/figures/trackFigures';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { countPoints } from '@tarnway/core/tracks/trackPoints';
import { HOUR_MS, MINUTE_MS } from '@tarnway/core/units';
import { createStore } from 'zustand';
import { createTurns } from '../services/turns';
import { durationText } from '../ui/quantities';
import { createRecording } from './createRecording';
import { findJournals, removeJournals, startJournal } from './journal';
import { isPaused, lastPointMs, outingOf } from './outing';

/**
 * @typedef {object} RecorderState
 * @property {'idle' | 'recording' | 'paused'} status
 * @property {import('./outing').Stopwatch} stopwatch
 * @property {object | null} figures The track meter's. Null while a reopened track is counted.
 * @property {number | null} altitudeM
 * @property {number[][][]} lines The track, in pieces to draw.
 * @property {boolean} hasUnstored Whether some of it is in memory only, as on a full disk.
 */
const IDLE = {
  status: 'idle',
  stopwatch: outingOf([]).stopwatch,
  figures: null,
  altitudeM: null,
  lines: [],
  hasUnstored: false,
};

/** After the app was dead this long, the gap is left out of the track, or the outing is over. */
const DEAD_FOR_MS = { leaveOut: 10 * MINUTE_MS, stayPaused: 6 * HOUR_MS };

const UNREADABLE = 'An unsaved recording can’t be read by this version of Tarnway. It was kept.';

/**
 * Records tracks: idle → recording ↔ paused → saved or discarded. It needs no screen, and goes on
 * with the recording that an earlier launch left.
 */
export function createRecorder({ drivers: { files, newId, now }, fixStream, tracks, notices }) {
  const store = createStore(() => IDLE);
  const inTurn = createTurns();
  let recording = null;

  const gps = fixStream.join({
    purpose: 'Recording your track',
    loaded: inTurn(reopen).catch(() => notices.warn(UNREADABLE)),
    onFixes: (fixes) => inTurn(() => recording?.addFixes(fixes)),
  });
  store.subscribe(({ status }) => (status === 'recording' ? gps.hold() : gps.release()));

  /** True after a kill between saving the track and removing its journal. */
  async function isInLibrary(id, outing) {
    const track = await tracks.open(id).catch(() => null);
    return track?.pointCount === countPoints(outing.segments);
  }

  async function leaveOutDeadTime(outing) {
    const lastAliveMs = Math.max(lastPointMs(outing), outing.stopwatch.sinceMs);
    const deadMs = now() - lastAliveMs;
    if (deadMs < DEAD_FOR_MS.leaveOut) return;
    await recording.pause(lastAliveMs);
    if (deadMs < DEAD_FOR_MS.stayPaused) await recording.resume(now());
    notices.warn(`Recording was cut off for ${durationText(deadMs / 1000)}. Your track is safe.`);
  }

  async function reopen() {
    const { found, hasUnreadable } = await findJournals(files);
    if (hasUnreadable) notices.warn(UNREADABLE);
    const newestFirst = found
      .map(({ journal, entries }) => ({ journal, outing: outingOf(entries), start: entries[0] }))
      .sort((a, b) => b.start.resumeMs - a.start.resumeMs);
    for (const { journal, outing } of newestFirst) {
      if (isPaused(outing) && (await isInLibrary(journal.id, outing))) {
        await Promise.allSettled([journal.remove()]);
      } else {
        recording = createRecording(journal, outing, store.setState);
        if (!isPaused(outing)) await leaveOutDeadTime(outing);
        return;
      }
    }
  }

  async function start() {
    if (recording) return;
    const firstEntry = { resumeMs: now() };
    const journal = await startJournal(files, newId(), firstEntry);
    recording = createRecording(journal, outingOf([firstEntry]), store.setState);
  }

  function close() {
    recording?.close();
    recording = null;
    store.setState(IDLE);
  }

  async function save({ name, activity }) {
    await recording.pause(now());
    const { journal, outing } = recording;
    const segments = outing.segments.filter((points) => points.length > 0);
    if (segments.length === 0) throw new Error('No position was recorded.');
    const figures = await runInSlices(measureTrack(segments));
    // The track takes the journal's id, so saving it again can only replace it.
    const facts = { id: journal.id, source: 'recorded', createdAt: figures.startedAt };
    await tracks.put([{ ...facts, ...figures, name, activity, segments }]);
    await Promise.allSettled([journal.remove()]);
    close();
    return journal.id;
  }

  async function discard() {
    await recording?.journal.remove();
    close();
  }

  function erase() {
    close();
    return removeJournals(files);
  }

  return {
    store,
    /** Rejects if not even the start can be stored. */
    start: () => inTurn(start),
    pause: () => inTurn(() => recording?.pause(now())),
    resume: () => inTurn(() => recording?.resume(now())),
    /** Tries again to store what a full disk refused, as each new fix does. */
    storeAgain: () => inTurn(() => recording?.storeAgain()),
    /** Answers the saved track's id. If it rejects, the recording is still there, paused. */
    save: (details) => inTurn(() => save(details)),
    discard: () => inTurn(discard),
    /** Discards the recording, and also those that can't be read. */
    erase: () => inTurn(erase),
  };
}
