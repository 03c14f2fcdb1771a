import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { isArea } from '../place';

/** A place's own height or, for a point that the user chose, the ground's. Null if unknown. */
export default function useHeight(place) {
  const { api } = useServices();
  const points = [[place.lon, place.lat]];
  const { data } = useQuery({
    queryKey: ['elevation', points],
    queryFn: ({ signal }) => api.post('/elevation', { points }, { signal }),
    enabled: place.ele == null && !place.osmId && !isArea(place),
  });
  return place.ele ?? data?.heights[0] ?? null;
}
