import OverlayRow from '../picker/OverlayRow';
import { coverageText } from './trafficWords';
import useViewedTraffic from './useViewedTraffic';

export default function TrafficRow() {
  const traffic = useViewedTraffic();
  return (
    <OverlayRow
      overlay="traffic"
      icon="material:traffic"
      hint={coverageText(traffic)}
      disabled={traffic.status === 'uncovered'}
    />
  );
}
