import { randomUUID } from 'node:crypto';
import { succeed } from '../../dev/testing/client';
import { pdfOf } from '../../dev/testing/pay';
import { expectAccessible } from '../support/accessibility';
import { answer, fileOf, press } from '../support/office';
import { expect, test } from '../support/test';

test('Helen issues a payslip, withdraws it, and then issues a pay run without the file that fits nobody', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor', { payrollId: '00101' });
  await company.hire('Łukasz Nowak', { payrollId: '00102' });
  const pdf = await pdfOf(['Payslip']);
  const office = await scene.console(company.admin, '/pay-documents');
  const drawer = office.getByRole('dialog').last();
  async function fillInMay() {
    await drawer.getByLabel('Currency').selectOption('GBP');
    await drawer.getByLabel('First day').fill('2027-05-01');
    await drawer.getByLabel('Last day').fill('2027-05-31');
  }

  await press(office, 'Upload');
  await drawer.getByRole('combobox', { name: 'Person' }).fill('Amara');
  await office.getByRole('option', { name: /Amara/ }).click();
  await fillInMay();
  await drawer.getByLabel('Gross').fill('1520');
  await drawer.getByLabel('Net').fill('1248.5');
  await drawer.locator('input[type=file]').setInputFiles(fileOf('payslip.pdf', 'a Word file'));
  await press(office, 'Issue to Amara');
  await expect(drawer.getByText('This file is not a PDF.')).toBeVisible();
  await drawer.locator('input[type=file]').setInputFiles(fileOf('payslip.pdf', pdf));
  await expect(drawer.getByRole('img', { name: 'Page 1 of 1' })).toBeVisible();
  await expectAccessible(office);
  await press(office, 'Issue to Amara');

  await office
    .getByRole('row', { name: /£1,248.50/ })
    .getByRole('button')
    .click();
  await expect(drawer.getByRole('img', { name: 'Page 1 of 1' })).toBeVisible();
  await press(office, 'Withdraw');
  await answer(office, 'Withdraw Amara Okafor’s payslip?', 'Withdraw');
  await expect(office.getByText('No pay documents yet')).toBeVisible();

  await press(office, 'Upload a pay run');
  await fillInMay();
  await drawer
    .getByLabel('Choose the PDFs')
    .setInputFiles(['May 00101.pdf', 'May 00102.pdf', 'cover.pdf'].map((name) => fileOf(name, pdf)));
  await drawer
    .getByLabel('Choose the sheet')
    .setInputFiles(fileOf('may.csv', 'Payroll ID,Gross,Net\n00101,1520,1284.50\n00102,900.10,800.20'));
  await press(office, 'Preview');
  await expect(drawer.getByRole('table', { name: 'Left out' })).toContainText('cover.pdf');
  await expect(drawer.getByRole('table', { name: 'Matched' })).toContainText('£2,084.70');
  expect((await amara.get('/pay-documents')).body).toMatchObject({ items: [] });
  await press(office, 'Issue 2 payslips');
  await expect(office.getByRole('table', { name: 'Pay documents' })).toContainText('£800.20');
  expect((await amara.get('/pay-documents')).body).toMatchObject({ items: [{ net: '1284.50' }] });
});

test('Helen completes a deletion request once the last week is approved', async ({
  company,
  scene,
  server,
}) => {
  const amara = await company.hire('Amara Okafor', { payrollId: '00101' });
  const shift = await company.addShift([amara], {
    start: server.clock.inMinutes(-120),
    end: server.clock.inMinutes(-60),
  });
  await succeed(amara.clock(shift, 'in', { deviceAt: shift.start }));
  await succeed(amara.clock(shift, 'out', { deviceAt: shift.end }));
  await succeed(amara.post('/deletion-requests', { id: randomUUID() }));

  const office = await scene.console(company.admin, '/people');
  await office.getByRole('button', { name: 'Deletion requests 1' }).click();
  await office
    .getByRole('table', { name: 'Deletion requests' })
    .getByRole('button', { name: /Amara Okafor/ })
    .click();
  await expect(office.getByRole('link', { name: 'Approve 7 – 13 Jun 2027' })).toBeVisible();
  await expect(office.getByRole('button', { name: 'Erase their data' })).toBeDisabled();

  await succeed(
    company.admin.post('/employer/timesheets/approve', { weekStart: '2027-06-07', userIds: [amara.id] }),
  );
  await office.getByRole('button', { name: 'Erase their data' }).click();
  await office.getByRole('button', { name: 'Erase for good' }).click();
  await expect(office.getByRole('row', { name: /Deleted person Payroll ID 00101.*Erased/ })).toBeVisible();
  await expect(office.getByText('Amara')).toHaveCount(0);
});
