import path from 'node:path';

/** Why a test on real-world files cannot run, or false when it can. Pass it as `skip`. */
export const withoutSampleData = !process.env.SAMPLE_DATA && 'SAMPLE_DATA is not set';

/** The path of a file in the SAMPLE_DATA folder. */
export function samplePath(...parts) {
  return path.resolve(process.env.SAMPLE_DATA, ...parts);
}
