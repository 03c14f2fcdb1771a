// Prints what the app's import finds in a GPX file.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { checkGpxSize } from '@tarnway/core/gpx/limits';
import { readGpx } from '@tarnway/core/gpx/readGpx';
import { finishJob } from '@tarnway/core/jobs/runInSlices';

function describe(file) {
  if (!file) throw new Error('Usage: node dev/tools/gpx.mjs FILE');
  checkGpxSize(statSync(file).size);
  const found = finishJob(readGpx(readFileSync(file), path.basename(file)));
  return {
    tracks: found.tracks.map(({ name, pointCount, segments, distanceM, ascentM, durationS }) => ({
      name,
      points: pointCount,
      segments: segments.length,
      distanceM,
      ascentM,
      durationS,
    })),
    routes: found.routes.map(({ name, geometry, distanceM }) => ({
      name,
      points: geometry.length,
      distanceM,
    })),
    bookmarks: found.bookmarks.length,
  };
}

try {
  process.stdout.write(`${JSON.stringify(describe(process.argv[2]))}\n`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
