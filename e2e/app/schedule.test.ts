import { expectAccessible } from '../support/accessibility';
import { button, sees, tap } from '../support/phone';
import { expect, test } from '../support/test';

test('Check 2, live shift update: a new shift and its alert reach Amara, and so does a change to it', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  const phone = await scene.phone(amara, {}, { timezoneId: 'Europe/Warsaw' });
  const notifications = () => phone.evaluate(() => window.phone.notifications());
  await phone.getByRole('tab', { name: 'Schedule' }).click();
  await sees(phone, 'No shifts assigned');

  const shift = await company.addShift([amara], {
    start: '2027-06-09T14:00:00+01:00',
    end: '2027-06-09T18:00:00+01:00',
  });
  await expect(button(phone, /14:00–18:00.*Scheduled.*Harbour House/)).toBeVisible();
  await sees(phone, 'Times are in your company’s time zone, Europe/London.');
  await phone.getByRole('tab', { name: 'Home' }).click();
  await tap(phone, 'Unread alerts: 1', /New shift/, 'Navigate');
  await expect
    .poll(() => phone.evaluate(() => window.phone.state().navigatedTo))
    .toEqual([{ name: 'Harbour House', lat: shift.site.lat, lng: shift.site.lng }]);

  await company.admin.patch(`/employer/shifts/${shift.id}`, { instructions: 'Use the side door.' });
  await sees(phone, 'Shift updated', 'Use the side door.');
  await tap(phone, 'Back', 'Back');

  await expect.poll(notifications).toContainEqual(expect.objectContaining({ title: 'Shift changed' }));
  const change = (await notifications()).find(({ title }) => title === 'Shift changed')!;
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
