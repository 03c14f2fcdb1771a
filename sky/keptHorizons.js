import { createKeptAnswers } from '../services/storage/keptAnswers';

export const MAX_KEPT_HORIZONS = 200;

/** Horizons by place. The land doesn't change, so a kept one serves any date, also offline. */
export function createKeptHorizons({ api, files }) {
  const kept = createKeptAnswers({ files, folder: 'horizons', limit: MAX_KEPT_HORIZONS });
  return {
    ...kept,
    load(place, version) {
      const params = { lat: place.lat.toFixed(5), lon: place.lon.toFixed(5) };
      const ask = () => api.get('/horizon', { params });
      return kept.load(`${params.lat}_${params.lon}`, version, ask);
    },
  };
}
