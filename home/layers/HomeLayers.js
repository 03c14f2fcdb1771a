import ActiveLineLayer from '../../map/layers/ActiveLineLayer';
import PositionLayer from '../../map/layers/PositionLayer';
import ChosenPlaceLayer from '../../places/layers/ChosenPlaceLayer';
import LiveTrackLayer from '../../recording/layers/LiveTrackLayer';

export default function HomeLayers({ home: { sheet } }) {
  return (
    <>
      <ActiveLineLayer />
      <LiveTrackLayer />
      {sheet?.place && <ChosenPlaceLayer place={sheet.place} />}
      <PositionLayer />
    </>
  );
}
