// Draws a picture of the map in DATA_DIR, with no server running.
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { z } from 'zod';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@tarnway/core/cartography/layers';
import { openRegion } from '@tarnway/server/region/openRegion';
import { readSettings } from '@tarnway/server/settings';
import { PICTURE_STYLES, stitchMap } from './pictures/stitchMap.mjs';

const USAGE =
  'node dev/tools/mapPicture.mjs OUT.png [--layers aerial,roads] [--at LAT,LON] [--zoom 14] [--size 1536x1024]';

const listOf = (separator, schema) =>
  z
    .string()
    .transform((text) => text.split(separator))
    .pipe(schema);
const between = (least, most) => z.coerce.number().min(least).max(most);
const side = between(1, 8192).int();

const request = z.object({
  file: z.string('Name the file to write'),
  layers: listOf(',', z.array(z.enum(Object.keys(PICTURE_STYLES)))).default(['outdoor']),
  at: listOf(',', z.tuple([between(-85, 85), between(-180, 180)])).optional(),
  zoom: between(MIN_TILE_ZOOM, MAX_TILE_ZOOM).int().default(14),
  size: listOf('x', z.tuple([side, side])).default([1536, 1024]),
});

try {
  const text = { type: 'string' };
  const options = { layers: text, at: text, zoom: text, size: text };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const { file, layers, at, zoom, size } = request.parse({ ...values, file: positionals[0] });
  const region = openRegion(readSettings(process.env).dataDir);
  const center = at ? { lat: at[0], lon: at[1] } : region.info.center;
  const picture = await stitchMap(region, {
    layers,
    center,
    zoom,
    width: size[0],
    height: size[1],
  });
  await sharp(picture).toFile(file);
} catch (error) {
  console.error(
    `${error instanceof z.ZodError ? z.prettifyError(error) : error.message}\n\n${USAGE}`,
  );
  process.exitCode = 1;
}
