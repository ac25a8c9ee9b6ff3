import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { REPOSITORY } from '../../dev/settings';
import { succeed } from '../../dev/testing/client';
import { expectAccessible } from '../support/accessibility';
import { button, openTab, sees, stateOf, tap, words } from '../support/phone';
import { setPhone } from '../support/scene';
import { mailedCode } from '../support/sign-in';
import { expect, test } from '../support/test';

test('Check 1, fresh sign-in: after a few slips Amara is in, under her employer’s logo and colour', async ({
  company,
  scene,
  server,
}) => {
  const logo = await readFile(path.join(REPOSITORY, 'assets/logo.png'));
  await succeed(company.admin.upload('/employer/settings/logo', {}, { content: logo, name: 'logo.png' }));
  await succeed(company.admin.patch('/employer/settings', { primaryColor: '#6B21A8' }));
  const amara = await company.hire('Amara Okafor');
  const phone = await scene.phone();
  const type = (name: string, text: string) => phone.getByRole('textbox', { name }).fill(text);

  await type('Company code', 'NOSUCH');
  await tap(phone, 'Continue');
  await sees(phone, 'Unknown company code');
  await expectAccessible(phone);
  await type('Company code', ` ${company.code.toLowerCase()} `);
  await tap(phone, 'Continue');
  await type('Work email', 'nobody@example.com');
  await tap(phone, 'Continue');
  await sees(phone, company.name, 'No account for this email');
  await type('Work email', amara.email);
  const firstCode = await mailedCode(server.inbox, amara.email, () => tap(phone, 'Continue'));

  await expect(button(phone, /^Resend code in \d+ s$/)).toBeDisabled();
  await type('6-digit code', firstCode === '000000' ? '111111' : '000000');
  await sees(phone, /That code is not right/);
  await expect(phone.getByRole('textbox')).toBeEmpty();
  await scene.pass(11);
  await type('6-digit code', firstCode);
  await sees(phone, 'Code expired');
  const secondCode = await mailedCode(server.inbox, amara.email, () => tap(phone, 'Resend code'));
  await sees(phone, /^Resend code in/);
  await setPhone(phone, { signal: false });
  await sees(phone, 'Offline');
  await type('6-digit code', secondCode);
  await sees(phone, /^You need a connection/);
  await setPhone(phone, { signal: true });
  await tap(phone, 'Sign in');

  await sees(phone, 'Good morning, Amara');
  await expect(phone.getByRole('img', { name: `${company.name} logo` })).toBeVisible();
  await expect(words(phone, company.name)).toHaveCSS('color', 'rgb(107, 33, 168)');
  await openTab(phone, 'Schedule');
  await sees(phone, 'No shifts assigned');
  await expectAccessible(phone);
});

test('Amara’s settings outlive a restart, and signing out tells her what it does not do', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  const phone = await scene.phone(amara, { batterySaver: true });
  await openTab(phone, 'Profile');
  await sees(phone, 'Amara Okafor', 'Operative');

  await tap(phone, /Battery saver is on/);
  await expect.poll(() => stateOf(phone, 'opened')).toEqual(['battery_settings']);
  await phone.getByRole('switch', { checked: true }).click();
  await tap(phone, /Appearance/);
  await phone.getByRole('radio', { name: 'Dark' }).click();
  await expect
    .poll(async () => (await amara.get('/me')).body)
    .toMatchObject({ user: { pushEnabled: false } });

  await phone.reload();
  await openTab(phone, 'Profile');
  await expect(phone.getByRole('main')).toHaveCSS('background-color', 'rgb(17, 24, 39)');
  await expect(phone.getByRole('switch')).not.toBeChecked();
  await tap(phone, /Sign out/);
  await sees(phone, 'Signing out does not clock you out.');
  await tap(phone, 'Sign out');
  await sees(phone, 'Welcome to Shiftlark');
});
