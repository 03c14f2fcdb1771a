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

/**
 * A journey gets `app`, freshly installed and open, and `server`, whose `switches` it may set.
 * It runs on the practice valley, or on a real region after `test.use({ sample: 'liechtenstein' })`.
 * It fails if the page throws.
 */
export const test = base.extend({
  sample: [null, { scope: 'worker', option: true }],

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
    { scope: 'worker', timeout: 120_000 },
  ],

  async app({ page, server }, use) {
    const thrown = [];
    page.on('pageerror', (error) => thrown.push(error.stack));
    Object.assign(server.switches, NO_FAULTS);
    const app = new AppPage(page);
    await page.goto(server.url);
    await expect(app.text(server.region.attribution)).toBeVisible();
    await use(app);
    expect(thrown).toEqual([]);
  },
});

export { expect };
