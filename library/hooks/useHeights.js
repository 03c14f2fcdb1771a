import { useQuery } from '@tanstack/react-query';
import { measureRouteJob } from '@tarnway/core/figures/routeFigures';
import { hasHeights } from '@tarnway/core/geo/coordinates';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { trackLinesJob } from '@tarnway/core/tracks/trackLines';
import { onTheGround } from '../../services/groundHeights';
import { useServices } from '../../services/ServicesContext';
import useJob from '../../ui/hooks/useJob';

const isImported = ({ geometry, legs, source }) => (geometry ? !legs : source === 'imported');

function* ownHeights(item) {
  if (!item) return undefined;
  const { geometry, segments, ascentM, descentM } = item;
  const lines = geometry ? [geometry] : yield* trackLinesJob(segments);
  return { lines, climb: lines.some(hasHeights) ? { ascentM, descentM } : null };
}

async function groundHeights(api, activity, flatLines, signal) {
  const { lines, isWhole } = await onTheGround(api, flatLines, { signal });
  if (!isWhole) return null;
  const climb = { ascentM: 0, descentM: 0, isEstimate: true };
  for (const line of lines) {
    const { ascentM, descentM } = await runInSlices(measureRouteJob(activity, line), { signal });
    climb.ascentM += ascentM;
    climb.descentM += descentM;
  }
  return { lines, climb };
}

/**
 * @typedef {object} Heights
 * @property {number[][][]} lines
 * @property {{ascentM: number, descentM: number, isEstimate?: boolean} | null} climb
 *
 * The heights of a saved route or track. An import that has none shows the terrain's as an
 * estimate, which is never stored or exported.
 *
 * @returns {Heights | undefined}
 */
export default function useHeights(item) {
  const { api } = useServices();
  const own = useJob(ownHeights, item);
  const { data: ground } = useQuery({
    queryKey: ['groundHeights', item?.file],
    queryFn: ({ signal }) => groundHeights(api, item.activity, own.lines, signal),
    enabled: own?.climb === null && item?.distanceM > 0 && isImported(item),
    gcTime: 0,
    structuralSharing: false,
  });
  return ground ?? own;
}
