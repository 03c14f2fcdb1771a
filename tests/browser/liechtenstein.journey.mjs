import { withoutSampleData } from '../support/sampleData.mjs';
import { expect, test } from './support/journey.mjs';

test.skip(Boolean(withoutSampleData), String(withoutSampleData));
test.use({ sample: 'liechtenstein' });

test('a hike from Malbun to the Pfälzerhütte follows real trails, and saves', async ({ app }) => {
  await app.plan('Malbun', 'Pfälzerhütte');
  await expect(app.figure('Distance')).toHaveText(/^(5\.\d|6\.[01])\d km$/);
  await expect(app.lines('#1E88E5')).toHaveCount(1);
  await app.tilesDrawn();

  await app.savePlan('To the hut');
  await app.openTab('Library');
  await expect(app.button(/^To the hut/)).toBeVisible();
});
