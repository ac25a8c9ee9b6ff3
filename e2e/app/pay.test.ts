import { succeed } from '../../dev/testing/client';
import { issuePayslip, pdfOf } from '../../dev/testing/pay';
import { expectAccessible } from '../support/accessibility';
import { button, openTab, sees, stateOf, tap } from '../support/phone';
import { setPhone } from '../support/scene';
import { expect, test } from '../support/test';

test('Check 10, payslip view: Pay lists it with its net amount, and its PDF opens and can be shared', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  const phone = await scene.phone(amara);
  await openTab(phone, 'Pay');
  await sees(phone, 'No pay documents yet');

  const pdf = await pdfOf(['Payslip', 'Notes']);
  const { id } = await succeed(issuePayslip(company.admin, amara, {}, pdf));
  await sees(phone, '£1,284.50', '1 – 31 May 2027', 'Saved on this phone');
  await expectAccessible(phone);
  await phone.getByRole('radio', { name: 'Receipt' }).click();
  await sees(phone, 'No payment receipts yet');
  await phone.getByRole('radio', { name: 'Payslip' }).click();

  await setPhone(phone, { signal: false });
  await tap(phone, /£1,284.50/);
  await sees(phone, '£1,520.00', '£1,284.50', 'Page 1 of 2');
  await expect(phone.getByTestId('pdf-page')).toHaveCount(2);
  await tap(phone, 'Zoom in', 'Share or save');
  await expect
    .poll(() => stateOf(phone, 'shared'))
    .toEqual([{ fileName: 'Payslip 2027-05-31.pdf', bytes: pdf.length }]);

  await succeed(company.admin.post('/employer/pay-documents/withdraw', { ids: [id] }));
  await setPhone(phone, { signal: true });
  await sees(phone, 'This document was withdrawn');
});

test('Amara opens a payslip with its password, and then asks for her data to be deleted', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  await succeed(issuePayslip(company.admin, amara, {}, await pdfOf(['Payslip'], 'QQ123456C')));
  const phone = await scene.phone(amara);
  await openTab(phone, 'Pay');
  await tap(phone, /£1,284.50/);
  await phone.getByLabel('Password').fill('birthday');
  await tap(phone, 'Open PDF');
  await sees(phone, 'That password did not open it. Try again.');
  await phone.getByLabel('Password').fill('QQ123456C');
  await tap(phone, 'Open PDF');
  await sees(phone, 'Page 1 of 1');

  await tap(phone, 'Back');
  await openTab(phone, 'Profile');
  await tap(phone, 'Request data deletion');
  await sees(phone, /messages are erased/, /hours and pay documents stay/);
  await tap(phone, 'Send request');
  await expect(button(phone, /^Data deletion/)).toContainText('Pending');
  expect((await company.admin.get('/employer/deletion-requests')).body).toMatchObject({
    items: [{ userId: amara.id }],
  });
});
