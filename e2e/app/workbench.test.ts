import { signInOnPhone } from '../support/sign-in';
import { expect, test } from '../support/test';

test('A newcomer works two phones from the workbench’s panel', async ({ company, scene, server, appUrl }) => {
  const amara = await company.hire('Amara Okafor');
  const { site } = await company.addShift([amara]);
  const page = await scene.phone(undefined, {}, { viewport: { width: 1280, height: 800 } });
  const workbench = `${appUrl}/?server=${server.url}`;
  const app = page.getByTitle('Worker’s phone').contentFrame();
  const shade = page.getByRole('region', { name: 'Notifications' });
  const offline = page.getByRole('switch', { name: 'Offline' });

  await page.goto(`${workbench}&phone=worker`);
  await page.evaluate(() => window.phone.grantAll());
  await signInOnPhone(page, server.inbox, amara.email);
  const connecting = page.waitForEvent('websocket');
  await page.goto(workbench);
  const socket = await connecting;

  await test.step('the phone starts on the site of the next shift', async () => {
    await expect(page.getByRole('region', { name: 'Position' })).toContainText(
      `${site.lat.toFixed(4)}, ${site.lng.toFixed(4)}`,
    );
  });

  await test.step('a scripted alert opens its shift', async () => {
    await shade.getByRole('button', { name: 'Push a change' }).click();
    await shade.getByRole('button', { name: /changed/i }).click();
    await expect(app.getByRole('button', { name: 'Navigate' })).toBeVisible();
  });

  await test.step('going offline drops the socket, and outlasts a kill', async () => {
    await offline.check();
    await expect.poll(() => socket.isClosed()).toBe(true);
    const reopened = page.waitForEvent('framenavigated');
    await page.getByRole('button', { name: 'Kill and reopen' }).click();
    await (await reopened).waitForLoadState();
    await expect(app.getByText(/^Offline/)).toBeVisible();
    await offline.uncheck();
    await expect(app.getByText(/^Offline/)).toBeHidden();
  });

  await test.step('a second phone has storage of its own', async () => {
    await page.getByRole('switch', { name: 'Two phones' }).check();
    await expect(
      page.getByTitle('Supervisor’s phone').contentFrame().getByRole('radio', { name: 'Work email' }),
    ).toBeVisible();
    await expect(app.getByRole('tab', { name: 'Schedule' })).toBeVisible();
  });
});
