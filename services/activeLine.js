import { z } from 'zod';

/** Which saved route or track the home map shows, if any. */
export const activeLineSchema = z.object({
  kind: z.enum(['routes', 'tracks']).default('routes'),
  id: z.string().nullable().default(null),
});
