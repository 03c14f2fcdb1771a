import { trackLinesJob } from '@tarnway/core/tracks/trackLines';
import ElevationChart from '../../ui/chart/ElevationChart';
import Spinner from '../../ui/components/Spinner';
import useJob from '../../ui/hooks/useJob';

function* linesOf({ geometry, segments }) {
  return geometry ? [geometry] : yield* trackLinesJob(segments);
}

/** The elevation chart of a saved route or track. */
export default function HeightsChart({ item, ...props }) {
  const lines = useJob(linesOf, item);
  return lines ? <ElevationChart lines={lines} {...props} /> : <Spinner />;
}
