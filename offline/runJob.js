import { finishJob, runInSlices } from '@tarnway/core/jobs/runInSlices';
import { AppState } from 'react-native';

function* pausingOnScreen(job) {
  let step = job.next();
  for (; !step.done; step = job.next()) if (AppState.currentState === 'active') yield step.value;
  return step.value;
}

/**
 * `runInSlices`, but a locked phone has no screen to keep live, and no timer to go on with. On a
 * car's screen the app counts as active though the phone is locked.
 */
export async function runJob(job, { isCarConnected } = {}) {
  return isCarConnected ? finishJob(job) : runInSlices(pausingOnScreen(job));
}
