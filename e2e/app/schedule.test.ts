import { succeed } from '../../dev/testing/client';
import { expectAccessible } from '../support/accessibility';
import { button, notificationsOn, openTab, sees, stateOf, tap } from '../support/phone';
import { expect, test } from '../support/test';

test('Check 2, live shift update: a new shift and its alert reach Amara, and so does a change to it', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  const phone = await scene.phone(amara, {}, { timezoneId: 'Europe/Warsaw' });
  await openTab(phone, 'Schedule');
  await sees(phone, 'No shifts assigned');

  const shift = await company.addShift([amara], {
    start: '2027-06-09T14:00:00+01:00',
    end: '2027-06-09T18:00:00+01:00',
  });
  await expect(button(phone, /14:00–18:00.*Scheduled.*Harbour House/)).toBeVisible();
  await sees(phone, 'Times are in your company’s time zone, Europe/London.');
  await openTab(phone, 'Home');
  await tap(phone, 'Unread alerts: 1', /New shift/, 'Navigate');
  await expect
    .poll(() => stateOf(phone, 'navigatedTo'))
    .toEqual([{ name: 'Harbour House', lat: shift.site.lat, lng: shift.site.lng }]);

  await succeed(company.admin.patch(`/employer/shifts/${shift.id}`, { instructions: 'Use the side door.' }));
  await sees(phone, 'Shift updated', 'Use the side door.');
  await tap(phone, 'Back', 'Back');

  await expect
    .poll(() => notificationsOn(phone))
    .toContainEqual(expect.objectContaining({ title: 'Shift changed' }));
  const change = (await notificationsOn(phone)).find(({ title }) => title === 'Shift changed')!;
  await phone.evaluate((id) => window.phone.tapNotification(id), change.id);
  await sees(phone, 'Use the side door.');
});

test('Check 4, early clock-in: the button says when it opens, and opens then', async ({ company, scene }) => {
  const amara = await company.hire('Amara Okafor');
  await company.addShift([amara], { start: '2027-06-09T10:30:00+01:00', tasks: [{ title: 'Empty bins' }] });
  const phone = await scene.phone(amara);

  await tap(phone, 'Open shift');
  await expect(button(phone, 'Clock in from 10:15')).toBeDisabled();
  await expectAccessible(phone);
  await scene.pass(16);
  await expect(button(phone, 'Clock in')).toBeEnabled();
});
