import { expect, test } from './support/journey.mjs';
import { simulatedGps } from './support/simulatedGps.mjs';

/** Slow enough that a batch of fixes holds no cue that is already stale. */
const JOGGING = { speedMs: 3, timeFactor: 100 };

const guidedLine = (page) =>
  page.evaluate(() => window.tarnwayServices.guide.store.getState().route.geometry);

const isAwake = (page) => page.evaluate(() => window.tarnwayDevices.outputs.getState().isAwake);

/** What was spoken, beeped and pulsed since the last call. */
async function takeOutputs(page) {
  const log = await page.evaluate(() => {
    const { outputs } = window.tarnwayDevices;
    const taken = outputs.getState().log;
    outputs.setState({ log: [] });
    return taken;
  });
  const of = (kind) => log.filter((entry) => entry.kind === kind).map(({ text }) => text);
  return { speech: of('speech').join(' '), beeps: [...new Set(of('beep'))], pulses: of('pulse') };
}

test('plan, walk, stray, reroute and arrive, in each voice mode', async ({ app, page, server }) => {
  const gps = simulatedGps(page);
  const turnCard = app.button(/Say it again$/);

  async function walkThenStray(line) {
    const [lon, lat] = line.at(-1);
    await gps.walk([...line, [lon - 0.0015, lat]], JOGGING);
    await expect(turnCard).toContainText(/Off route.*The route is \d+ m to the/);
  }

  async function chooseVoice(name) {
    await app.button(/^Voice: /).click();
    await app.role('radio', name).click();
  }

  async function reroute() {
    await app.button('Reroute').click();
    await expect(app.button('Reroute')).toBeHidden();
    return guidedLine(page);
  }

  await gps.set({ hasSignal: false });
  await app.plan('Tarnau', 'Sonnenalm');
  await app.button('Navigate').click();
  await expect(turnCard).toContainText('Finding you…');
  const planned = await guidedLine(page);
  await gps.standAt(planned[0]);
  await gps.set({ hasSignal: true });
  await expect(turnCard).toContainText('Turn right');
  await expect(app.text(/^Arrive .*\d\d:\d\d$/)).toBeVisible();
  await expect(app.text(/min · 2\.\d km · \d+ m up$/)).toBeVisible();
  await expect(app.text(/^Shelter 2\.\d km$/)).toBeVisible();
  expect(await isAwake(page)).toBe(true);

  const inVillage = planned.filter(([, lat]) => lat < planned[0][1] + 0.0012);
  await walkThenStray(inVillage);
  const on = await takeOutputs(page);
  expect(on.speech).toMatch(/^Follow the route\..* Turn right onto .* You are off route\./);
  expect(on.speech.match(/off route/g)).toHaveLength(1);
  expect(on.beeps).toEqual(['onRoute', 'turn', 'offRoute']);

  await chooseVoice('Off');
  server.switches.isFailing = true;
  await app.button('Reroute').click();
  await expect(app.text('The dashed line is a direction, not a trail.')).toBeVisible();
  server.switches.isFailing = false;
  await turnCard.click();
  await walkThenStray(inVillage.slice(-1));
  const off = await takeOutputs(page);
  expect(off).toEqual({ speech: '', beeps: [], pulses: expect.arrayContaining(['warning']) });

  await chooseVoice('Voice only');
  await walkThenStray(inVillage.slice(-1));
  const rerouted = await reroute();
  expect(rerouted[0]).not.toEqual(planned[0]);
  await gps.walk(rerouted.slice(0, -15), { ...JOGGING, speedMs: 9 });
  const voiceOnly = await takeOutputs(page);
  expect(voiceOnly.speech).toMatch(
    /^You are back on the route\..* New route found\..* In \d+ metres, /,
  );
  expect(voiceOnly.beeps).toEqual([]);

  await app.restart();
  await app.button(/^Back to guidance\. \d+ m\. Keep right/).click();
  await turnCard.click();
  await app.drag({ x: 150, y: 400 }, { x: 250, y: 450 });
  await app.button('Recentre').click();
  await gps.walk(rerouted.slice(-16), JOGGING);
  await expect(turnCard).toContainText('Arrived');
  expect((await takeOutputs(page)).speech).toMatch(
    /^In \d+ metres, keep right .* You have arrived\.$/,
  );
  expect([await gps.notification(), await isAwake(page)]).toEqual([null, false]);
  await app.button('Done').click();
  await expect(app.button('Where to?')).toBeVisible();
});

test('go to a place while recording, then follow the track back', async ({ app, page }) => {
  const gps = simulatedGps(page);
  await app.pickPlace('Burg Falkenruh');
  await app.button('Navigate').click();
  await expect(app.button('Start')).toBeVisible();
  await app.button('Back').click();

  await app.button('Where to?').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Burg Falkenruh/ })
    .click();
  await app.button('Start').click();
  await app.button('Back, and keep guiding').click();
  await app.button('Record').click();
  await expect.poll(gps.notification).toBe('Recording your track · Guiding you');
  const line = (await guidedLine(page)).slice(0, 30);
  await gps.walk(line, JOGGING);
  await app.button('Stop').click();
  await app.button('Save').click();
  await expect.poll(gps.notification).toBe('Guiding you');

  await app.button('Navigate').click();
  await expect(app.text('Not on the route yet')).toBeVisible();
  await app.button('Route to the start').click();
  await expect(app.button('Route to the start')).toBeHidden();
  await app.openTab('Library');
  await app.button('Navigate in reverse').click();
  await expect(app.button('End')).toBeVisible();
  await gps.walk(line.reverse(), JOGGING);
  await expect(app.text('You have arrived')).toBeVisible();
});
