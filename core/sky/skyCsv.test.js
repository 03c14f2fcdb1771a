import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { madeUpSkyline, ORIGIN } from '../../tests/support/madeUpLand.mjs';
import { createClock } from './clock.js';
import { writeSkyCsv } from './skyCsv.js';
import { skyDayAt } from './skyDay.js';

const PEAK = madeUpSkyline((azimuth) => azimuth === 180 && { altitudeDeg: 60, forest: null });

function exportOf({ name = 'Hütte', skyline = PEAK }) {
  const clock = createClock('Europe/Vienna', ORIGIN.lon);
  const outlook = { place: { ...ORIGIN, name }, elevationM: skyline && 500, clock, skyline };
  const text = writeSkyCsv(outlook, skyDayAt(outlook, '2027-10-31'));
  const { data, errors } = Papa.parse(text, { header: true });
  assert.deepEqual(errors, []);
  return {
    text,
    section: (section) => data.filter((row) => row.section === section),
    item: (item) => data.find((row) => row.item === item),
  };
}

test('one table holds the times, the horizon and both paths of a 25-hour day', () => {
  const { text, section, item } = exportOf({});
  assert.ok(text.startsWith('\uFEFFsection,item,value,'));
  assert.equal(item('name').value, 'Hütte');
  assert.deepEqual(
    ['horizon', 'sun_path', 'moon_path'].map((name) => section(name).length),
    [180, 301, 301],
  );
  assert.equal(section('horizon')[90].forest, 'unknown');

  const [rise, hides, returns, set] = [
    'terrain_sunrise',
    'sun_goes_behind_peak',
    'sun_returns',
    'terrain_sunset',
  ].map((name) => item(name).local_time);
  for (const { local_time: time, visible, altitude_deg: altitude } of section('sun_path')) {
    const isInView = (time > rise && time < hides) || (time > returns && time < set);
    assert.equal(visible, isInView ? 'yes' : 'no');
    assert.match(altitude, /^-?[\d.]+$/);
  }
});

test('what is unknown is written as unknown, not as 0', () => {
  const { section, item } = exportOf({ skyline: null });
  for (const name of ['elevation_m', 'terrain_sunrise', 'direct_sun_min', 'forest_on_hill']) {
    assert.equal(item(name).value, 'unknown');
  }
  assert.equal(section('horizon').length, 0);
  assert.match(item('plain_sunrise').local_time, /^2027-10-31 06:5/);
});

test('a name never becomes a formula, whichever separator a spreadsheet expects', () => {
  const names = {
    '=SUM(A1)': "'=SUM(A1)",
    '+1': "'+1",
    '-1': "'-1",
    '@A1': "'@A1",
    '\t=1\n=2': "' =1 =2",
    'Camp;=1+1': 'Camp =1+1',
    'Camp, "Süd"': 'Camp, "Süd"',
  };
  for (const [name, cell] of Object.entries(names)) {
    assert.equal(exportOf({ name }).item('name').value, cell);
  }
});
