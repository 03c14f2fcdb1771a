import { HUTS, LAKE, PEAKS, VALLEY } from '../../dev/valley/gazetteer.mjs';
import { expect, test } from './support/journey.mjs';

const field = (app) => app.page.getByRole('searchbox');
const hit = (app, name) =>
  app.page.getByRole('dialog').getByRole('button', { name: new RegExp(`^${name}`) });
const questionOf = (url) => new URL(url).searchParams.get('q');

/** Runs in the page: notes each question to the server, and how long its text had stood unchanged. */
function watchQuestions() {
  const { open } = XMLHttpRequest.prototype;
  const typed = [];
  const noteTyping = ({ target }) => typed.push({ text: target.value, atMs: Date.now() });
  function pauseAfter(text) {
    const index = typed.findLastIndex((entry) => entry.text === text);
    return (typed[index + 1]?.atMs ?? Date.now()) - typed[index].atMs;
  }
  window.questions = [];
  document.addEventListener('input', noteTyping, true);
  XMLHttpRequest.prototype.open = function (method, url, ...rest) {
    const text = new URL(url, location).searchParams.get('q');
    if (text) window.questions.push({ text, pauseMs: pauseAfter(text) });
    open.call(this, method, url, ...rest);
  };
}

test('search waits for two letters and a pause, drops late answers, and remembers', async ({
  app,
  page,
  context,
}) => {
  await page.evaluate(watchQuestions);
  await app.button(/^Search /).click();
  await field(app).fill('s');
  await expect(app.text(/at least two letters/)).toBeVisible();
  await field(app).press('o');
  await expect(hit(app, PEAKS.near.name).first()).toContainText(/Peak · 1,742 m.*\d km/);

  const late = new Promise((resolve) => page.route((url) => questionOf(url) === 'gams', resolve));
  await field(app).fill('gams');
  const lateRoute = await late;
  await expect(hit(app, PEAKS.near.name)).toHaveCount(0);
  await field(app).clear();
  await field(app).pressSequentially('LACKENHUTTE');
  await expect(hit(app, HUTS.tarn.name)).toBeVisible();
  await lateRoute.fulfill({ json: [{ ...PEAKS.ridge, kind: 'peak' }] });
  for (const { text, pauseMs } of await page.evaluate(() => window.questions)) {
    expect(text.length).toBeGreaterThanOrEqual(2);
    expect(pauseMs).toBeGreaterThanOrEqual(300);
  }
  await expect(hit(app, PEAKS.ridge.name)).toHaveCount(0);

  await field(app).press('Enter');
  await expect(app.role('heading', HUTS.tarn.name)).toBeVisible();
  await expect(async () => {
    const [pin, middle] = [await app.pinPoint(HUTS.tarn.name), await app.pointOn(app.map)];
    expect(Math.hypot(pin.x - middle.x, pin.y - middle.y)).toBeLessThan(3);
  }).toPass();

  await app.restart();
  await context.setOffline(true);
  await app.button(/^Search /).click();
  await expect(app.text(/Search finds only bookmarks/)).toBeVisible();
  await expect(hit(app, HUTS.tarn.name)).toBeVisible();
  await app.button('Clear recent searches').click();
  await expect(hit(app, HUTS.tarn.name)).toBeHidden();
  await field(app).fill(`47°39'00"N 11°27'00"E`);
  await field(app).press('Enter');
  await expect(app.role('heading', 'Map point')).toBeVisible();
  await expect(app.text('47.65000, 11.45000')).toBeVisible();
});

test('a place’s sheet tells its hours and its water, and chips narrow the pins', async ({
  app,
}) => {
  const hutPin = app.map.getByRole('button', { name: HUTS.near.name });
  await expect(hutPin).toBeVisible();
  await app.role('checkbox', 'Water').click();
  await expect(hutPin).toBeHidden();
  await app.role('checkbox', 'Water').click();
  await hutPin.click();
  await expect(app.button('Bookmark')).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const sheetTitle = await app.pointOn(app.role('heading', HUTS.near.name));
    expect((await app.pointOn(app.text(VALLEY.attribution))).y).toBeLessThan(sheetTitle.y);
  }).toPass();
  await expect(app.role('heading', HUTS.near.name)).toBeVisible();
  await expect(app.text(/^Mountain hut · 1,4\d\d m/)).toBeVisible();
  await expect(app.text('Open now · closes 19:00')).toBeVisible();
  await expect(app.button('Navigate')).toBeEnabled();

  await app.button('Bookmark').click();
  await app.button('Save').click();
  await expect(app.text(/^Bookmark · /)).toBeVisible();
  await expect(app.text('Open now · closes 19:00')).toBeVisible();

  await app.button(/^Search /).click();
  await field(app).fill('drinking water');
  await field(app).press('Enter');
  await expect(app.text('Drinkable water')).toBeVisible();
});

test('a held point is bookmarked, found, edited, planned to and deleted', async ({ app, page }) => {
  const name = '<b>Bädle</b> & co';
  await app.button('Bookmarks').click();
  await app.button('Back to the map').click();

  await app.holdMap(300, 240);
  await expect(app.text(`Height ${LAKE.ele} m`)).toBeVisible();
  await expect(app.button(`Focus on ${LAKE.name}`)).toBeVisible();
  const shared = page.waitForEvent('dialog').then((alert) => alert.accept().then(() => alert));
  await app.button('Share').click();
  expect((await shared).message()).toMatch(/^47\.\d{5}, 11\.\d{5}\nHeight 790 m$/);

  await app.button('Bookmark').click();
  await app.role('textbox', 'Name').fill(' ');
  await app.button('Save').click();
  await expect(app.text('Enter a name.')).toBeVisible();
  await app.role('textbox', 'Name').fill(name);
  await app.role('radio', 'Green').click();
  await app.button('Save').click();
  await expect(app.button(`Bookmark ${name}`)).toBeVisible();

  await app.restart();
  await app.button('Bookmarks').click();
  await app.role('searchbox', 'Search bookmarks').fill('baedle');
  await app.button(`Edit ${name}`).click();
  await expect(app.role('radio', 'Green')).toBeChecked();
  await app.role('textbox', 'Name').fill('Swimming spot');
  await app.button('Save').click();
  await app.role('searchbox', 'Search bookmarks').clear();
  await app.button(/^Swimming spot/).click();
  await app.button('Plan to here').click();
  await expect(page.getByTestId(/^waypoint-/).last()).toContainText('Swimming spot');

  await app.restart();
  await app.pickPlace('Swimming spot');
  await app.button('Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(app.button('Bookmark Swimming spot')).toBeHidden();
  await app.button('Bookmarks').click();
  await expect(app.text('No bookmarks yet')).toBeVisible();
});
