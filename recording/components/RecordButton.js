import usePreciseLocation from '../../map/hooks/usePreciseLocation';
import { useServices } from '../../services/ServicesContext';
import DockButton from '../../ui/components/DockButton';
import useRecorder from '../hooks/useRecorder';

/** Starts a recording. While there is one, the LiveBar takes its place. */
export default function RecordButton({ onStarted }) {
  const { recorder, notices } = useServices();
  const location = usePreciseLocation('To record a track');
  if (useRecorder('status') !== 'idle') return null;

  async function handlePress() {
    if (!(await location.require())) return;
    await recorder
      .start()
      .then(onStarted, () => notices.warn('Recording could not start. Free some space first.'));
  }

  return (
    <>
      <DockButton icon="radio-button-on" iconTone="danger" label="Record" onPress={handlePress} />
      {location.dialog}
    </>
  );
}
