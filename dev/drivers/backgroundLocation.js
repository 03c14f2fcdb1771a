import { devices } from '../devices';

const { gps, walker } = devices;
const isStarted = () => gps.getState().notification !== null;

/** @type {import('../../drivers/backgroundLocation').BackgroundLocationDriver} */
export const backgroundLocation = {
  listen(onFixes) {
    const stop = walker.listen((fixes) => {
      if (isStarted() && gps.getState().permission !== 'denied') onFixes(fixes);
    });
    window.addEventListener('pagehide', stop);
  },

  async start(notification) {
    if (gps.getState().permission === 'denied') throw new Error('Location is not allowed.');
    gps.setState({ notification });
  },

  isStarted: async () => isStarted(),
  stop: async () => gps.setState({ notification: null }),
};
