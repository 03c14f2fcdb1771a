import PositionLayer from '../../map/layers/PositionLayer';
import ChosenPlaceLayer from '../../places/layers/ChosenPlaceLayer';
import ActiveLineLayer from './ActiveLineLayer';

export default function HomeLayers({ home: { sheet } }) {
  return (
    <>
      <ActiveLineLayer />
      {sheet?.place && <ChosenPlaceLayer place={sheet.place} />}
      <PositionLayer />
    </>
  );
}
