import { MAX_TILE_ZOOM } from '@tarnway/core/cartography/layers';
import {
  latToWorldY,
  lonToWorldX,
  worldSize,
  worldXToLon,
  worldYToLat,
} from '@tarnway/core/geo/mercator';
import { clamp } from '@tarnway/core/numbers';
import { z } from 'zod';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = MAX_TILE_ZOOM;
/** Close enough to see the trails around one place. */
export const PLACE_ZOOM = 15;
const CLOSEST_FIT_ZOOM = 16;
const FIT_MARGIN = 28;
/** Where chrome leaves less than this, a box reaches under it rather than shrink to a dot. */
const SMALLEST_FIT = 100;

/** Where the user last looked, and in which region. */
export const lastViewSchema = z.object({
  camera: z
    .object({ center: z.object({ lat: z.number(), lon: z.number() }), zoom: z.number() })
    .default({ center: { lat: 47, lon: 10 }, zoom: 4 }),
  regionName: z.string().optional(),
});

/**
 * @typedef {object} MapFrame A map's size in screen points, and the edges that chrome covers.
 * @property {number} width
 * @property {number} height
 * @property {{top: number, right: number, bottom: number, left: number}} padding
 */

export const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function clearSize({ width, height, padding }) {
  return [width - padding.left - padding.right, height - padding.top - padding.bottom];
}

/**
 * The camera that shows a whole box in the part of the map that nothing covers. `clearance` keeps
 * more screen points free on some sides, for buttons or a sheet.
 */
export function cameraFitting([west, south, east, north], frame, clearance = {}) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = clearance;
  const [width, height] = clearSize(frame);
  const room = (points) => Math.max(points - 2 * FIT_MARGIN, SMALLEST_FIT);
  const [x0, x1] = [lonToWorldX(west), lonToWorldX(east)];
  const [y0, y1] = [latToWorldY(north), latToWorldY(south)];
  const scale = Math.min(
    room(width - left - right) / (x1 - x0),
    room(height - top - bottom) / (y1 - y0),
  );
  const zoom = clamp(Math.log2(scale / worldSize(0)), MIN_ZOOM, CLOSEST_FIT_ZOOM);
  const middle = (from, to, shift) => (from + to + shift / worldSize(zoom)) / 2;
  return {
    center: {
      lat: worldYToLat(middle(y0, y1, bottom - top)),
      lon: worldXToLon(middle(x0, x1, right - left)),
    },
    zoom,
  };
}

/** The box that reaches these many screen points from the camera's centre. */
export function bboxAround({ center, zoom }, { top, right, bottom, left }) {
  const [x, y] = [lonToWorldX(center.lon), latToWorldY(center.lat)];
  const moved = (from, points) => clamp(from + points / worldSize(zoom), 0, 1);
  return [
    worldXToLon(moved(x, -left)),
    worldYToLat(moved(y, bottom)),
    worldXToLon(moved(x, right)),
    worldYToLat(moved(y, -top)),
  ];
}

/** What a north-up map shows between its chrome. */
export function clearBbox(camera, frame) {
  const [across, down] = clearSize(frame).map((side) => side / 2);
  return bboxAround(camera, { top: down, right: across, bottom: down, left: across });
}

/** A box around all that the map draws, under its chrome too, and however it is turned. */
export function drawnBbox(camera, frame) {
  const [across, down] = clearSize(frame).map((side) => side / 2);
  const { top, right, bottom, left } = frame.padding;
  const reach = {
    top: down + top,
    right: across + right,
    bottom: down + bottom,
    left: across + left,
  };
  if (!camera.headingDeg) return bboxAround(camera, reach);
  const corner = Math.hypot(Math.max(reach.left, reach.right), Math.max(reach.top, reach.bottom));
  return bboxAround(camera, { top: corner, right: corner, bottom: corner, left: corner });
}
