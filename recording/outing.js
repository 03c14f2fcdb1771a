/**
 * @typedef {object} Stopwatch
 * @property {number} earlierMs The time recorded before the latest pause.
 * @property {number | null} sinceMs When recording last went on; null during a pause.
 */

/** @param {Stopwatch} stopwatch */
export function elapsedMs({ earlierMs, sinceMs }, nowMs) {
  return earlierMs + (sinceMs === null ? 0 : Math.max(nowMs - sinceMs, 0));
}

/**
 * What the entries of a journal add up to.
 *
 * @typedef {object} Outing
 * @property {import('./journal').TrackPoint[][]} segments Each in order of time. Some may be empty.
 * @property {Stopwatch} stopwatch
 * @property {import('./journal').TrackPoint} [lastPoint] The newest of all.
 */

export const isPaused = (outing) => outing.stopwatch.sinceMs === null;

export const lastPointMs = ({ lastPoint }) => (lastPoint ? Date.parse(lastPoint.t) : 0);

/** A point with the time of an earlier entry corrects it. */
function addPoint(outing, point) {
  // Only a damaged journal lacks the entry that ended the pause.
  if (isPaused(outing)) applyEntry(outing, { resumeMs: Date.parse(point.t) });
  const segment = outing.segments[outing.segments.length - 1];
  let index = segment.length;
  while (index > 0 && segment[index - 1].t >= point.t) index--;
  segment.splice(index, segment[index]?.t === point.t ? 1 : 0, point);
  outing.lastPoint = segment[segment.length - 1];
}

/** @type {(outing: Outing, entry: import('./journal').Entry) => void} */
export function applyEntry(outing, entry) {
  if (entry.t) {
    addPoint(outing, entry);
  } else if ('pauseMs' in entry) {
    outing.stopwatch = { earlierMs: elapsedMs(outing.stopwatch, entry.pauseMs), sinceMs: null };
  } else {
    outing.stopwatch = { ...outing.stopwatch, sinceMs: entry.resumeMs };
    outing.segments.push([]);
  }
}

/** @returns {Outing} */
export function outingOf(entries) {
  const outing = { segments: [], stopwatch: { earlierMs: 0, sinceMs: null } };
  for (const entry of entries) applyEntry(outing, entry);
  return outing;
}
