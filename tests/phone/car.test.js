import { cellAt } from '@tarnway/core/areas/cells';
import { placeGapM } from '@tarnway/core/geo/distance';
import { Platform } from 'react-native';
import { answerThrough, fixesOn, lineThrough } from '../support/guidedWalks.mjs';
import { placeAt } from '../support/simulatedFixes.mjs';
import { installFakeCar } from './support/fakeCar';
import { answers, REGION } from './support/fakeNetwork';

// The car has started the app on a locked phone: there is no screen, and no timer ever fires.

const car = installFakeCar();
const { parts } = car;
const HUT = { name: 'Hut', kind: 'hut', ...placeAt(3000, 1500) };
const JAM = {
  id: 'jam',
  country: 'DE',
  kind: 'jam',
  title: 'Traffic jam',
  ...placeAt(1000, 0),
  line: lineThrough('1000,0 1500,0', 100),
  delayS: 300,
};
let services;
let clockMs;

const carAnswer = (corners, steps = []) => ({
  ...answerThrough(corners),
  distanceM: 4000,
  estTimeS: 240,
  steps,
});
const press = (id) => car.emit('onButton', { id });
const titles = () => parts.setSearch.rows.map(({ title }) => title);

async function driveThrough(corners) {
  for (const { lat, lon } of fixesOn(lineThrough(corners), { speedMs: 25 })) {
    jest.setSystemTime((clockMs += 1000));
    const motion = { speedMs: 25, headingDeg: null, accuracyM: 5 };
    await car.emit('onFix', { lat, lon, timeMs: clockMs, ...motion });
  }
}

async function previewHut() {
  await press('search');
  await car.emit('onSearchText', { text: 'hut' });
  await car.emit('onPick', { id: parts.setSearch.rows[0].id });
}

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  // As on a slow phone, where any work in slices would wait for a timer.
  let spentMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (spentMs += 10));
  clockMs = Date.now();
  const { phoneDrivers } = require('../../drivers');
  const location = { ...phoneDrivers.location, readPermission: jest.fn() };
  services = require('../../shell/createServices').createServices({ ...phoneDrivers, location });
  await car.settle();
  services.knownRegion.setState({ region: REGION });
});

beforeEach(async () => {
  Object.assign(answers, {
    '/search': [HUT],
    '/route': carAnswer('0,0 3000,0 3000,1000', [
      { type: 'roundabout', exit: 3, name: 'Alp road', atM: 3000 },
      { type: 'arrive', atM: 4000 },
    ]),
    '/traffic': {
      countries: [{ code: 'DE', name: 'Germany', roads: 'motorways', updatedAt: '2026-06-01' }],
      incidents: [JAM],
    },
  });
  services.drivers.location.readPermission.mockResolvedValue('precise');
  await car.emit('onConnect');
  await car.emit('onResize', { width: 500, height: 300 });
  await driveThrough('-10,0 0,0');
});

afterEach(async () => {
  await press('cancel');
  await press('end');
  await car.emit('onDisconnect');
  expect(car.faults).toEqual([]);
});

test('JavaScript calls every native function, and knows every native event and button', async () => {
  expect(new Set(car.calls)).toEqual(new Set(Object.keys(car.contract.functions)));
  expect(Object.keys(car.listeners)).toEqual(expect.arrayContaining(car.contract.declaredEvents));
  for (const id of car.contract.ownButtons) await press(id);
});

test('a drive is searched, previewed and guided to its end on the car’s fixes alone', async () => {
  await previewHut();
  expect(parts.setSearch).toBeNull();
  expect(parts.setNotice.text).toBe(
    '9 min · 4.0 km · The road ends 500 m short of it · Traffic jam with a delay of 5 minutes, in 1.0 km',
  );

  await press('start');
  car.calls.length = 0;
  await driveThrough('0,0 500,0');
  expect(parts.setNotice).toBeNull();
  expect(parts.setTrip).toMatchObject({
    turn: { type: 'roundabout', exit: 3, distance: { value: 2.5, unit: 'km' } },
    isDelayed: true,
    warning: 'Traffic jam with a delay of 5 minutes',
  });
  expect(parts.setCamera.headingDeg).toBeCloseTo(90, 0);
  expect(parts.setIncidents.signs).toHaveLength(1);
  expect(car.calls).not.toContain('setRoute');

  await driveThrough('500,0 2000,0');
  expect(parts.setTrip).toMatchObject({ isDelayed: false, warning: null });
  expect(parts.setCaption).toBe('Ahead: nothing reported on motorways\nTest data');

  await driveThrough('2000,0 3000,0 3000,1000');
  expect(parts.setTrip).toBeNull();
  expect(parts.setNotice).toMatchObject({ title: 'Hut', buttons: [{ label: 'Done' }] });
});

test('a wrong turn is rerouted unasked, and again once the server is back', async () => {
  answers['/route'] = carAnswer('0,0 90000,0');
  await previewHut();
  await press('start');
  delete answers['/route'];
  await driveThrough('0,0 300,0 300,400');
  expect(parts.setTrip.turn.text).toBe('Off route · You’re offline. Head back to the route.');

  answers['/route'] = jest.fn(() => carAnswer('300,400 300,2000 90000,2000 90000,0'));
  await driveThrough('300,400 300,900');
  expect(answers['/route']).toHaveBeenCalledTimes(1);
  expect(services.guide.store.getState().status).toBe('following');
  expect(parts.setTrip.isDelayed).toBe(false);
  expect(parts.setRoute.lines[1].points[0][1]).toBeCloseTo(placeAt(300, 400).lat, 5);
});

