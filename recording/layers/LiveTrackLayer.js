import LineLayer from '../../map/layers/LineLayer';
import { STACKING } from '../../map/stacking';
import { ink } from '../../ui/theme';
import useRecorder from '../hooks/useRecorder';

export default function LiveTrackLayer() {
  return useRecorder('lines').map((line, index) => (
    <LineLayer key={index} line={line} color={ink.track} width={5} zIndex={STACKING.track} />
  ));
}
