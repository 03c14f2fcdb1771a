import { pointToPlace } from '@tarnway/core/geo/coordinates';
import { ink, mapTheme } from '../../ui/theme';
import { STACKING } from '../stacking';
import DotLayer from './DotLayer';
import LineLayer from './LineLayer';

/** A track's coral lines, one for each stretch between pauses, with a dot at each end. */
export default function TrackLinesLayer({ lines }) {
  if (lines.length === 0) return null;
  return (
    <>
      {lines.map((line, index) => (
        <LineLayer key={index} line={line} color={ink.track} width={5} zIndex={STACKING.track} />
      ))}
      <DotLayer
        label="End of the track"
        place={pointToPlace(lines.at(-1).at(-1))}
        color={mapTheme.danger}
        zIndex={STACKING.waypointPin}
      />
      <DotLayer
        label="Start of the track"
        place={pointToPlace(lines[0][0])}
        color={mapTheme.success}
        zIndex={STACKING.waypointPin}
      />
    </>
  );
}
