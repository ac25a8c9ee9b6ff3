import { randomUUID } from 'node:crypto';
import { succeed } from '../../dev/testing/client';
import { sendPhoto } from '../../dev/testing/photos';
import { expectAccessible } from '../support/accessibility';
import { press } from '../support/office';
import { expect, test } from '../support/test';

test('a no-show turns out to have had no signal, and the board follows without a reload', async ({
  company,
  scene,
  server,
}) => {
  const [amara, tom] = [await company.hire('Amara Okafor'), await company.hire('Tom Reilly')];
  const clinic = await company.addSite({ name: 'Alder Road Clinic' });
  await succeed(amara.clock(await company.addShift([amara], { siteId: clinic.id }), 'in'));
  const shift = await company.addShift([tom], {
    tasks: [{ title: 'Empty the bins' }, { title: 'Mop the floor' }],
  });
  await scene.pass(50);
  const page = await scene.console(company.admin);
  const rows = page.locator('tbody tr');
  await expect(rows).toContainText([/Tom Reilly.*No-show.*May have no signal/, /Amara Okafor.*Clocked in/]);
  await expectAccessible(page);
  await press(page, 'By site');
  await expect(rows).toHaveText([/Amara Okafor.*Alder Road Clinic/, /Tom Reilly.*Harbour House/]);
  await page.getByRole('button', { name: '1 Late' }).click();
  await expect(rows).toHaveCount(1);

  const onShift = () => ({ id: randomUUID(), shiftId: shift.id, deviceAt: server.clock.inMinutes(-5) });
  await succeed(tom.clock(shift, 'in', { deviceAt: shift.start }));
  await page.getByRole('button', { name: 'Show all' }).click();
  await expect(page.getByRole('button', { name: '2 Clocked in' })).toBeVisible();
  await succeed(tom.post('/task-ticks', { ...onShift(), taskId: shift.tasks[0]!.id, done: true }));
  const point = {
    id: randomUUID(),
    at: server.clock.inMinutes(-20),
    lat: shift.site.lat,
    lng: shift.site.lng,
    accuracyM: 10,
  };
  await succeed(tom.post('/route-points', { ...onShift(), points: [point] }));
  await succeed(sendPhoto(tom, { shiftId: shift.id }));
  await succeed(
    tom.post('/issues', {
      ...onShift(),
      category: 'supplies',
      description: 'No bin liners left.',
      photoIds: [],
    }),
  );

  await expect(page.getByRole('link', { name: 'Live board 1 waiting' })).toBeVisible();
  await page.getByRole('button', { name: 'Review issues' }).click();
  await page.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(page.getByRole('article')).toContainText('Acknowledged');
  await page.getByRole('article').getByRole('button', { name: 'Harbour House' }).click();

  const drawer = page.getByRole('dialog', { name: 'Harbour House' });
  await expect(drawer.getByRole('list', { name: 'Clock events' })).toContainText(/Clock-in.*Verified/);
  await expect(drawer.getByText('1 of 2 done')).toBeVisible();
  await expect(drawer.getByRole('img', { name: 'with the recorded route' })).toBeVisible();
  await expect(drawer.getByRole('img', { name: 'Before photo by Tom Reilly' })).toBeVisible();
  await expectAccessible(page);
  await expect(drawer.getByRole('button', { name: 'Acknowledge' })).toBeHidden();
  await drawer.getByRole('button', { name: 'Resolve' }).click();
  await expect(drawer.getByRole('article')).toContainText('Resolved');
  await expect(page.getByText('1 open issue.')).toBeHidden();
});

test('in a zoomed window, a page that does not arrive says so, and opens after a reload', async ({
  company,
  scene,
}) => {
  const page = await scene.console(company.admin);
  await page.route('**/SitesPage-*.js', (script) => script.abort());

  await page.setViewportSize({ width: 640, height: 400 });
  await press(page, 'Menu');
  await expectAccessible(page);
  await page.getByRole('navigation').getByRole('link', { name: 'Sites' }).click();
  await expect(page.getByText('This page could not be opened')).toBeVisible();

  await page.unrouteAll();
  await press(page, 'Reload');
  await expect(page.getByText('No sites yet')).toBeVisible();
});
