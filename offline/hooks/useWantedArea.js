import { useQuery } from '@tanstack/react-query';
import { chooseCells } from '@tarnway/core/areas/chooseCells';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { lineOf } from '../../services/savedLines';
import { useServices } from '../../services/ServicesContext';
import useRegion from '../../services/useRegion';

async function shapeOf({ bbox, bookmarkId, kind, id, isGuided }, services) {
  if (bbox) return { bbox };
  if (bookmarkId) {
    const { name, coords } = services.bookmarks.store.getState().records.get(bookmarkId);
    return { name, ring: coords };
  }
  const item = isGuided ? services.guide.store.getState().route : await services[kind].open(id);
  return { name: item.name, line: lineOf(item) };
}

/**
 * The query for a source's shape, with its `name` if it has one, and what `chooseCells` makes of it.
 *
 * @param {{bbox: number[]} | {bookmarkId: string} | {kind: string, id: string} | {isGuided: true}} source
 */
export default function useWantedArea(source) {
  const services = useServices();
  const region = useRegion();
  return useQuery({
    queryKey: ['wantedArea', source, region?.version],
    async queryFn({ signal }) {
      const shape = await shapeOf(source, services);
      return { ...shape, ...(await runInSlices(chooseCells(shape, region), { signal })) };
    },
    enabled: Boolean(region),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}
