import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { AppState } from 'react-native';

/**
 * A locked phone has no screen to keep live, and no timer to go on with. On a car's screen the app
 * counts as active though the phone is locked.
 */
export const runsInSlices = ({ isCarConnected }) =>
  AppState.currentState === 'active' && !isCarConnected;

function* pausingOnScreen(job, headUnit) {
  let step = job.next();
  for (; !step.done; step = job.next()) if (runsInSlices(headUnit)) yield step.value;
  return step.value;
}

export const runJob = (job, headUnit) => runInSlices(pausingOnScreen(job, headUnit));
