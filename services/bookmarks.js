import { z } from 'zod';

/** A point has one `[lon, lat]` in `coords`, and a polygon its corners. */
export const bookmarkSchema = z.object({
  id: z.string(),
  name: z.string(),
  shape: z.enum(['point', 'polygon']),
  coords: z.array(z.array(z.number()).min(2)).min(1),
  color: z.string().default('#7C3AED'),
});
