import { readFile } from 'node:fs/promises';
import { heightAlong, placeAlong } from '@tarnway/core/geo/along';
import { distancesAlong, longitudeScale, METRES_PER_DEGREE } from '@tarnway/core/geo/distance';
import { readGpx } from '@tarnway/core/gpx/readGpx';
import { finishJob } from '@tarnway/core/jobs/runInSlices';
import { noise, timeAt } from '../../support/simulatedFixes.mjs';

/** Presses Import on the shelf in front, and chooses a file. */
export const chooseFile = (app, file) => app.chooseFile('Import GPX', file);

export const chooseGpx = (app, content) =>
  chooseFile(app, {
    name: 'file.gpx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });

/** Exports the item in front: `{name, bytes}`. */
export async function exportGpx(app) {
  const downloading = app.page.waitForEvent('download');
  await app.button('Export GPX').click();
  const download = await downloading;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/**
 * A noisy walk at 1 m/s along the route in a GPX file, with a point every 5 s. Half way, it swings
 * `detourM` to the east and back, over 300 m of the route.
 */
export function walkAlongGpx(bytes, detourM) {
  const { geometry } = finishJob(readGpx(bytes, 'route.gpx')).routes[0];
  const distances = distancesAlong(geometry);
  const path = { line: geometry, distances };
  const [east, north] = [noise(1, 3, 12), noise(2, 3, 12)];
  const points = [];
  for (let atM = 0; atM < distances.at(-1); atM += 5) {
    const { lat, lon } = placeAlong(path, atM);
    const offM = detourM * Math.max(1 - Math.abs(atM - distances.at(-1) / 2) / 150, 0);
    points.push({
      lon: lon + (east() + offM) / METRES_PER_DEGREE / longitudeScale(lat),
      lat: lat + north() / METRES_PER_DEGREE,
      ele: heightAlong(path, atM),
      t: timeAt(atM),
    });
  }
  return points;
}