test('a preview says why there is no route, and starts from where the car is by now', async () => {
  const route = answers['/route'];
  answers['/route'] = { ...route, legs: [{ ...route.legs[0], unrouted: 'noConnection' }] };
  await previewHut();
  expect(parts.setNotice.text).toMatch(/^No mapped road/);
  expect(parts.setRoute.lines).toEqual([]);

  services.drivers.location.readPermission.mockResolvedValue('denied');
  await press('retry');
  expect(parts.setNotice.text).toMatch(/allow Tarnway your precise location/);
  expect(parts.setLocating).toBe(false);

  answers['/route'] = jest.fn(() => route);
  services.drivers.location.readPermission.mockResolvedValue('precise');
  await press('retry');
  await driveThrough('0,0 300,0');
  const starts = answers['/route'].mock.calls.map(([{ body }]) => body.waypoints[0]);
  expect(starts).toHaveLength(2);
  expect(placeGapM(...starts)).toBeGreaterThan(199);
});

test('quick typing asks only for the last text, and offline finds recent places', async () => {
  await previewHut();
  answers['/search'] = jest.fn(({ params }) => [{ ...HUT, name: params.q }]);
  await press('search');
  expect(titles()).toEqual(['Hut']);
  await Promise.all(['al', 'alp', 'alpe'].map((text) => car.emit('onSearchText', { text })));
  expect(titles()).toEqual(['alpe']);
  expect(answers['/search']).toHaveBeenCalledTimes(1);

  delete answers['/search'];
  await car.emit('onSearchText', { text: 'hu' });
  expect(titles()).toEqual(['Hut']);
});

test('offline, the map is a downloaded area’s, or else the saved roads', async () => {
  services.connection.setState({ hasNetwork: false });
  expect(parts.setTiles.urlTemplate).toMatch(/^file:.*roads/);
  const cells = new Set([cellAt(placeAt(10, 0))]);
  services.areas.store.setState({ held: [{ cells, layers: ['slope', 'outdoor'] }] });
  await driveThrough('0,0 10,0');
  expect(parts.setTiles.urlTemplate).toMatch(/^file:.*outdoor/);
  services.areas.store.setState({ held: [] });
  services.connection.setState({ hasNetwork: true, serverAnswers: true });
  expect(parts.setTiles.urlTemplate).toMatch(/^http:.*roads/);
});

test('a panned map stays put while the car moves, until it is recentred', async () => {
  const before = parts.setCamera;
  await car.emit('onPan', { dx: 0, dy: -100 });
  await press('zoomOut');
  const panned = parts.setCamera;
  expect(placeGapM(panned, parts.setVehicle)).toBeGreaterThan(placeGapM(before, parts.setVehicle));
  expect(panned.zoom).toBeCloseTo(before.zoom - 1);
  await driveThrough('0,0 100,0');
  expect(parts.setCamera).toBe(panned);
  await press('recentre');
  expect(placeGapM(parts.setCamera, before)).toBeCloseTo(100, -1);
});

test('bookmarks that take many slices to store are offered with no timer', async () => {
  const { lat, lon } = placeAt(50, 0);
  const bookmark = (_, id) => ({
    id: `${id}`,
    name: 'Spring',
    shape: 'point',
    coords: [[lon, lat]],
  });
  services.bookmarks.put(Array.from({ length: 50 }, bookmark));
  await driveThrough('0,0 2000,0');
  await press('search');
  expect(titles()).toContain('Spring');
});

if (Platform.OS === 'android') {
  test.each([
    ['geo:47.01,9.52', '47.01000, 9.52000'],
    ['geo:0,0?q=47.01,9.52(Car+park)', 'Car park'],
    ['geo:47.01,9.52?q=S%C3%BCcka&mode=d', 'Sücka'],
  ])('the link %s opens the way to %s', async (uri, name) => {
    await car.emit('onNavigate', { uri });
    expect(parts.setNotice.title).toBe(name);
    expect(parts.setRoute.signs).toMatchObject([{ lat: 47.01, lon: 9.52 }]);
  });

  test('a test drive reaches the end by itself, whatever the GPS says', async () => {
    await car.emit('onTestDrive');
    await previewHut();
    await press('start');
    const atDesk = { ...placeAt(0, 0), timeMs: 0, speedMs: 0, headingDeg: null, accuracyM: 5 };
    for (let seconds = 0; seconds < 210; seconds++) {
      jest.advanceTimersByTime(1000);
      await car.emit('onFix', { ...atDesk, timeMs: (clockMs = Date.now()) });
      if (seconds === 100) expect(parts.setTrip.remaining).toEqual({ value: 2, unit: 'km' });
    }
    expect(parts.setNotice).toMatchObject({ title: 'Hut', buttons: [{ label: 'Done' }] });
  });

  test('a link with only a name opens the search', async () => {
    await car.emit('onNavigate', { uri: 'geo:0,0?q=old+hut' });
    expect(parts.setSearch).toMatchObject({ text: 'old hut', rows: [{ title: 'Hut' }] });
  });
}
