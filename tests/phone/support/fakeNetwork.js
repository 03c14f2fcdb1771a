import { bboxRing } from '@tarnway/core/geo/bbox';
import axios, { AxiosError } from 'axios';

const bbox = [9.4, 47, 9.7, 47.3];

export const REGION = {
  name: 'Test valley',
  bbox,
  outline: [[bboxRing(bbox)]],
  center: { lat: 47.15, lon: 9.55 },
  attribution: 'Test data',
  version: 'v1',
  terrainResolutionM: 90,
};

/** By path or by its first part and a star, as values or as functions of the request. Others fail. */
export const answers = {};

axios.defaults.adapter = async (config) => {
  const answer = answers[config.url] ?? answers[`/${config.url.split('/')[1]}/*`];
  if (answer === undefined) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const body =
    typeof answer === 'function'
      ? answer({ ...config, body: JSON.parse(config.data ?? null) })
      : answer;
  const data = config.responseType === 'arraybuffer' ? body : JSON.stringify(body);
  return { status: 200, data, headers: {}, config };
};
