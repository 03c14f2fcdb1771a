// Traffic feeds on loopback servers.
import { existsSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { samplePath } from './sampleData.mjs';
import { listenOnLoopback } from './testRegion.mjs';

const POLL_MS = 20;

/** When each recording in SAMPLE_DATA was made, and its file where it is one document. */
export const RECORDINGS = {
  DE: { at: '2026-10-25T15:50Z', file: 'de/roads.json' },
  NL: { at: '2026-06-21T19:44Z', file: 'nl/actueel_beeld.xml.gz' },
  FR: { at: '2026-06-25T16:10Z', file: 'fr/dir-situations.xml' },
  ES: { at: '2026-06-25T16:40Z', file: 'es/dgt-situations.xml' },
  BE: { at: '2026-06-25T16:54Z', file: 'be/flanders-situations.xml' },
  LU: { at: '2026-06-25T18:01Z', file: 'lu/cita-situations.xml' },
  FI: { at: '2026-09-12T07:06Z', file: 'fi/v2-roadworks.json' },
  PL: { at: '2026-06-25T17:35Z', file: 'pl/utrdane.xml' },
};

/** Serves each recording at `/CODE`. The lists that nobody recorded are served empty. */
export function serveRecordings() {
  return listenOnLoopback((request, response) => {
    const [, code, part, , list] = request.url.split('/');
    if (part === 'traffic-announcements') return response.end('{"features":[]}');
    const file = samplePath('traffic', list ? `de/${part}_${list}.json` : RECORDINGS[code].file);
    return response.end(existsSync(file) ? readFileSync(file) : `{"${list}":[]}`);
  });
}

/** The answer for a box, once every feed in it has been read. */
export async function trafficOnceRead(url, bbox) {
  for (;;) {
    const answer = await (await fetch(`${url}/traffic?bbox=${bbox}`)).json();
    if (answer.countries.every(({ updatedAt }) => updatedAt)) return answer;
    await sleep(POLL_MS);
  }
}
