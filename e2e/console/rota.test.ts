import { succeed } from '../../dev/testing/client';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/test';

test('Helen plans a repeating shift by keyboard, covers a clash, and ends the series', async ({
  company,
  scene,
}) => {
  const amara = await company.hire('Amara Okafor');
  const tomasz = await company.hire('Tomasz Nowak');
  await company.addSite({ name: 'Mill Lane School', taskTitles: ['Mop the hall'] });
  await company.addShift([amara], { start: '2027-06-11T16:00:00+01:00', end: '2027-06-11T19:00:00+01:00' });
  const office = await scene.console(company.admin, '/rota');
  const drawer = office.getByRole('dialog');
  const school = office
    .getByRole('table', { name: 'Rota' })
    .getByRole('button', { name: /, Mill Lane School/ });

  // A card names its site only once the sites have loaded, and the drawer needs them to take what is typed.
  await expect(office.getByRole('button', { name: /, Harbour House/ })).toBeVisible();
  await office.getByRole('button', { name: 'Add a shift: Helen Marsh, Wed 9 Jun' }).focus();
  for (const key of ['ArrowUp', 'ArrowRight', 'Enter']) await office.keyboard.press(key);
  await expect(drawer.getByRole('combobox', { name: 'Site' })).toBeFocused();
  await office.keyboard.type('mill');
  await expect(office.getByRole('option', { name: 'Mill Lane School' })).toBeVisible();
  await office.keyboard.press('Enter');
  await expect(drawer.getByLabel('Tasks')).toHaveValue('Mop the hall');
  await drawer.getByLabel('Repeat').selectOption('Every week');
  await drawer.getByRole('button', { name: 'Friday' }).press('Space');
  await drawer.getByRole('button', { name: 'Publish' }).press('Enter');
  await expect(office.getByText('Amara Okafor is double-booked on Fri 11 Jun')).toBeVisible();
  await expect(school).toContainText(['Not on phone', 'Double-booked']);
  await expectAccessible(office);

  await school.last().click();
  await expect(drawer.getByText('Amara Okafor is also at Harbour House')).toBeVisible();
  await drawer.getByRole('button', { name: 'Remove Amara Okafor' }).click();
  await drawer.getByRole('combobox', { name: 'People' }).fill('tom');
  await expect(office.getByRole('option', { name: 'Tomasz Nowak' })).toBeVisible();
  await office.keyboard.press('Enter');
  await drawer.getByRole('button', { name: 'Save' }).click();
  await expect(school.last()).toHaveAccessibleName(
    'Fri 11 Jun, 09:00–17:00, Mill Lane School, Tomasz Nowak, Repeats, Not on phone',
  );

  await Promise.all([amara, tomasz].map((person) => succeed(person.get('/shifts'))));
  await expect(office.getByRole('button', { name: '0 Not on phone' })).toBeVisible();

  await office.getByRole('button', { name: 'By site' }).click();
  await office.getByRole('button', { name: 'Next week' }).click();
  await office.getByRole('button', { name: /^Fri 18 Jun.*Amara Okafor/ }).click();
  await drawer.getByRole('button', { name: 'From this date on' }).click();
  await drawer.getByRole('button', { name: 'Cancel shift' }).click();
  await expect(office.getByText('Amara Okafor will be told.')).toBeVisible();
  await office.getByRole('button', { name: 'Cancel shifts' }).click();
  await expect(school.last()).toContainText('Cancelled');

  await office.getByRole('button', { name: 'This week' }).click();
  await expect(office.getByText('7 – 13 Jun 2027')).toBeVisible();
  await office.getByRole('button', { name: 'Copy week' }).click();
  await office.getByRole('button', { name: 'Copy shifts' }).click();
  await expect(office.getByRole('button', { name: /^Fri 18 Jun, 16:00–19:00, Harbour House/ })).toBeVisible();
  await expect(school).toHaveCount(2);
  expect(await succeed(amara.get('/shifts?from=2027-06-24&to=2027-06-25'))).toMatchObject({
    items: [{ status: 'cancelled' }, { status: 'cancelled' }],
  });
});
