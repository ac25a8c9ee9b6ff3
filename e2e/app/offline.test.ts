import { formatMinutes } from '@shiftlark/core/time/format';
import { succeed } from '../../dev/testing/client';
import { button, pinnedNotifications, sees, tap, timesheetOf, words } from '../support/phone';
import { setPhone } from '../support/scene';
import { expect, test } from '../support/test';

test('Amara works a whole shift in a basement, her phone restarts, and no minute is lost', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  const shift = await company.addShift([amara], {
    tasks: [{ title: 'Empty bins' }, { title: 'Mop the hall' }],
  });
  const phone = await scene.phone(amara, { position: shift.site });
  const phoneTime = () => phone.evaluate(() => Date.now());
  await sees(phone, 'Harbour House');

  await setPhone(phone, { signal: false });
  const beforeTapMs = await phoneTime();
  await tap(phone, 'Clock in');
  await sees(phone, 'Verified on site', 'Queued', 'Saved on this phone', 'Offline');
  const afterTapMs = await phoneTime();
  await scene.pass(120);

  await phone.reload();
  await sees(phone, /^Clocked in since 10:0\d$/, 'Offline', '1 item is waiting to be sent');
  await tap(phone, 'Start break', 'Done');
  await scene.pass(30);
  await tap(phone, 'End break', 'Done');
  const bins = phone.getByRole('checkbox', { name: 'Empty bins' });
  await setPhone(phone, { storageFull: true });
  await bins.click();
  await sees(phone, 'Not saved', '0 of 2 done');
  await setPhone(phone, { storageFull: false });
  await bins.click();
  await sees(phone, '1 of 2 done');
  await expect(words(phone, 'Not saved')).toBeHidden();
  await scene.pass(180);
  await tap(phone, 'Clock out');
  await sees(phone, '1 task is not ticked');
  await tap(phone, 'Clock out');
  await sees(phone, 'Saved on this phone');
  const shownHours = await words(phone, /^5:0\d$/).innerText();

  await phone.reload();
  await expect(button(phone, 'Clock in again')).toBeVisible();
  await tap(phone, /5 items are waiting to be sent/);
  expect((await timesheetOf(amara)).clockEvents).toEqual([]);
  await setPhone(phone, { signal: true });
  await sees(phone, 'Everything is sent');

  const { workedMinutes, clockEvents } = await timesheetOf(amara);
  expect(formatMinutes(workedMinutes)).toBe(shownHours);
  expect(clockEvents.map(({ type }) => type)).toEqual(['in', 'break_start', 'break_end', 'out']);
  expect(Date.parse(clockEvents[0]!.deviceAt)).toBeGreaterThanOrEqual(beforeTapMs);
  expect(Date.parse(clockEvents[0]!.deviceAt)).toBeLessThanOrEqual(afterTapMs);
});

test('Amara taps as clock-in opens and pockets a slow phone; she is paid from the tap, and told what she forgot', async ({
  company,
  scene,
  server,
}) => {
  const amara = await company.hire('Amara Okafor');
  const shift = await company.addShift([amara], { start: '2027-06-09T10:30:00+01:00' });
  const phone = await scene.phone(amara, { position: shift.site, hasFix: false, clockErrorMs: -30_000 });
  const shade = () => phone.evaluate(() => window.phone.notifications().map(({ title }) => title));
  await tap(phone, 'Open shift');
  await phone.clock.setFixedTime('2027-06-09T10:15:10+01:00');
  server.clock.set('2027-06-09T10:15:10+01:00');
  await setPhone(phone, { onScreen: false });
  await setPhone(phone, { onScreen: true });
  await expect(button(phone, 'Clock in from 10:15')).toBeDisabled();

  await phone.clock.setSystemTime('2027-06-09T10:16:00+01:00');
  server.clock.runFrom('2027-06-09T10:16:00+01:00');
  await tap(phone, 'Clock in');
  await expect(button(phone, 'Cancel')).toBeVisible();
  await setPhone(phone, { onScreen: false });
  await expect.poll(shade).toContain('Your time is not recorded yet');
  await scene.pass(180);
  await setPhone(phone, { onScreen: true });
  await sees(phone, /^The time of your tap will be recorded: 10:1\d\.$/);
  await phone.getByRole('radio', { name: 'No signal inside' }).click();
  await tap(phone, 'Clock in anyway');

  await sees(phone, 'Received by your employer');
  await expect.poll(shade).toEqual(['Clocked in at Harbour House']);
  expect((await timesheetOf(amara)).clockEvents).toMatchObject([
    { effectiveAt: expect.stringContaining('T09:1'), claim: false },
  ]);

  await setPhone(phone, { signal: false });
  await tap(phone, 'Done', 'Back');
  await scene.pass(10 * 60);
  await sees(phone, 'Not clocked in', /^You did not clock out/);
});

test('a clock-in that the server refuses is shown, stops the tracking, and stays until Amara discards it', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  const shift = await company.addShift([amara]);
  const phone = await scene.phone(amara, { position: shift.site });
  await sees(phone, 'Harbour House');

  await setPhone(phone, { signal: false });
  await tap(phone, 'Clock in');
  await sees(phone, 'Saved on this phone');
  await succeed(company.admin.patch(`/employer/shifts/${shift.id}`, { status: 'cancelled' }));
  await setPhone(phone, { signal: true });
  await sees(phone, 'Not accepted', 'This shift was cancelled.', 'Ask for a correction');
  await expect.poll(() => pinnedNotifications(phone)).toEqual([]);

  await tap(phone, 'Close', /1 item could not be sent/);
  await sees(phone, 'Clock-in', 'Failed', 'This shift was cancelled.');
  await tap(phone, 'Discard');
  await phone.getByRole('dialog').locator(button(phone, 'Discard')).click();
  await sees(phone, 'Everything is sent');
});
