import { randomUUID } from 'node:crypto';
import { moveBy } from '@shiftlark/core/geo/projection';
import { CONSOLE_HEADERS } from '@shiftlark/core/http';
import { succeed } from '../../dev/testing/client';
import type { Person } from '../../dev/testing/company';
import { expectAccessible } from '../support/accessibility';
import { answer, press } from '../support/office';
import { mailedCode } from '../support/sign-in';
import { expect, test } from '../support/test';

const WEEK = '2027-05-31';
const TOO_LONG = 'These times run far longer than the shift';
const at = (time: string) => `2027-06-01T${time}:00+01:00`;

test('Helen clears last week’s exceptions, corrects a forgotten clock-out and approves the hours', async ({
  company,
  scene,
}) => {
  const [amara, ioana, tom] = [
    await company.hire('Amara Okafor'),
    await company.hire('Ioana Popescu'),
    await company.hire('Tom Reilly'),
  ];
  async function work(
    person: Person,
    start: string,
    end: string,
    { awayM = 0, forgetsToClockOut = false } = {},
  ) {
    const shift = await company.addShift([person], { start: at(start), end: at(end) });
    const away = awayM > 0 && {
      ...moveBy(shift.site, { eastM: awayM }),
      overrideReason: 'Collecting the keys',
    };
    await succeed(person.clock(shift, 'in', { deviceAt: at(start), ...away }));
    return forgetsToClockOut ? undefined : succeed(person.clock(shift, 'out', { deviceAt: at(end) }));
  }
  await work(amara, '06:00', '09:00', { awayM: 640 });
  await work(amara, '09:45', '12:00', { awayM: 900 });
  await work(ioana, '18:00', '21:00', { forgetsToClockOut: true });
  const out = (await work(tom, '09:00', '17:00'))!;
  const wrongDay = {
    voids: [out.id],
    events: [{ type: 'out', effectiveAt: '2027-06-02T17:45:00+01:00' }],
    reason: 'I stayed to mop a spill',
  };
  await succeed(tom.post('/correction-requests', { id: randomUUID(), shiftId: out.shiftId, ...wrongDay }));

  const page = await scene.console(company.admin, '/timesheets');
  const row = (name: string) => page.getByRole('row', { name });
  await press(page, 'Previous week');
  await expect(row('Ioana Popescu')).toContainText(/7:00.*Blocked/);
  await expect(row('Ioana Popescu').getByRole('checkbox')).toHaveCount(0);
  await expectAccessible(page);

  await test.step('a blocked row leads to its cause, which a correction clears', async () => {
    await page.getByRole('link', { name: 'Automatic clock-out' }).click();
    await page.getByRole('table', { name: 'Exceptions' }).getByRole('button').click();
    await expect(page.getByRole('group', { name: 'If you accept' })).toContainText('7:00');
    await expect(page.getByRole('group', { name: 'If you decline' })).toContainText('3:00');
    await expectAccessible(page);
    await press(page, 'Correct');
    const clockOut = page.getByRole('group', { name: 'Clock-out' });
    await clockOut.getByLabel('Clock-out', { exact: true }).fill('21:20');
    await expect(clockOut.getByLabel('Date')).toHaveValue('2027-06-01');
    await expect(page.getByText('Hours on this shift 3:20')).toBeVisible();
    await clockOut.getByLabel('Date').fill('2027-06-03');
    await expect(page.getByText(TOO_LONG)).toBeVisible();
    await page.getByLabel('Reason').fill('The alarm was set at 21:20');
    await press(page, 'Save correction');
    await expect(page.getByRole('alert')).toContainText(TOO_LONG);
    await expect(page.getByText(TOO_LONG)).toHaveCount(1);
    await clockOut.getByLabel('Date').fill('2027-06-01');
    await press(page, 'Save correction');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByText('Nothing to decide for this person')).toBeVisible();
  });

  await test.step('a request with a wrong date cannot be accepted, and declining needs a reason', async () => {
    await page.getByRole('combobox', { name: 'Person' }).selectOption('Tom Reilly');
    await expect(page.locator('tbody tr')).toHaveText([/Tom Reilly/]);
    await row('Tom Reilly').getByRole('button').click();
    await expect(page.getByText(/Clock-out from 17:00 to .*17:45/)).toBeVisible();
    await press(page, 'Accept');
    await answer(page, 'Accept this exception?', 'Accept');
    await expect(page.getByRole('alert')).toContainText(TOO_LONG);
    await answer(page, 'Accept this exception?', 'Cancel');
    await press(page, 'Decline');
    await page.getByLabel('Reason').press('Enter');
    await expect(page.getByRole('alert')).toHaveText('This is required.');
    await page.getByLabel('Reason').fill('The building closed at five');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  await test.step('the rest are accepted together', async () => {
    await press(page, 'Show everyone');
    await expect(page.locator('tbody tr')).toHaveText([/Amara Okafor/, /Amara Okafor/]);
    await page.getByLabel('Select all').check();
    await press(page, 'Accept selected');
    await answer(page, 'Accept 2 exceptions?', 'Accept');
    await expect(page.getByText('Nothing to decide')).toBeVisible();
  });

  await test.step('a week shows the gap between two shifts, and all three are approved', async () => {
    await page.getByRole('link', { name: 'Go to timesheets' }).click();
    await row('Amara Okafor').getByRole('button').click();
    await expect(page.getByText('0:45 between shifts (09:00–09:45)')).toBeVisible();
    await page.getByText('Planned 06:00–09:00').click();
    await expect(page.getByText('640 m from the site')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.getByLabel('Select all').check();
    await press(page, 'Approve selected');
    await expect(page.getByRole('dialog', { name: 'Approve 3 timesheets?' })).toContainText('16:35');
    await answer(page, 'Approve 3 timesheets?', 'Approve');
    await expect(page.getByRole('button', { name: '3 Approved' })).toBeVisible();
  });

  expect(await succeed(ioana.get(`/timesheets/${WEEK}`))).toMatchObject({
    status: 'approved',
    workedMinutes: 200,
    shifts: [{ corrections: [{ byName: 'Helen Marsh', reason: 'The alarm was set at 21:20' }] }],
  });
});

test('what Helen is typing outlasts a phone that settles the exception, and the end of her session', async ({
  company,
  scene,
  server,
}) => {
  const ioana = await company.hire('Ioana Popescu');
  const shift = await company.addShift([ioana], { start: at('18:00'), end: at('21:00') });
  await succeed(ioana.clock(shift, 'in', { deviceAt: at('18:00') }));
  const page = await scene.console(company.admin, '/exceptions');
  await page.getByRole('row', { name: 'Ioana Popescu' }).getByRole('button').click();
  await press(page, 'Correct');
  await page.getByLabel('Reason').fill('The alarm was set at 21:20');

  await succeed(ioana.clock(shift, 'out', { deviceAt: at('21:05') }));
  await press(page, 'Use these');
  await expect(page.getByRole('dialog')).toHaveCount(1);
  const clockOut = page.getByRole('group', { name: 'Clock-out' }).getByLabel('Clock-out', { exact: true });
  await expect(clockOut).toHaveValue('21:05');
  await clockOut.fill('21:20');

  await scene.pass(1);
  await page.request.post('/auth/sign-out', { headers: CONSOLE_HEADERS, failOnStatusCode: true });
  await page
    .getByRole('dialog', { name: 'You were signed out' })
    .getByLabel('Work email')
    .fill(company.admin.email);
  const code = await mailedCode(server.inbox, company.admin.email, () => page.keyboard.press('Enter'));
  await page.getByLabel('Sign-in code').fill(code);
  await press(page, 'Save correction');
  await expect(page.getByText('Corrected to 3:20')).toBeVisible();
  expect(await succeed(ioana.get(`/timesheets/${WEEK}`))).toMatchObject({
    shifts: [{ corrections: [{ reason: 'The alarm was set at 21:20' }] }],
  });
});

test('Helen is warned of a shift with no clock-in, and of its hours when they arrive after approval', async ({
  company,
  scene,
}) => {
  const tom = await company.hire('Tom Reilly');
  const shift = await company.addShift([tom], { start: at('09:00'), end: at('17:00') });
  const page = await scene.console(company.admin, '/timesheets');
  await page.locator('input[type=date]').fill('2027-06-01');
  await expect(page).toHaveURL(new RegExp(`week=${WEEK}`));
  await page.getByRole('link', { name: '1 shift not clocked' }).click();
  await page.getByRole('button', { name: 'Approve week' }).click();
  const question = page.getByRole('dialog', { name: 'Approve 1 timesheet?' });
  await expect(question).toContainText('1 shift has no clock-in and will not be paid: Tom Reilly');
  await question.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText('Approved by Helen Marsh')).toBeVisible();

  await succeed(tom.clock(shift, 'in', { deviceAt: at('09:00') }));
  await succeed(tom.clock(shift, 'out', { deviceAt: at('17:00') }));
  await page.goto('/console/timesheets?payroll=file');
  await page.getByRole('link', { name: 'Tom Reilly A change after approval waits for you' }).click();
  await expect(page.getByRole('row', { name: 'Tom Reilly' })).toContainText(/Changed after approval.*8:00/);
});
