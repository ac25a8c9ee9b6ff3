import { succeed } from '../../dev/testing/client';
import { expectAccessible } from '../support/accessibility';
import { answer, frontButton, press } from '../support/office';
import { expect, test } from '../support/test';

test('Helen loses nothing that she typed, signs out a lost phone and records a leaver', async ({
  company,
  scene,
}) => {
  const lukasz = await company.hire('Łukasz Wiśniewski');
  const others = Array.from(
    { length: 300 },
    (_, index) => `w${index}@example.com,Aaron,No${1000 + index},operative`,
  );
  const content = Buffer.from(['email,first name,last name,role', ...others].join('\n'));
  await succeed(company.admin.upload('/employer/imports/people', {}, { content, name: 'people.csv' }));
  const page = await scene.console(company.admin, '/people');
  const opener = page.getByRole('button', { name: 'Łukasz Wiśniewski' });
  const payrollId = page.getByRole('textbox', { name: 'Payroll ID' });

  await test.step('a long list draws only the rows in view, and is searched without accents', async () => {
    await expect(page.getByText('Aaron No1000')).toBeVisible();
    expect(await page.getByRole('row').count()).toBeLessThan(50);
    await page.keyboard.press('End');
    await expect(page.getByText('Aaron No1299')).toBeInViewport();
    await page.getByRole('searchbox').fill('lukasz wis');
    await expect(page.getByRole('row')).toHaveCount(2);
    await expect(page).toHaveURL(/search=lukasz\+wis/);
  });

  await test.step('Escape, Back and a lost connection keep what was typed', async () => {
    await opener.press('Enter');
    await payrollId.fill('B-117');
    await page.keyboard.press('Escape');
    await frontButton(page, 'Keep editing').press('Enter');
    await expect(payrollId).toBeFocused();
    await page.evaluate(() => history.back());
    await frontButton(page, 'Keep editing').press('Enter');

    await page.context().setOffline(true);
    await press(page, 'Save');
    await expect(page.getByRole('alert')).toContainText('Shiftlark could not be reached');
    await expect(page.getByText('Connection lost.')).toBeVisible();
    await expectAccessible(page);
    await page.context().setOffline(false);
    await press(page, 'Save');
    await expect(opener).toBeFocused();
    await expect(page.getByRole('cell', { name: 'B-117' })).toBeVisible();
    await expect(page.getByText('Connection lost.')).toBeHidden();
  });

  await test.step('a lost phone is shut out, and a leaver moves to their own list', async () => {
    await opener.press('Enter');
    await press(page, 'Sign out a lost phone');
    await answer(page, 'Sign Łukasz out everywhere?', 'Sign out');
    await expect(page.getByText('Łukasz Wiśniewski is signed out')).toBeVisible();
    expect((await lukasz.get('/me')).status).toBe(401);
    await press(page, 'Mark as leaver');
    await answer(page, 'left?', 'Mark as leaver');
    await expect(frontButton(page, 'Bring back')).toBeVisible();
    await press(page, 'Close');
    await press(page, 'Leavers 1');
    await expect(opener).toBeVisible();
  });

  await test.step('the last administrator cannot be removed', async () => {
    await page.getByRole('searchbox').fill('helen');
    await press(page, 'Administrators 1');
    await page.getByRole('button', { name: 'Helen Marsh' }).click();
    await page.getByRole('checkbox', { name: 'Administrator' }).uncheck();
    await press(page, 'Save');
    await expect(page.getByRole('alert')).toContainText('This is the only administrator');
    await press(page, 'Close');
    await press(page, 'Discard');
    await expect(page.getByRole('button', { name: 'Helen Marsh' })).toBeFocused();
  });
});
