import { workbook } from '../../dev/testing/workbook';
import { expectAccessible } from '../support/accessibility';
import { chooseFile, press } from '../support/office';
import { expect, test } from '../support/test';

test('Helen imports her own spreadsheets: mends a row, matches columns, and says how dates are written', async ({
  company,
  scene,
}) => {
  const office = await scene.console(company.admin, '/import');

  await chooseFile(office, 'staff.csv', 'Forename;Surname;E-mail\nAmara;Okafor;amara.example.com');
  await expect(office.getByRole('row', { name: /^2 Email “amara.example.com”/ })).toBeVisible();
  await chooseFile(office, 'staff.csv', 'Forename;Surname;E-mail\nAmara;Okafor;amara@example.com');
  await press(office, 'Import 1 person');
  await expect(office.getByText('1 person added')).toBeVisible();

  await press(office, 'Sites');
  await expect(office.getByText('Choose a file of sites')).toBeVisible();
  const download = office.waitForEvent('download');
  await office.getByRole('link', { name: 'Template' }).click();
  expect((await download).suggestedFilename()).toBe('sites.csv');
  const clients = [
    ['Client', 'Road', 'Borough', 'Lat', 'Lon'],
    ['Mill Lane School', '4 Mill Lane', 'Trafford', 53.42, -2.32],
  ];
  await chooseFile(office, 'clients.xlsx', workbook({ Clients: clients }));
  await office.getByLabel('Name').selectOption('Client');
  await office.getByLabel('Address', { exact: true }).selectOption('Road');
  await office.getByLabel('Address, part 2').selectOption('Borough');
  await expect(office.getByRole('table', { name: 'Preview' })).toContainText('4 Mill Lane, Trafford');
  await expectAccessible(office);
  await press(office, 'Import 1 site');
  await expect(office.getByText('1 site added')).toBeVisible();

  await press(office, 'Shifts');
  await expect(office.getByText('Choose a file of shifts')).toBeVisible();
  await chooseFile(
    office,
    'rota.csv',
    'date,start,end,site,workers\n10/06/2027,10:00 PM,6:00 AM,mill lane school,Amara Okafor',
  );
  await press(office, 'Day first: 03/04 is 3 April');
  await press(office, 'Import 1 shift');
  await office.getByRole('link', { name: 'See the rota' }).click();
  await expect(
    office.getByRole('button', { name: /^Thu 10 Jun, 22:00–06:00 \(Fri\), Mill Lane School, Amara/ }),
  ).toBeVisible();
});
