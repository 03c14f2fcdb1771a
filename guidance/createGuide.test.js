import { answerThrough, fixesOn, lineThrough } from '../tests/support/guidedWalks.mjs';
import { launchGuide, newPhone } from '../tests/support/guideRig';

const ROUTE = { ...answerThrough('0,0 600,0 600,400'), steps: [{ type: 'left', atM: 600 }] };
const settle = () => new Promise(setImmediate);

let phone;
beforeEach(() => {
  phone = newPhone();
});

async function started(api, route = ROUTE) {
  const app = launchGuide(phone, api);
  await app.guide.start(route);
  return app;
}

const fixesFromNow = (corners) =>
  fixesOn(lineThrough(corners), { speedMs: 2.5 }).map((fix, second) => ({
    ...fix,
    timeMs: phone.clockMs + 1000 * (second + 1),
  }));

async function walk(app, corners) {
  for (const fix of fixesFromNow(corners)) {
    await app.deliver([fix]);
    await settle();
  }
}

test('a launch with no screen goes on 500 m into the way back', async () => {
  await (
    await started(null, answerThrough('0,0 2000,0 0,0'))
  ).deliver(fixesFromNow('0,0 2000,0 1501,0'));
  const app = launchGuide(phone);
  await walk(app, '1501,0 1500,0');
  expect(app.state().outlook.remainingM).toBeCloseTo(1500, 0);
  expect(phone.gps.notification.title).toBe('Guiding you');
  expect(app.heard).toEqual([]);
});

test.each([
  ['arriving', (app) => app.deliver(fixesFromNow('0,0 600,0 600,400'))],
  ['ending', (app) => app.guide.stop()],
  ['a day with the phone off', () => (phone.clockMs += 24 * 3_600_000)],
])('after %s, the next launch has no guidance, GPS or file', async (_, end) => {
  await end(await started());
  const app = launchGuide(phone);
  await app.settled();
  expect([app.state().status, phone.gps.notification, phone.texts.size]).toEqual(['idle', null, 0]);
});

test('a full phone still guides, and a damaged file says so', async () => {
  await started();
  for (const path of phone.texts.keys()) phone.texts.set(path, '{');
  const app = launchGuide(phone);
  await app.settled();
  expect(app.notice()).toMatch(/could not be resumed/);
  phone.files.write = () => Promise.reject(new Error('Full'));
  await app.guide.start(ROUTE);
  await walk(app, '0,0 5,0');
  expect([app.state().status, app.notice()]).toEqual(['following', expect.stringMatching(/full/)]);
});

test('a batch that comes late says nothing of the turns behind', async () => {
  const app = await started();
  await walk(app, '400,0 405,0');
  await app.deliver(fixesFromNow('405,0 600,0 600,100'));
  await settle();
  expect(app.heard).toEqual(['[onRoute]', 'Follow the route.']);
});

test('a turn cuts off what is being said, and a hazard that was cut off is said again', async () => {
  const app = await started(null, { ...ROUTE, warnings: [{ kind: 'ford', atM: 645, lengthM: 0 }] });
  app.settings.setState({ voice: 'voiceOnly' });
  await walk(app, '480,0 490,0');
  jest
    .spyOn(app.drivers.speech, 'say')
    .mockImplementationOnce(
      () => new Promise((resolve) => (app.drivers.speech.stop = async () => resolve())),
    );
  await walk(app, '490,0 505,0');
  expect(app.heard.slice(1)).toEqual([
    'In 100 metres, turn left.',
    'Take care in 150 metres: Ford.',
  ]);
});

test('speech goes on after a beep that never ends, and after speech that never ends', async () => {
  const app = await started(null, { ...ROUTE, warnings: [{ kind: 'ford', atM: 250, lengthM: 0 }] });
  app.drivers.sound.beep = () => new Promise(() => {});
  jest.spyOn(app.drivers.speech, 'say').mockImplementationOnce(() => new Promise(() => {}));
  await walk(app, '0,0 110,0');
  expect(app.heard).toEqual(['Take care in 150 metres: Ford.']);
});

test('incidents come and go like hazards, and delay the arrival', async () => {
  const legs = [{ startIndex: 30, endIndex: 60, unrouted: 'noConnection' }];
  const app = await started(null, { ...ROUTE, legs });
  await walk(app, '140,0 145,0');
  const { remainingS } = app.state().outlook;
  const queue = { id: 'q', atM: 250, lengthM: 0, text: 'Queue', delayS: 300 };
  app.guide.setIncidents([queue]);
  expect(app.state().outlook.remainingS).toBe(remainingS + 300);
  await walk(app, '145,0 155,0');
  app.guide.setIncidents([{ ...queue, delayS: 600 }]);
  await walk(app, '155,0 160,0');
  expect(app.heard.slice(2)).toEqual([
    '[hazard]',
    'Take care in 100 metres: Queue.',
    '[hazard]',
    'Take care in 150 metres: No mapped way, only a straight line, for 300 metres.',
  ]);
  app.guide.setIncidents([]);
  expect(app.state().outlook).toMatchObject({ delayS: 0, hazard: { id: 'route/0' } });
});

test('a straight line is no reroute, and an answer that is no longer needed is dropped', async () => {
  const detour = answerThrough('100,-80 250,0');
  const api = { post: async () => ({ ...detour, legs: [{ unrouted: 'noConnection' }] }) };
  const app = await started(api);
  await walk(app, '100,0 100,-80');
  await app.guide.reroute();
  expect(app.state()).toMatchObject({ status: 'offRoute', rerouting: 'noWay' });

  api.post = () => walk(app, '100,-80 100,0').then(() => detour);
  await app.guide.reroute();
  expect(app.state()).toMatchObject({ status: 'following', rerouting: null, route: ROUTE });
});
