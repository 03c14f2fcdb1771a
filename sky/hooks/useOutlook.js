import { useQuery } from '@tanstack/react-query';
import { skylineOf } from '@tarnway/core/sky/skyline';
import { useMemo } from 'react';
import { clockAt } from '../../services/clockAt';
import { useServices } from '../../services/ServicesContext';
import useRegion from '../../services/useRegion';

/** The Outlook from a place, which has no skyline until `query` has brought its horizon. */
export default function useOutlook(place) {
  const { horizons } = useServices();
  const version = useRegion()?.version ?? '';
  const query = useQuery({
    queryKey: ['horizon', place.lat, place.lon, version],
    queryFn: () => horizons.load(place, version),
  });
  const { data } = query;
  const outlook = useMemo(
    () => ({
      place,
      clock: clockAt(place),
      elevationM: data?.elevationM ?? null,
      skyline: data ? skylineOf(data) : null,
    }),
    [place, data],
  );
  return { outlook, query };
}
