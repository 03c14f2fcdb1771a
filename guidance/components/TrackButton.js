import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import useStartRecording from '../../map/hooks/useStartRecording';
import { useServices } from '../../services/ServicesContext';
import RoundButton from '../../ui/components/RoundButton';

const LOOKS = {
  idle: { icon: 'radio-button-on', tone: 'danger', label: 'Record this trip' },
  recording: { icon: 'stopwatch', tone: 'danger', label: 'Show the recording' },
  paused: { icon: 'pause-circle', tone: 'warning', label: 'Show the paused recording' },
};

/** Starts a recording without leaving the directions, and then leads to it. */
export default function TrackButton() {
  const navigation = useNavigation();
  const { recorder, notices } = useServices();
  const status = useStore(recorder.store, (state) => state.status);
  const { start, dialog } = useStartRecording(() => notices.confirm('Recording your track.'));
  const handleShow = () => navigation.navigate('Recording');
  return (
    <>
      <RoundButton {...LOOKS[status]} onPress={status === 'idle' ? start : handleShow} />
      {dialog}
    </>
  );
}
