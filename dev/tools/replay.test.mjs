import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fixesOn, lineThrough } from '../../tests/support/guidedWalks.mjs';
import { samplePath, withoutSampleData as skip } from '../../tests/support/sampleData.mjs';
import { tempFolder } from '../../tests/support/testRegion.mjs';

const TOOL = path.join(import.meta.dirname, 'replay.mjs');
const replay = (...files) => spawnSync(process.execPath, [TOOL, ...files], { encoding: 'utf8' });
const eventsOf = ({ stdout }) => stdout.trim().split('\n').map(JSON.parse);

function gpxFile(content) {
  const file = path.join(tempFolder(), 'line.gpx');
  writeFileSync(file, `<gpx>${content}</gpx>`);
  return file;
}

const routePoint = ([lon, lat]) => `<rtept lat="${lat}" lon="${lon}"/>`;
const trackPoint = ({ lat, lon, timeMs }) =>
  `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(timeMs).toISOString()}</time></trkpt>`;
const ROUTE = gpxFile(`<rte>${lineThrough('0,0 500,0 500,500').map(routePoint).join('')}</rte>`);

test('the tool prints what happens on a walk', () => {
  const walk = fixesOn(lineThrough('0,0 100,0 150,80 200,0 500,0 500,500'));
  const track = gpxFile(`<trk><trkseg>${walk.map(trackPoint).join('')}</trkseg></trk>`);
  const events = eventsOf(replay(ROUTE, track));
  assert.equal(events.map(({ type }) => type).join(), 'offRoute,backOnRoute,turn,turn,arrived,end');
  assert.deepEqual(Object.keys(events[3]), ['t', 'type', 'remainingM', 'text']);
  assert.equal(events[3].text, 'Turn left.');
  assert.equal(events.at(-1).remainingM, 0);
});

test('a track with no times is refused', () => {
  const { status, stderr } = replay(ROUTE, ROUTE);
  assert.equal(status, 1);
  assert.match(stderr, /has no track with times/);
});

test('a real hike follows the same out-and-back of a week before', { skip }, () => {
  const files = ['gaia-cowles-1011.gpx', 'gaia-cowles-1018.gpx'];
  const events = eventsOf(replay(...files.map((file) => samplePath('gpx', file))));
  assert.deepEqual(
    events.map(({ type }) => type).filter((type) => type !== 'turn'),
    ['arrived', 'end'],
  );
  assert.equal(events.filter(({ text }) => text === 'Turn around.').length, 1);
});
