import { expect, test } from './support/journey.mjs';

const JAM_RED = '#E02424';
const BARCELONA = '41.39000, 2.17000';

async function showOverlays(app) {
  await app.button('Map layers').click();
  await app.button('Show more').click();
  await expect(app.role('switch', 'Traffic')).toBeInViewport({ ratio: 1 });
}

test('traffic shows its incidents, and says when it is offline or has no data', async ({
  app,
  page,
  server,
}) => {
  const toggle = app.role('switch', 'Traffic');
  await showOverlays(app);
  await expect(app.text('The practice valley: made-up roads only.')).toBeVisible();
  await toggle.click();
  await app.button('Close').click();
  await expect(app.text(/^\d incidents on made-up roads$/)).toBeVisible();
  await expect(app.lines(JAM_RED)).toHaveCount(1);

  await app.map.getByLabel('Traffic jam, B 321').click();
  await expect(app.role('heading', 'Traffic jam')).toBeVisible();
  for (const text of ['6 min delay', 'Source: Made up for practice', /^Updated /]) {
    await expect(app.text(text)).toBeVisible();
  }

  server.switches.isFailing = true;
  await app.restart();
  await expect(app.text('Traffic is offline')).toBeVisible();
  await showOverlays(app);
  await expect(app.text('Traffic is offline. It returns with the connection.')).toBeVisible();
  server.switches.isFailing = false;
  await expect(app.lines(JAM_RED)).toHaveCount(1);
  await app.button('Close').click();

  await app.button(/^Search /).click();
  await page.getByRole('searchbox').fill(BARCELONA);
  await page.getByRole('dialog').getByRole('button', { name: BARCELONA }).click();
  await showOverlays(app);
  await expect(app.text('No traffic data for this area.')).toBeVisible();
  await expect(toggle).toBeDisabled();
  await app.button('Close').click();
  await expect(app.text('No traffic data here')).toBeVisible();
  await app.button('Turn traffic off').click();
  await expect(app.text('No traffic data here')).toHaveCount(0);
});
