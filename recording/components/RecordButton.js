import useStartRecording from '../../map/hooks/useStartRecording';
import DockButton from '../../ui/components/DockButton';
import useRecorder from '../hooks/useRecorder';

/** Starts a recording. While there is one, the LiveBar takes its place. */
export default function RecordButton({ onStarted }) {
  const { start, dialog } = useStartRecording(onStarted);
  if (useRecorder('status') !== 'idle') return null;
  return (
    <>
      <DockButton icon="radio-button-on" iconTone="danger" label="Record" onPress={start} />
      {dialog}
    </>
  );
}
