import { manifestSchema } from '@tarnway/core/areas/areaFiles';
import { sum } from '@tarnway/core/numbers';
import { z } from 'zod';

/** `held` is what can be used, and `download` what is on its way. An update has both. */
export const areaSchema = z.object({
  id: z.string(),
  name: z.string(),
  cells: z.array(z.int()).min(1),
  layers: z.array(z.string()),
  createdAt: z.string(),
  isDamaged: z.boolean().default(false),
  held: manifestSchema
    .pick({ version: true, files: true })
    .extend({ bytes: z.number(), savedAt: z.string() })
    .nullable(),
  download: z
    .object({
      manifest: manifestSchema.nullable().default(null),
      tileCount: z.int().default(0),
      tileBytes: z.int().default(0),
      share: z.number().default(0),
      isPaused: z.boolean().default(false),
    })
    .nullable(),
});

/** A download leaves this much free, so that a track can still be recorded. */
export const SPARE_BYTES = 100e6;

export const fileBytesOf = ({ files }) => sum(Object.values(files).map(({ bytes }) => bytes));
export const tileBytesOf = ({ tileBytes }) => sum(Object.values(tileBytes));
export const totalBytesOf = (manifest) => fileBytesOf(manifest) + tileBytesOf(manifest);
