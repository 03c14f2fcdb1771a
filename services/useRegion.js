import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useServices } from './ServicesContext';

const regionSchema = z.looseObject({
  name: z.string(),
  bbox: z.array(z.number()).length(4),
  outline: z.array(z.array(z.array(z.tuple([z.number(), z.number()])))),
  center: z.object({ lat: z.number(), lon: z.number() }),
  attribution: z.string(),
});

export const knownRegionSchema = z.object({ region: regionSchema.nullable().default(null) });

/** The region that the server maps, remembered for offline starts. Null before the first answer. */
export default function useRegion() {
  const { api, knownRegion } = useServices();
  useQuery({
    queryKey: ['region'],
    async queryFn() {
      const region = regionSchema.parse(await api.get('/region'));
      knownRegion.setState({ region });
      return region;
    },
  });
  return useStore(knownRegion, (state) => state.region);
}
