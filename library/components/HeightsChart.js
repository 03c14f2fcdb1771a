import ElevationChart from '../../ui/chart/ElevationChart';
import Label from '../../ui/components/Label';
import Spinner from '../../ui/components/Spinner';

/** The elevation chart of a saved route or track, from its Heights. */
export default function HeightsChart({ heights, ...props }) {
  if (!heights) return <Spinner />;
  return (
    <>
      {heights.climb?.isEstimate && (
        <Label variant="secondary" tone="muted">
          The file has no heights. These are the terrain’s.
        </Label>
      )}
      <ElevationChart lines={heights.lines} {...props} />
    </>
  );
}
