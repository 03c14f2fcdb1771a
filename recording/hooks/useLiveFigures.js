import useGpsTrouble from '../../map/hooks/useGpsTrouble';
import { useServices } from '../../services/ServicesContext';
import useQuantities from '../../ui/hooks/useQuantities';
import { elapsedMs } from '../outing';
import { stopwatchText } from '../words';
import useRecorder from './useRecorder';

/** The recording's figures as text. `useGpsTrouble` renders each second, which moves the time on. */
export default function useLiveFigures() {
  const { drivers } = useServices();
  const { distance, height, speed } = useQuantities();
  const figures = useRecorder('figures');
  const isRecording = useRecorder('status') === 'recording';
  const hasGpsTrouble = Boolean(useGpsTrouble()) && isRecording;
  return {
    hasGpsTrouble,
    time: stopwatchText(elapsedMs(useRecorder('stopwatch'), drivers.now())),
    distance: distance(figures?.distanceM),
    speed: speed(isRecording && !hasGpsTrouble ? figures?.speedMs : null),
    altitude: height(useRecorder('altitudeM')),
    ascent: height(figures?.ascentM),
  };
}
