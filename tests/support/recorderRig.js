import { createRecorder } from '../../recording/createRecorder';
import { createFixStream } from '../../services/fixStream';
import { createNotices } from '../../services/notices';
import { trackLayout } from '../../services/savedLines';
import { createStorage } from '../../services/storage/createStorage';
import { fakeBackgroundLocation } from './fakeBackgroundLocation.mjs';
import { memoryDrivers } from './memoryDrivers.mjs';
import { START_MS } from './simulatedFixes.mjs';

/** What outlasts the app: the storage, the system's GPS stream and the clock. */
export function newPhone() {
  const phone = { ...memoryDrivers(), gps: fakeBackgroundLocation(), clockMs: START_MS };
  return Object.assign(phone, { now: () => phone.clockMs });
}

/** Starts the recorder and what it needs on a phone. To kill the app, launch it again. */
export function launchRecorder(phone, driverChanges) {
  const drivers = { ...phone, ...driverChanges };
  const notices = createNotices();
  const tracks = createStorage(drivers, notices).lines('tracks', trackLayout);
  const fixStream = createFixStream(phone.gps);
  const recorder = createRecorder({ drivers, fixStream, tracks, notices });
  return {
    recorder,
    tracks,
    state: recorder.store.getState,
    notice: () => notices.store.getState().notice?.text,
    /** Resolves once the recorder has loaded, and the stream is started or stopped to match. */
    settled: fixStream.refresh,

    /** Delivers a batch, at the time of its last fix or later. */
    deliver(fixes) {
      phone.clockMs = Math.max(phone.clockMs, fixes.at(-1).timeMs);
      return phone.gps.deliver(fixes);
    },

    saved: async () => tracks.open(await recorder.save({ name: 'Test', activity: 'hike' })),
  };
}
