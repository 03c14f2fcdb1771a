import { pointToPlace } from '@tarnway/core/geo/coordinates';
import { z } from 'zod';
import { bboxOfLine, isOnEarth } from '@tarnway/core/geo/bbox';
import { haversineM, lineLengthM } from '@tarnway/core/geo/distance';
import { simplifyLine } from '@tarnway/core/geo/simplify';
import { INCIDENT_KINDS } from '@tarnway/core/traffic/incident';
import { joinPeriods } from './periods.js';

/**
 * @typedef {object} Notice What a reader makes of one record. Beside these, it has an Incident's
 *   `id`, `kind` and `title`, and may have its `road`, `delayS`, `headingDeg`, `isBothWays` and
 *   `isSlipRoad`.
 * @property {unknown[]} remarks Those that are texts become the lines of its `text`.
 * @property {number[][][]} lines Where it is: each one point, two ends or the course of a stretch.
 * @property {import('./periods.js').Period[]} periods When it holds.
 *
 * @typedef {object} Report An incident as the server keeps it, whether it is current or not.
 * @property {import('@tarnway/core/traffic/incident').Incident} incident
 * @property {{fromMs: number, toMs: number, startsAt?: string, endsAt?: string}[]} periods
 * @property {number[]} bbox
 * @property {string} spot The same for reports on the same piece of road in the same direction.
 */

const LINE = { toleranceM: 3, maxPoints: 300 };
/** A line of no more points than this, lying so far apart, does not show how the road runs. */
const SKETCHY = { points: 4, spacingM: 300 };
const SAME_SPOT_M = 10;
/** A longer delay is a typing error, and would wreck the arrival time. */
const LONGEST_DELAY_S = 24 * 3600;

const words = (maxLength) =>
  z
    .string()
    .nullish()
    .transform((given) => {
      const text = given?.trim() || undefined;
      return text?.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text;
    });
const onlyIfValid = (schema) => schema.optional().catch(undefined);

const facts = z.object({
  id: z.string().min(1).max(200),
  kind: z.enum(INCIDENT_KINDS),
  title: z.string(),
  road: words(60),
  text: words(600),
  delayS: onlyIfValid(z.number().positive().max(LONGEST_DELAY_S)),
  isBothWays: onlyIfValid(z.literal(true)),
  isSlipRoad: onlyIfValid(z.literal(true)),
});

const toMetre = (point) => [0, 1].map((axis) => Math.round(point[axis] * 1e5) / 1e5);
const isoTime = (ms) => (Number.isFinite(ms) ? new Date(ms).toISOString() : undefined);

function joinTouching(lines) {
  const runs = [];
  for (const line of lines) {
    const end = runs.at(-1)?.at(-1).at(-1);
    if (end && haversineM(...end, ...line[0]) < SAME_SPOT_M) runs.at(-1).push(line);
    else runs.push([line]);
  }
  return runs.map((run) => run.flat());
}

function extentOf(line, { headingDeg }) {
  const lengthM = lineLengthM(line);
  if (lengthM < SAME_SPOT_M) return { headingDeg };
  const isSketchy = line.length <= SKETCHY.points && lengthM > SKETCHY.spacingM * (line.length - 1);
  if (isSketchy) return { end: pointToPlace(line.at(-1)) };
  return { line: simplifyLine(line, LINE.toleranceM, LINE.maxPoints) };
}

/**
 * One report for each separate piece of road in a notice. Throws if the notice makes no sense.
 * @type {(notice: Notice, feed: {code: string, source: string}) => Report[]}
 */
export function reportsOf(notice, { code, source }) {
  const text = notice.remarks.filter((remark) => remark && typeof remark === 'string').join('\n');
  const { id, ...told } = facts.parse({ ...notice, text });
  const lines = notice.lines.map((line) => line.map(toMetre));
  if (lines.length === 0 || !lines.every((line) => line.length > 0 && line.every(isOnEarth))) {
    throw new Error('A record has no position');
  }
  const periods = joinPeriods(notice.periods).map(([fromMs, toMs]) => ({
    fromMs,
    toMs,
    startsAt: isoTime(fromMs),
    endsAt: isoTime(toMs),
  }));
  return joinTouching(lines).map((line, index) => {
    const extent = extentOf(line, notice);
    const partId = index === 0 ? `${code}/${id}` : `${code}/${id}/${index + 1}`;
    return {
      incident: { id: partId, country: code, ...told, ...pointToPlace(line[0]), ...extent, source },
      periods,
      bbox: bboxOfLine(line),
      spot: [line[0], line.at(-1), extent.headingDeg].join(),
    };
  });
}
