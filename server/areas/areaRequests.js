import { z } from 'zod';
import { AREA_FILES } from '@tarnway/core/areas/areaFiles';
import { DEEPEST_AREA_ZOOM, MAX_TILES_PER_PACK } from '@tarnway/core/areas/areaTiles';
import { bboxOfCell, CELLS_ACROSS } from '@tarnway/core/areas/cells';
import { isTooLarge, MAX_AREA_M2, MAX_SPAN_M } from '@tarnway/core/areas/limits';
import { BASE_TILE_LAYERS, OVERLAY_TILE_LAYERS } from '@tarnway/core/cartography/layers';
import { bboxesOverlap } from '@tarnway/core/geo/bbox';
import { HttpError } from '../http/HttpError.js';
import { validate } from '../http/validate.js';
import { addressOf } from './addressOf.js';

const TOO_LARGE = `An area has at most ${MAX_AREA_M2 / 1e6} km², and is at most ${MAX_SPAN_M / 1e3} km across.`;

/** More than the largest area has, even in Svalbard, where cells are small. */
const MOST_CELLS = 20_000;
const LAYERS = [...BASE_TILE_LAYERS, ...OVERLAY_TILE_LAYERS];

const distinct = (list) => [...new Set(list)];

function isAreaTile(path) {
  const { z: zoom, x, y } = addressOf(path);
  return /^\d+\/\d+\/\d+$/.test(path) && zoom <= DEEPEST_AREA_ZOOM && Math.max(x, y) < 2 ** zoom;
}

const cell = z
  .int()
  .min(0)
  .lt(CELLS_ACROSS ** 2);
const cells = z
  .array(cell)
  .min(1)
  .max(MOST_CELLS, TOO_LARGE)
  .transform((list) => distinct(list).sort((a, b) => a - b));
const layer = z.enum(LAYERS);
const layers = z.array(layer).max(LAYERS.length).transform(distinct);
const tile = z.string().refine(isAreaTile, `Expected z/x/y, up to zoom ${DEEPEST_AREA_ZOOM}`);
const version = z.string();

const manifestRequest = z.object({ cells, layers });
const fileRequest = z.object({ version, cells, name: z.enum(AREA_FILES), offset: z.int().min(0) });
const tilesRequest = z.object({ version, layer, tiles: z.array(tile).max(MAX_TILES_PER_PACK) });

/** Reads the bodies of the calls for a region's areas, or throws the HttpError that refuses one. */
export function createRequestReader(info) {
  function checkCells(list) {
    if (isTooLarge(list)) throw new HttpError(422, 'areaTooLarge', TOO_LARGE);
    // An update must never replace a good map with a blank one.
    if (!list.every((one) => bboxesOverlap(bboxOfCell(one), info.bbox))) {
      throw new HttpError(422, 'outsideRegion', 'The server’s map does not cover this area.');
    }
  }

  const readerOf = (schema) => (body) => {
    const request = validate(schema, body);
    if ('version' in request && request.version !== info.version) {
      throw new HttpError(409, 'regionChanged', 'The map has changed. Ask for a new manifest.');
    }
    if (request.cells) checkCells(request.cells);
    return request;
  };

  return {
    manifestRequest: readerOf(manifestRequest),
    fileRequest: readerOf(fileRequest),
    tilesRequest: readerOf(tilesRequest),
  };
}
