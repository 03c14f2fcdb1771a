import { Router } from 'express';
import Flatbush from 'flatbush';
import { z } from 'zod';
import { bboxesOverlap, bboxOfLine, growBbox } from '@tarnway/core/geo/bbox';
import { COARSE_ROUTE } from '@tarnway/core/traffic/incident';
import { bboxParam, latitude, longitude } from '../http/schemas.js';
import { validate } from '../http/validate.js';
import { coverageOfBox, coverageOfLine } from './coverage.js';
import { currentIncidents } from './currentIncidents.js';

/**
 * @typedef {object} Feed
 * @property {{code: string, name: string, roads: string, licence?: string}} about
 * @property {number[]} bbox Around all that it covers.
 * @property {(place: {lat: number, lon: number}) => boolean} covers
 * @property {() => import('./report.js').Report[]} reports
 * @property {() => {updatedAt: string | null, isStale: boolean, hasGaps: boolean}} health
 */

export const MOST_INCIDENTS = 500;

const boxQuery = z.object({ bbox: bboxParam });
const lineBody = z.object({
  line: z
    .array(z.tuple([longitude, latitude]))
    .min(2)
    .max(COARSE_ROUTE.maxPoints),
});

/** Tells whether a box comes near the route that a coarse line stands for. */
function corridorAlong(line) {
  const segments = new Flatbush(line.length - 1);
  for (let i = 1; i < line.length; i++) {
    segments.add(...growBbox(bboxOfLine([line[i - 1], line[i]]), 2 * COARSE_ROUTE.toleranceM));
  }
  segments.finish();
  // A search for the box would list every segment there, where the nearest one is enough.
  return ([west, south, east, north]) => {
    const reach = Math.hypot(east - west, north - south) / 2;
    return segments.neighbors((west + east) / 2, (south + north) / 2, 1, reach).length > 0;
  };
}

/**
 * `GET /traffic` for a box, and `POST /traffic` for a route.
 * @param {{feeds: Feed[], now?: () => number}} parts
 */
export function createTrafficRouter({ feeds: allFeeds, now = Date.now }) {
  function answer({ feeds, isPartial }, isAskedFor) {
    const reports = feeds.flatMap((feed) => feed.reports().filter(({ bbox }) => isAskedFor(bbox)));
    const incidents = currentIncidents(reports, now());
    return {
      countries: feeds.map((feed) => ({ ...feed.about, ...feed.health() })),
      isPartial,
      incidents: incidents.slice(0, MOST_INCIDENTS),
      omitted: Math.max(incidents.length - MOST_INCIDENTS, 0),
    };
  }

  return Router()
    .get('/traffic', (request, response) => {
      const { bbox } = validate(boxQuery, request.query);
      response.json(answer(coverageOfBox(allFeeds, bbox), (box) => bboxesOverlap(box, bbox)));
    })
    .post('/traffic', (request, response) => {
      const { line } = validate(lineBody, request.body);
      response.json(answer(coverageOfLine(allFeeds, line), corridorAlong(line)));
    });
}
