import { expect, test } from '../fixtures';

test('the server accepts a report with a reply address and a details file', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('Settings');
  await app.pressButton('Help and support');
  await page.getByLabel('Your message').fill('¿Por qué no aparece mi multa?\nGracias 🚕');
  await page.getByLabel('Your email').fill(' ana@example.com ');
  await page.getByRole('switch', { name: 'Attach a details file' }).click();
  await expect(app.getText(/App version: \d/)).toBeVisible();

  await app.pressButton('Send report');
  await expect(app.getText('Report sent')).toBeVisible();
});
