import type { RoutePoint } from '@shiftlark/core/attendance/types';
import { moveBy } from '@shiftlark/core/geo/projection';
import type { Page } from '@shiftlark/core/http';
import { succeed } from '../../dev/testing/client';
import { expectAccessible } from '../support/accessibility';
import { button, openTab, pinnedNotifications, sees, stateOf, tap, timesheetOf } from '../support/phone';
import { setPhone } from '../support/scene';
import { expect, test } from '../support/test';

test('Check 3, verified clock-in: 40 m from the site, with a primer before each prompt', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  const { site } = await company.addShift([amara]);
  const phone = await scene.phone(amara, {
    position: moveBy(site, { northM: 40 }),
    permissions: { location: 'askable', background: 'askable', notifications: 'askable' },
  });
  const prompts = () => stateOf(phone, 'prompts');

  await tap(phone, /Harbour House/, 'Clock in');
  const primers = ['Share your location at work', 'Record with the screen off', 'Hear about changes'];
  for (const [asked, primer] of primers.entries()) {
    await sees(phone, primer);
    expect(await prompts()).toHaveLength(asked);
    await tap(phone, 'Continue');
  }

  await sees(phone, 'Verified on site', 'Received by your employer');
  const { clockEvents } = await timesheetOf(amara);
  expect(clockEvents).toMatchObject([{ type: 'in', verified: true, distanceM: expect.closeTo(40, 0) }]);
  await expect.poll(() => pinnedNotifications(phone)).toEqual(['Clocked in at Harbour House']);
  await tap(phone, 'Done');
  await sees(phone, /^Clocked in since 10:/);
  await tap(phone, 'Live map');
  await sees(phone, 'Inside site', '40 m');
});

test('Check 5, override clock-in: 2 km away it takes a reason, and is saved as not verified', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  const { site } = await company.addShift([amara]);
  const phone = await scene.phone(amara, { position: moveBy(site, { northM: 2000 }), accuracyM: 400 });

  await tap(phone, 'Clock in');
  await expect(button(phone, 'Cancel')).toBeVisible();
  await scene.pass(0.5);
  await sees(phone, 'The signal is too weak to tell where you are.');
  await setPhone(phone, { accuracyM: 10 });
  await tap(phone, /Check again/);
  await sees(phone, 'You are 2 km from Harbour House.', 'Outside site – clock in anyway with reason?');

  await phone.getByRole('textbox', { name: 'Reason' }).fill(' Keys ');
  await expect(button(phone, 'Clock in anyway')).toBeDisabled();
  await expectAccessible(phone);
  await phone.getByRole('radio', { name: 'Getting supplies' }).click();
  await setPhone(phone, { storageFull: true });
  await tap(phone, 'Clock in anyway');
  await sees(phone, 'Not saved');
  expect((await timesheetOf(amara)).clockEvents).toEqual([]);

  await setPhone(phone, { storageFull: false });
  await tap(phone, 'Try again');
  await sees(phone, 'Not verified', 'Received by your employer');
  expect((await timesheetOf(amara)).clockEvents).toMatchObject([
    { type: 'in', verified: false, overrideReason: 'Getting supplies' },
  ]);

  await setPhone(phone, { position: site });
  await tap(phone, 'Done', 'Clock out', 'Clock out');
  await sees(phone, 'Shift summary', 'Not verified');
});

test('Check 6, route stops at clock-out: the walk at work is recorded, and the walk home is not', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  const shift = await company.addShift([amara]);
  const phone = await scene.phone(amara, { position: moveBy(shift.site, { northM: -100 }) });
  const route = async () =>
    (await amara.get<Page<RoutePoint>>(`/shifts/${shift.id}/route-points`)).body.items;
  const walk = (metres: number) => phone.evaluate((by) => window.phone.walk(by), metres);

  await tap(phone, /Harbour House/, 'Clock in', 'Done');
  await expect.poll(() => stateOf(phone, 'routeRunning')).toBe(true);
  await walk(200);
  await tap(phone, 'Clock out', 'Clock out');
  await sees(phone, 'Location tracking has stopped', 'Received by your employer');
  await expect.poll(() => pinnedNotifications(phone)).toEqual([]);
  await expect.poll(async () => (await route()).at(-1)?.lat ?? 0).toBeGreaterThan(shift.site.lat);

  await walk(200);
  await scene.pass(5);
  await walk(200);
  await tap(phone, 'Done', 'Back');
  await openTab(phone, 'Profile');
  await tap(phone, /Unsent items/);
  await sees(phone, 'Everything is sent');

  const [clockIn, clockOut] = (await timesheetOf(amara)).clockEvents;
  const times = (await route()).map(({ at }) => Date.parse(at));
  expect(times.length).toBeGreaterThanOrEqual(3);
  expect(Math.min(...times)).toBeGreaterThanOrEqual(Date.parse(clockIn!.effectiveAt));
  expect(Math.max(...times)).toBeLessThanOrEqual(Date.parse(clockOut!.effectiveAt));
  expect(await stateOf(phone, 'route')).toBeNull();

  await tap(phone, 'Back');
  await openTab(phone, 'Schedule');
  await tap(phone, /Completed.*Harbour House/, /Your route/);
  await sees(phone, `${times.length} positions recorded`);
});

test('Check 11, location denied: Clock in explains, links to Settings and writes nothing', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  const { site } = await company.addShift([amara]);
  const phone = await scene.phone(amara, {
    position: site,
    permissions: { location: 'denied', background: 'denied' },
  });

  await tap(phone, 'Clock in');
  await sees(phone, 'Clocking in needs your location');
  await tap(phone, 'Open Settings');
  await expect.poll(() => stateOf(phone, 'opened')).toEqual(['settings']);
  expect((await timesheetOf(amara)).clockEvents).toEqual([]);

  await setPhone(phone, { onScreen: false, permissions: { location: 'granted' } });
  await setPhone(phone, { onScreen: true });
  await sees(phone, 'Your route may be incomplete');
  await tap(phone, 'Continue');
  await sees(phone, 'Verified on site');
});

test('Amara switches shifts in one step, and is asked to clock out when the new one is cancelled', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  const first = await company.addShift([amara]);
  const library = await company.addSite({ name: 'Central Library' });
  const second = await company.addShift([amara], { siteId: library.id });
  await amara.clock(first, 'in');
  const phone = await scene.phone(amara, { position: library, platform: 'ios' });
  await phone.reload();

  await openTab(phone, 'Schedule');
  await tap(phone, /Central Library/, 'Switch to this shift');
  await sees(
    phone,
    'Received by your employer',
    /You were clocked out of Harbour House/,
    'Ask for a correction',
  );

  await succeed(company.admin.patch(`/employer/shifts/${second.id}`, { status: 'cancelled' }));
  await phone
    .getByRole('dialog', { name: 'Shift cancelled' })
    .getByRole('button', { name: 'Clock out' })
    .click();
  await tap(phone, 'Clock out');
  await sees(phone, 'Shift summary', 'Received by your employer');
  expect((await timesheetOf(amara)).clockEvents).toMatchObject([
    { shiftId: first.id, type: 'in' },
    { shiftId: first.id, type: 'out' },
    { shiftId: second.id, type: 'in' },
    { shiftId: second.id, type: 'out' },
  ]);
});
