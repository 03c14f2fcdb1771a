import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { AppState } from 'react-native';

function* pausingOnScreen(job) {
  let step = job.next();
  for (; !step.done; step = job.next()) if (AppState.currentState === 'active') yield step.value;
  return step.value;
}

/** `runInSlices`, but a locked phone has no screen to keep live, and no timer to go on with. */
export const runJob = (job) => runInSlices(pausingOnScreen(job));
