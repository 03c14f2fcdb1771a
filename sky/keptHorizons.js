import { createKeptAnswers } from '../services/storage/keptAnswers';

export const MAX_KEPT_HORIZONS = 200;

/** Horizons by place. The land doesn't change, so a kept one serves any date, also offline. */
export function createKeptHorizons({ api, files }) {
  const kept = createKeptAnswers({ files, folder: 'horizons', limit: MAX_KEPT_HORIZONS });
  return {
    ...kept,
    load({ lat, lon, ele, kind }, version) {
      const params = { lat, lon, ...(kind === 'peak' && { ele }) };
      const key = [lat.toFixed(5), lon.toFixed(5), params.ele ?? 'ground'].join('_');
      return kept.load(key, version, () => api.get('/horizon', { params }));
    },
  };
}
