import { devices } from '../devices';

const { gps } = devices;
const allow = () => gps.setState({ permission: 'precise' });

/** @type {import('../../drivers/location').LocationDriver} */
export const location = {
  readPermission: async () => gps.getState().permission,

  // The simulated user says yes to the prompt, and turns location on in the settings.
  async askPermission() {
    if (gps.getState().permission === 'unasked') allow();
    return gps.getState().permission;
  },
  openSettings: async () => allow(),

  watch(onFix) {
    const report = ({ place, accuracyM, hasSignal }) =>
      hasSignal && onFix({ ...place, accuracyM, timeMs: gps.now() });
    const stop = gps.subscribe(report);
    window.addEventListener('pagehide', stop);
    report(gps.getState());
    return stop;
  },
};
