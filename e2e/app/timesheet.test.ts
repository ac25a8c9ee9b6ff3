import type { Page } from '@playwright/test';
import type { ExceptionPage } from '@shiftlark/core/attendance/exception-types';
import { succeed } from '../../dev/testing/client';
import { USUAL_SITE } from '../../dev/testing/company';
import { expectAccessible } from '../support/accessibility';
import { button, sees, tap, timesheetOf } from '../support/phone';
import { setPhone } from '../support/scene';
import { expect, test } from '../support/test';

const june = (day: number, time: string) => `2027-06-0${day}T${time}:00+01:00`;

async function setTime(phone: Page, event: string, time: string) {
  await tap(phone, new RegExp(`^${event}: time`));
  await phone.getByLabel(`${event}: time`, { exact: true }).fill(time);
  await tap(phone, 'Done');
}

test('with no signal Amara asks for a missing night and a correction, then sees each answer and the locked week', async ({
  company,
  scene,
}) => {
  const { admin: office } = company;
  const amara = await company.hire('Amara Okafor');
  const monday = await company.addShift([amara], { start: june(7, '09:00'), end: june(7, '17:00') });
  await company.addShift([amara], { start: june(8, '22:00'), end: june(9, '06:00') });
  await succeed(amara.clock(monday, 'in', { deviceAt: june(7, '09:00') }));
  const phone = await scene.phone(amara);
  await tap(phone, 'Hours this week: 12:00');
  await sees(phone, 'Open', 'You did not clock out, so it was done for you.', 'No time was recorded.');

  await setPhone(phone, { signal: false });
  await tap(phone, 'Ask for a correction', 'Send request');
  await expect(button(phone, 'I forgot to clock out')).toBeInViewport();
  await tap(phone, 'I forgot to clock out');
  await setTime(phone, 'Clocked out', '08:00');
  await tap(phone, 'Send request');
  await sees(phone, /^Check the order/);
  await setTime(phone, 'Clocked out', '17:10');
  await sees(phone, 'If accepted', '8:10');
  await expectAccessible(phone);
  await tap(phone, 'Send request', 'Ask for missing time');
  await setTime(phone, 'Clocked in', '00:15');
  await sees(phone, '5:45');
  await tap(phone, 'My phone was not working', 'Send request', 'Submit week');
  await phone.getByRole('dialog').getByRole('button', { name: 'Submit week' }).click();
  await sees(phone, 'Queued', '“My phone was not working”');

  await setPhone(phone, { signal: true });
  await sees(phone, 'Submitted', 'Pending');
  const { items } = await succeed(office.get<ExceptionPage>('/employer/exceptions?kind=request'));
  for (const { id, shiftId } of items) {
    const [verb, reason] =
      shiftId === monday.id ? ['accept', 'The site log agrees'] : ['decline', 'The site was closed'];
    await succeed(office.post(`/employer/exceptions/${id}/${verb}`, { reason }));
  }
  await sees(
    phone,
    'Accepted by Helen Marsh',
    '“The site log agrees”',
    'Declined by Helen Marsh',
    '“The site was closed”',
  );
  await expect(phone.getByLabel('Hours: from 12:00 to 8:10')).toBeVisible();
  await expect(phone.getByLabel('Monday 7 June: 8:10')).toBeVisible();
  await expectAccessible(phone);

  await succeed(
    office.post('/employer/timesheets/approve', { weekStart: '2027-06-07', userIds: [amara.id] }),
  );
  await sees(phone, /^Approved by Helen Marsh/, '8:10');
  await expect(button(phone, /^Ask for/)).toHaveCount(0);
  expect((await timesheetOf(amara)).workedMinutes).toBe(490);
});

test('taps that are still on the phone count the same on Home and in the timesheet', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  await company.addShift([amara]);
  const phone = await scene.phone(amara, { position: USUAL_SITE });
  await expect(button(phone, 'Clock in')).toBeVisible();
  await setPhone(phone, { signal: false });
  await tap(phone, 'Clock in', 'Done');
  await scene.pass(95);

  await tap(phone, 'Hours this week: 1:35');
  await sees(phone, 'Total hours', 'Working now', '1:35', 'Queued');
  await expect(button(phone, 'Submit week')).toBeDisabled();
  await expect(phone.getByLabel('Wednesday 9 June: 1:35')).toBeVisible();

  await tap(phone, /choose another week/, /^Wednesday 2 June/);
  await sees(phone, '31 May – 6 Jun 2027', 'No hours this week');
});
