import { readFile } from 'node:fs/promises';
import { moveBy } from '@shiftlark/core/geo/projection';
import { pdfOf } from '../dev/testing/pay';
import { expectAccessible } from './support/accessibility';
import { answer, chooseFile, press } from './support/office';
import { openTab, sees, tap } from './support/phone';
import { setPhone } from './support/scene';
import { expect, test } from './support/test';

const SCHOOL = { lat: 53.42, lng: -2.32 };

test('The whole week: from an empty workspace to the payroll file and a payslip on Amara’s phone', async ({
  company,
  scene,
}) => {
  const email = `amara@${company.code.toLowerCase()}.example`;
  const office = await scene.console(company.admin);
  const dialog = office.getByRole('dialog').last();
  async function visit(page: string) {
    await expect(office.getByRole('dialog')).toHaveCount(0);
    await office.getByRole('navigation').getByRole('link', { name: page }).click();
    await expect(office.getByRole('heading', { level: 1 })).toContainText(page);
  }
  async function download(button: string) {
    const [file] = await Promise.all([office.waitForEvent('download'), press(office, button)]);
    return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
  }

  await test.step('Helen imports her staff and sites', async () => {
    await expect(office.locator('[aria-current=step]')).toContainText('Add your sites');
    await visit('Import');
    await chooseFile(
      office,
      'staff.csv',
      `Email,First name,Last name,Payroll ID\n${email},Amara,Ọkafor,00042`,
    );
    await press(office, 'Import 1 person');
    await expect(office.getByText('1 person added')).toBeVisible();
    await press(office, 'Sites');
    await expect(office.getByText('Choose a file of sites')).toBeVisible();
    await chooseFile(
      office,
      'sites.csv',
      `Name,Address,Latitude,Longitude\nMill Lane School,4 Mill Lane,${SCHOOL.lat},${SCHOOL.lng}`,
    );
    await press(office, 'Import 1 site');
    await expect(office.getByText('1 site added')).toBeVisible();
  });

  await test.step('she puts Amara on the rota for every Wednesday', async () => {
    await visit('Rota');
    await press(office, 'Add a shift: Amara Ọkafor, Wed 9 Jun');
    await dialog.getByRole('combobox', { name: 'Site' }).fill('mill');
    await office.getByRole('option', { name: 'Mill Lane School' }).click();
    await dialog.getByLabel('Start', { exact: true }).fill('10:00');
    await dialog.getByLabel('End', { exact: true }).fill('17:00');
    await dialog.getByLabel('Repeat').selectOption('Every week');
    await press(office, 'Publish');
    await press(office, 'Next week');
    await expect(
      office.getByRole('button', { name: /^Wed 16 Jun, 10:00–17:00, Mill Lane School, Amara/ }),
    ).toBeVisible();
  });

  const phone = await scene.phone({ email }, { position: moveBy(SCHOOL, { northM: 2000 }) });

  await test.step('Amara clocks in at the supplier’s, and out in a basement with no signal', async () => {
    await tap(phone, /Mill Lane School/, 'Clock in');
    await phone.getByRole('radio', { name: 'Getting supplies' }).click();
    await tap(phone, 'Clock in anyway');
    await sees(phone, 'Not verified', 'Received by your employer');
    await tap(phone, 'Done');

    await setPhone(phone, { position: SCHOOL, signal: false });
    await scene.pass(440);
    await tap(phone, 'Clock out', 'Clock out');
    await sees(phone, 'Location tracking has stopped');
    await setPhone(phone, { signal: true });
    await sees(phone, 'Received by your employer');
    await tap(phone, 'Done', 'Back');
  });

  await test.step('Helen accepts her reason, and sees that payroll still waits for approval', async () => {
    await visit('Exceptions');
    await office.getByRole('row', { name: 'Amara Ọkafor' }).getByRole('button').click();
    await expect(dialog).toContainText('Getting supplies');
    await press(office, 'Accept');
    await answer(office, 'Accept this exception?', 'Accept');
    await expect(office.getByText('Nothing to decide')).toBeVisible();

    await visit('Timesheets');
    await press(office, 'Payroll file');
    const leftOut = office.getByRole('list', { name: 'Left out' }).getByRole('link');
    await expect(leftOut).toContainText('Amara Ọkafor Ready to approve');
    await expectAccessible(office);
    await leftOut.click();
    await press(office, 'Approve week');
    await answer(office, 'Approve 1 timesheet?', 'Approve');
    await expect(office.getByRole('dialog')).toHaveCount(1);
    await press(office, 'Close');
  });

  await test.step('the payroll file holds the hours that Amara sees', async () => {
    await press(office, 'Payroll file');
    await expect(dialog).toContainText('Nobody is left out.');
    const { name, text } = await download('Download');
    await press(office, 'Close');
    // The story's clock runs, so the taps themselves may have taken a minute.
    const minutes = Number(/,(44\d),/.exec(text)?.[1]);
    expect(name).toBe('payroll-2027-06-07-to-2027-06-13.csv');
    expect(text).toBe(
      '\uFEFFpayroll_id,first_name,last_name,email,minutes,hours\r\n' +
        `00042,Amara,Ọkafor,${email},${minutes},${(minutes / 60).toFixed(2)}\r\n`,
    );
    await openTab(phone, 'Pay');
    await tap(phone, /Open timesheet/);
    await sees(phone, `7:${minutes % 60}`, 'Approved');
    await tap(phone, 'Back');
  });

  await test.step('the school gets its proof of work', async () => {
    await visit('Sites');
    await press(office, 'Proof of work for Mill Lane School');
    expect(await download('Download PDF')).toEqual({
      name: 'proof-of-work-mill-lane-school-2027-06-03-to-2027-06-09.pdf',
      text: expect.stringMatching(/^%PDF/),
    });
    await visit('Live board');
    await office.getByRole('row', { name: 'Amara Ọkafor' }).getByRole('button').click();
    expect((await download('Proof of work')).name).toBe('proof-of-work-mill-lane-school-2027-06-09.pdf');
    await press(office, 'Close');
  });

  await test.step('Helen issues the payslip, and Amara opens it', async () => {
    await visit('Pay documents');
    await press(office, 'Upload');
    await dialog.getByRole('combobox', { name: 'Person' }).fill('Amara');
    await office.getByRole('option', { name: /Amara/ }).click();
    await dialog.getByLabel('Currency').selectOption('GBP');
    await dialog.getByLabel('First day').fill('2027-06-07');
    await dialog.getByLabel('Last day').fill('2027-06-13');
    await dialog.getByLabel('Gross').fill('95.29');
    await dialog.getByLabel('Net').fill('90.53');
    await chooseFile(office, 'payslip.pdf', await pdfOf(['Payslip']));
    await press(office, 'Issue to Amara');

    await tap(phone, /£90.53/);
    await sees(phone, '£95.29', 'Page 1 of 1');
  });
});
