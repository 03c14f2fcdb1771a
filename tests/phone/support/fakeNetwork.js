import axios, { AxiosError } from 'axios';

export const REGION = {
  name: 'Test valley',
  bbox: [9.4, 47, 9.7, 47.3],
  center: { lat: 47.15, lon: 9.55 },
  attribution: 'Test data',
  version: 'v1',
  terrainResolutionM: 90,
};

/** Answers by path, as values or as functions of the request. Any other call is refused. */
export const answers = {};

axios.defaults.adapter = async (config) => {
  const answer = answers[config.url];
  if (answer === undefined) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const body =
    typeof answer === 'function'
      ? answer({ ...config, body: JSON.parse(config.data ?? null) })
      : answer;
  return { status: 200, data: JSON.stringify(body), headers: {}, config };
};
