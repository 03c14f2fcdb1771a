import { createGuide } from '../../guidance/createGuide';
import { createFixStream } from '../../services/fixStream';
import { createNotices } from '../../services/notices';
import { createSettings } from '../../services/settings';
import { createStorage } from '../../services/storage/createStorage';

export { newPhone } from './recorderRig';

/**
 * Starts the guide and what it needs on a phone. To kill the app, launch it again. `heard` lists
 * what was said, and each beep in brackets.
 */
export function launchGuide(phone, api) {
  const heard = [];
  const nothing = async () => {};
  const drivers = {
    ...phone,
    speech: { say: async (text) => void heard.push(text), stop: nothing },
    sound: {
      beep: async (name) => void heard.push(`[${name}]`),
      duckOthers: nothing,
      restoreOthers: nothing,
    },
    haptics: { pulse: nothing },
  };
  const notices = createNotices();
  const storage = createStorage(drivers, notices);
  const settings = createSettings({ storage, newId: phone.newId });
  const fixStream = createFixStream(phone.gps);
  const guide = createGuide({ drivers, storage, settings, api, fixStream, notices });
  return {
    guide,
    drivers,
    settings,
    heard,
    state: guide.store.getState,
    notice: () => notices.store.getState().notice?.text,
    settled: fixStream.refresh,
    deliver(fixes) {
      phone.clockMs = Math.max(phone.clockMs, fixes.at(-1).timeMs);
      return phone.gps.deliver(fixes);
    },
  };
}
