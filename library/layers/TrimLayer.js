import LineLayer from '../../map/layers/LineLayer';
import TrackLinesLayer from '../../map/layers/TrackLinesLayer';
import { STACKING } from '../../map/stacking';
import { ink } from '../../ui/theme';

/** The whole track in grey, under the part that is kept. */
export default function TrimLayer({ whole, kept }) {
  return (
    <>
      {whole.map((line, index) => (
        <LineLayer key={index} line={line} color={ink.unrouted} width={3} zIndex={STACKING.route} />
      ))}
      <TrackLinesLayer lines={kept} />
    </>
  );
}
