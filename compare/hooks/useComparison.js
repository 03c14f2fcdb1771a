import { useQuery } from '@tanstack/react-query';
import { compareTrack } from '@tarnway/core/compare/compareTrack';
import { sketchLines } from '@tarnway/core/geo/sketch';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';

/** One record for each pair, so that comparing again replaces the last. */
function recordOf(track, route, figures) {
  return {
    ...figures,
    id: `${track.id}_${route.id}`,
    trackId: track.id,
    routeId: route.id,
    routeUpdatedAt: route.updatedAt,
    createdAt: new Date().toISOString(),
  };
}

async function compare(track, route, { signal, onProgress }) {
  const job = compareTrack(track, route);
  const { deviationsM, runs, timeline, ...figures } = await runInSlices(job, {
    signal,
    onProgress,
  });
  const lines = await runInSlices(sketchLines(runs.map((run) => run.line)), { signal });
  return { figures, timeline, runs: runs.map(({ level }, i) => ({ level, line: lines[i] })) };
}

/**
 * Compares a track with a route once both are read, and stores the figures. `comparison` is
 * `{figures, timeline, runs}`; until it comes, `share` says how far the work is.
 */
export default function useComparison(track, route) {
  const { comparisons, notices } = useServices();
  const [share, setShare] = useState(0);
  const { data, isError } = useQuery({
    // An edit gives a route a new file, so an older result is never shown for it.
    queryKey: ['comparison', track?.file, route?.file],
    async queryFn({ signal }) {
      const comparison = await compare(track, route, { signal, onProgress: setShare });
      await comparisons
        .put([recordOf(track, route, comparison.figures)])
        .catch(() => notices.warn('The comparison could not be saved. Is the phone full?'));
      return comparison;
    },
    enabled: Boolean(track && route),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  return { comparison: data, share, hasFailed: isError };
}
