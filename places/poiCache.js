import { DAY_MS } from '@tarnway/core/units';
import { createKeptAnswers } from '../services/storage/keptAnswers';

export const MAX_STORED_CELLS = 200;
/** Places outside the region change without a new version. */
const FRESH_FOR_MS = DAY_MS;

/** Points of interest by PoiCell, kept for offline use. */
export function createPoiCache({ api, files }) {
  const kept = createKeptAnswers({
    files,
    folder: 'pois',
    limit: MAX_STORED_CELLS,
    freshForMs: FRESH_FOR_MS,
  });
  return {
    ...kept,
    load(cell, version) {
      const params = { bbox: cell.bbox.join(','), category: cell.category };
      return kept.load(cell.key, version, () => api.get('/pois', { params }));
    },
  };
}
