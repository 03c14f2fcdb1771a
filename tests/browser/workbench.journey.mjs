import { expect, test } from './support/journey.mjs';

test.use({ viewport: { width: 1280, height: 900 } });

test('a wide window frames the app beside a panel that changes its surroundings', async ({
  page,
  server,
}) => {
  await page.goto(server.url);
  const phone = page.getByTitle('Tarnway').contentFrame();
  await expect(phone.getByLabel('Your position')).toBeVisible();

  await page.getByLabel('Permission').selectOption('denied');
  await expect(phone.getByLabel('Your position')).toBeHidden();
  await phone.getByLabel('Show my position').click();
  await phone.getByRole('button', { name: 'Cancel' }).click();

  await page.getByLabel('Offline', { exact: true }).click();
  await expect.poll(() => server.switches.isOffline).toBe(true);
  await phone.getByRole('button', { name: /^Search / }).click();
  await phone.getByRole('searchbox').fill('alm');
  await expect(phone.getByRole('dialog').getByText(/You’re offline/)).toBeVisible();
});
