import { useServices } from '../../services/ServicesContext';
import usePreciseLocation from './usePreciseLocation';

/**
 * `start()` asks for the location if need be, starts the recorder, and calls `onStarted`. Render
 * `dialog`, which explains a refused permission.
 */
export default function useStartRecording(onStarted) {
  const { recorder, notices } = useServices();
  const location = usePreciseLocation('To record a track');

  async function start() {
    if (!(await location.require())) return;
    await recorder
      .start()
      .then(onStarted, () => notices.warn('Recording could not start. Free some space first.'));
  }

  return { start, dialog: location.dialog };
}
