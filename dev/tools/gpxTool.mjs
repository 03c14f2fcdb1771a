import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { checkGpxSize } from '@tarnway/core/gpx/limits';
import { readGpx } from '@tarnway/core/gpx/readGpx';
import { finishJob } from '@tarnway/core/jobs/runInSlices';

export function readGpxFile(file) {
  checkGpxSize(statSync(file).size);
  return finishJob(readGpx(readFileSync(file), path.basename(file)));
}

/** Prints the records that `work` gives for the command's arguments, or else why it refused. */
export function runTool(work) {
  try {
    for (const record of work(...process.argv.slice(2))) {
      process.stdout.write(`${JSON.stringify(record)}\n`);
    }
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
