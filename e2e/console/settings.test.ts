import { Client, succeed } from '../../dev/testing/client';
import { plainPicture } from '../../dev/testing/photos';
import { expectAccessible } from '../support/accessibility';
import { press } from '../support/office';
import { expect, test } from '../support/test';

test('Helen brands the app, sets her defaults, and gives the payroll bureau a key that she later revokes', async ({
  company,
  scene,
  server,
}) => {
  const page = await scene.console(company.admin, '/branding');

  await page
    .getByLabel('Choose a logo')
    .setInputFiles({ name: 'letter.png', mimeType: 'image/png', buffer: Buffer.from('Dear Sir') });
  await expect(page.getByRole('alert')).toContainText('letter.png cannot be used');
  await page.getByLabel('Choose a logo').setInputFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await plainPicture().png().toBuffer(),
  });
  await page.getByLabel('Colour').fill('#FFE600');
  const preview = page.getByRole('img', { name: 'Home screen in the dark theme' });
  await expect(preview.getByText('Open shift')).toHaveCSS('background-color', 'rgb(255, 230, 0)');
  await expect(preview.locator('img')).toBeVisible();
  await expect(page.getByText('your colour is made darker in the light theme')).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByText('Saved.')).toBeVisible();
  expect(await succeed(company.admin.get('/workspace/branding'))).toMatchObject({
    primaryColor: '#FFE600',
    logoUrl: expect.any(String),
  });
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByLabel('Weekly hours before overtime').fill('37.5');
  await press(page, 'Save');
  await expect(page.getByText('Settings saved')).toBeVisible();
  expect(await succeed(company.admin.get('/employer/settings'))).toMatchObject({
    overtimeThresholdMinutes: 2250,
  });
  await press(page, 'Dark');
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');

  await press(page, 'New key');
  await page.getByLabel('Name').fill('Payroll bureau');
  await press(page, 'Create key');
  const bureau = new Client(server.url, await page.getByRole('textbox', { name: 'API key' }).inputValue());
  await press(page, 'Done');
  expect((await bureau.get('/employer/people')).status).toBe(200);
  await expectAccessible(page);
  await press(page, 'Revoke Payroll bureau');
  await press(page, 'Revoke key');
  await expect(page.getByRole('cell', { name: 'Revoked' })).toBeVisible();
  expect((await bureau.get('/employer/people')).status).toBe(401);
  await expect(page.getByRole('link', { name: 'OpenAPI document' })).toHaveAttribute('href', '/openapi.json');
});
