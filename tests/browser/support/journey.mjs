import { test as base, expect } from '@playwright/test';
import { readSettings } from '@tarnway/server/settings';
import { NO_FAULTS } from '../../../dev/server/faults.mjs';
import { startDevServer } from '../../../dev/server/startDevServer.mjs';
import { preparePracticeValley } from '../../../dev/valley/preparePracticeValley.mjs';
import { importTestRegion, tempFolder } from '../../support/testRegion.mjs';
import { AppPage } from './AppPage.mjs';
import { PAGE_DIR } from './prepare.mjs';

async function dataDirOf(sample) {
  if (!sample) return preparePracticeValley();
  const { dataDir, close } = await importTestRegion({ sample });
  close();
  return dataDir;
}

/** Runs in the page. Playwright's own clock would also replace the timers, and hide what they throw. */
function shiftDate(byMs) {
  const realNow = Date.now;
  Date.now = () => realNow() + byMs;
  window.Date = new Proxy(Date, {
    construct: (RealDate, given, Kind) =>
      Reflect.construct(RealDate, given.length > 0 ? given : [Date.now()], Kind),
  });
}

/**
 * A journey gets `app`, freshly installed and open, and `server`, whose `switches` it may set.
 * It runs on the practice valley, or on a real region after `test.use({ sample: 'liechtenstein' })`.
 * The phone's clock runs on from `startsAt`, whatever the real date. It fails if the page throws.
 */
export const test = base.extend({
  sample: [null, { scope: 'worker', option: true }],
  startsAt: ['2026-07-01T12:00:00+02:00', { option: true }],

  server: [
    async ({ sample }, use) => {
      const env = {
        DATA_DIR: await dataDirOf(sample),
        PHOTOS_DIR: tempFolder(),
        PORT: '0',
        LOG_LEVEL: 'error',
        RATE_LIMIT_PER_MINUTE: '0',
      };
      const server = await startDevServer({ settings: readSettings(env), pageDir: PAGE_DIR });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  async page({ page, server, startsAt }, use) {
    const thrown = [];
    page.on('pageerror', (error) => thrown.push(error.stack));
    Object.assign(server.switches, NO_FAULTS);
    await page.addInitScript(shiftDate, Date.parse(startsAt) - Date.now());
    await use(page);
    expect(thrown).toEqual([]);
  },

  async app({ page, server }, use) {
    const app = new AppPage(page);
    await page.goto(server.url);
    await expect(app.text(server.region.attribution)).toBeVisible();
    await use(app);
  },
});

export { expect };
