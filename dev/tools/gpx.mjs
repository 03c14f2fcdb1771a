// Prints what the app's import finds in a GPX file.
import { readGpxFile, runTool } from './gpxTool.mjs';

function describe(file) {
  if (!file) throw new Error('Usage: node dev/tools/gpx.mjs FILE');
  const found = readGpxFile(file);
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

runTool((file) => [describe(file)]);
