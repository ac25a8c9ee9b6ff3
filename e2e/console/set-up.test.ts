import { succeed } from '../../dev/testing/client';
import { expectAccessible } from '../support/accessibility';
import { mailedCode } from '../support/sign-in';
import { expect, test } from '../support/test';

test('Helen signs in to an empty workspace and is led through set-up, mostly by keyboard', async ({
  company,
  scene,
  server,
}) => {
  const page = await scene.console();
  const { keyboard } = page;
  const nextStep = page.locator('[aria-current=step]');
  const refused: string[] = [];
  page.on(
    'console',
    (message) => message.text().includes('Content Security Policy') && refused.push(message.text()),
  );

  await page.getByLabel('Work email').fill('nobody@example.com');
  await keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('No account for this email');
  await page.getByLabel('Work email').fill(company.admin.email);
  const code = await mailedCode(server.inbox, company.admin.email, () => keyboard.press('Enter'));
  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code is not right.');
  await expectAccessible(page);
  await keyboard.type(code);

  await expect(nextStep).toContainText('Add your sites');
  expect(await page.evaluate(() => document.cookie)).toBe('');
  await page.getByRole('link', { name: 'Add a site' }).press('Enter');
  await expect(page.getByLabel('Name')).toBeFocused();
  for (const text of ['Harbour House', '12 Quay Street', 'https://maps.app.goo.gl/abc']) {
    await keyboard.insertText(text);
    await keyboard.press('Tab');
  }
  await keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('This link holds no position');
  await page.getByLabel('Location').fill('https://www.google.com/maps/@53.4794,-2.2525,17z');
  await expect(page.getByRole('img', { name: 'Map of the 150 m around the site' })).toBeVisible();
  await page.getByLabel('Task list').fill('Empty the bins\n\n Mop the floor ');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await succeed(company.admin.get('/employer/sites'))).toMatchObject({
    items: [
      { name: 'Harbour House', lat: 53.4794, lng: -2.2525, taskTitles: ['Empty the bins', 'Mop the floor'] },
    ],
  });

  await page.getByRole('link', { name: 'Live board' }).press('Enter');
  await page.getByRole('link', { name: 'Add a person' }).press('Enter');
  const dana = { firstName: 'Dana', lastName: 'Whitfield', email: 'dana@example.com', role: 'supervisor' };
  await succeed(company.admin.post('/employer/people', dana));
  await page.getByLabel('First name').fill('Łukasz');
  await page.getByLabel('Last name').fill('Wiśniewski');
  await page.getByLabel('E-mail').fill(dana.email);
  await page.getByRole('combobox', { name: 'Supervisor' }).fill('whit');
  await expect(page.getByRole('option', { name: 'Dana Whitfield' })).toBeVisible();
  await keyboard.press('Enter');
  await expect(page.getByRole('combobox', { name: 'Supervisor' })).toHaveValue('Dana Whitfield');
  await keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).press('Enter');
  await page.getByRole('button', { name: 'Save' }).press('Enter');
  await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription(/already has that e-mail address/);
  await page.getByLabel('E-mail').fill('lukasz@example.com');
  await keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const row = page.getByRole('row', { name: 'Łukasz Wiśniewski' });
  await expect(row).toContainText(/Dana Whitfield.*Not invited/);

  await page.getByRole('button', { name: 'Send invitations' }).press('Enter');
  await expect(page.getByRole('dialog', { name: 'Invite 2 people?' })).toContainText(company.code);
  await page.getByRole('button', { name: 'Send', exact: true }).press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(row).toContainText('Invited');
  await page.getByRole('link', { name: 'Live board' }).press('Enter');
  await expect(nextStep).toContainText('Plan the rota');

  await page.getByRole('button', { name: 'Sign out' }).press('Enter');
  await expect(page.getByLabel('Work email')).toBeVisible();
  expect((await page.request.get('/me')).status()).toBe(401);
  expect(refused).toEqual([]);
});
