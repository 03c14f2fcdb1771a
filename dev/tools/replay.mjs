// Plays a timed track through the app's guidance, and prints a JSON line for each event.
import { prepareCourse } from '@tarnway/core/following/course';
import { beginFollowing, follow } from '@tarnway/core/following/follow';
import { sentenceFor } from '@tarnway/core/following/words';
import { finishJob } from '@tarnway/core/jobs/runInSlices';
import { trackAsRoute } from '@tarnway/core/tracks/trackLines';
import { readGpxFile, runTool } from './gpxTool.mjs';

const PRINTED_TYPES = ['turn', 'offRoute', 'backOnRoute', 'arrived'];
/** The early word of the destination is no turn. */
const isPrinted = ({ type, step }) => PRINTED_TYPES.includes(type) && step?.type !== 'arrive';

/** Some planners write a sparse route beside the full line, so the one with most points is taken. */
function courseIn(file) {
  const { routes, tracks } = readGpxFile(file);
  const asRoute = ({ activity, segments }) => finishJob(trackAsRoute(activity, segments));
  const [route] = [...routes.slice(0, 1), ...tracks.slice(0, 1).map(asRoute)].sort(
    (a, b) => b.geometry.length - a.geometry.length,
  );
  if (!(route?.geometry.length > 1)) throw new Error(`${file} has no line to follow.`);
  if (routes.length > 1 || tracks.length > 1) {
    console.error(`${file} has several lines. Only the first is followed.`);
  }
  return finishJob(prepareCourse(route));
}

function fixesIn(file) {
  const fixes = readGpxFile(file)
    .tracks.flatMap(({ segments }) => segments.flat())
    .filter(({ t }) => t)
    .map((point) => ({ ...point, timeMs: Date.parse(point.t) }));
  if (fixes.length === 0) throw new Error(`${file} has no track with times.`);
  return fixes.sort((a, b) => a.timeMs - b.timeMs);
}

runTool(function* replay(routeFile, trackFile) {
  if (!trackFile) throw new Error('Usage: node dev/tools/replay.mjs ROUTE.gpx TRACK.gpx');
  const course = courseIn(routeFile);
  const fixes = fixesIn(trackFile);
  let progress = beginFollowing(course);
  const lineOf = ({ t }, type, text) => ({
    t,
    type,
    remainingM: Math.round(course.lengthM - progress.atM),
    text,
  });

  for (const fix of fixes) {
    const result = follow(course, progress, fix);
    progress = result.progress;
    yield* result.events
      .filter(isPrinted)
      .map((event) => lineOf(fix, event.type, sentenceFor(event, 'metric')));
  }
  yield lineOf(fixes.at(-1), 'end', '');
});
