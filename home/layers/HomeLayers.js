import ActiveLineLayer from '../../map/layers/ActiveLineLayer';
import PositionLayer from '../../map/layers/PositionLayer';
import LiveTrackLayer from '../../recording/layers/LiveTrackLayer';
import HomePlacesLayer from './HomePlacesLayer';

export default function HomeLayers({ home }) {
  return (
    <>
      <ActiveLineLayer />
      <LiveTrackLayer />
      <HomePlacesLayer home={home} />
      <PositionLayer />
    </>
  );
}
