// The parts that the endpoints' schemas share. Those named `…Param` read a query string's text.
import { z } from 'zod';

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** With or without its seconds. */
export const instant = z.union(
  [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
  'Expected an ISO time with its zone',
);

const NOT_A_NUMBER = 'Expected a number such as 47.1';

export const numberParam = z
  .string(NOT_A_NUMBER)
  .trim()
  .min(1)
  .transform(Number)
  .pipe(z.number(NOT_A_NUMBER));

export const latitudeParam = numberParam.pipe(latitude);
export const longitudeParam = numberParam.pipe(longitude);

export const listParam = (schema) =>
  z
    .string()
    .transform((text) => text.split(','))
    .pipe(schema);

export const placeParam = listParam(
  z.tuple([longitudeParam, latitudeParam], 'Expected lon,lat'),
).transform(([lon, lat]) => ({ lat, lon }));

export const bboxParam = listParam(
  z.tuple(
    [longitudeParam, latitudeParam, longitudeParam, latitudeParam],
    'Expected west,south,east,north',
  ),
).refine(
  ([west, south, east, north]) => west <= east && south <= north,
  'West must not exceed east, nor south north',
);
