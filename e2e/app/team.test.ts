import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { succeed } from '../../dev/testing/client';
import { sendPhoto } from '../../dev/testing/photos';
import { expectAccessible } from '../support/accessibility';
import { shoot } from '../support/camera';
import { buttonWith, openTab } from '../support/phone';
import { setPhone } from '../support/scene';
import { expect, test } from '../support/test';
const shown = (phone: Page, text: string | RegExp) =>
  phone.getByText(text, { exact: true }).filter({ visible: true });

async function write(phone: Page, text: string) {
  await phone.getByRole('textbox', { name: 'Message' }).fill(text);
  await buttonWith(phone, 'Send').click();
  await expect(shown(phone, text)).toBeVisible();
}

test('Check 9, issue report: it reaches the supervisor’s thread with its photo, open until she resolves it', async ({
  company,
  scene,
}) => {
  const dana = await company.hire('Dana Whitfield', { role: 'supervisor' });
  const amara = await company.hire('Amara Okafor', { supervisorId: dana.id });
  await company.addShift([amara]);
  const [worker, supervisor] = await Promise.all([scene.phone(amara), scene.phone(dana)]);

  await buttonWith(worker, 'Quay Street').click();
  await buttonWith(worker, 'Report issue').click();
  await worker.getByRole('radio', { name: 'Damage' }).click();
  await worker.getByRole('textbox', { name: 'Description' }).fill('The kitchen tap is leaking.');
  await buttonWith(worker, 'Back').click();
  await buttonWith(worker, 'Keep writing').click();
  await shoot(worker, 'Add photo');
  await expect(buttonWith(worker, 'Remove photo')).toBeVisible();
  await buttonWith(worker, 'Send report').click();

  await openTab(supervisor, 'Chat, 1 unread');
  await supervisor.getByRole('radio', { name: 'Issues' }).click();
  await buttonWith(supervisor, 'Open chat').click();
  await expect(supervisor.getByRole('heading', { name: 'Amara Okafor' })).toBeVisible();
  for (const text of ['The kitchen tap is leaking.', 'Harbour House', 'Open'])
    await expect(shown(supervisor, text)).toBeVisible();
  await expect(buttonWith(supervisor, 'Issue photo').locator('img')).toHaveJSProperty('naturalWidth', 320);
  await expectAccessible(supervisor);

  await buttonWith(supervisor, 'Acknowledge').click();
  await expect(shown(worker, 'Acknowledged')).toBeVisible();
  await buttonWith(supervisor, 'Resolve').click();
  await expect(shown(worker, 'Dana Whitfield resolved the report at Harbour House.')).toBeInViewport();
});

test('Check 12, supervisor status: a late worker shows as clocked in at the site once she is', async ({
  company,
  scene,
  server,
}) => {
  const dana = await company.hire('Dana Whitfield', { role: 'supervisor' });
  const amara = await company.hire('Amara Okafor', { supervisorId: dana.id });
  const shift = await company.addShift([amara], {
    start: server.clock.inMinutes(-5),
    tasks: [{ title: 'Mop' }],
  });
  const [worker, supervisor] = await Promise.all([
    scene.phone(amara, { position: shift.site }),
    scene.phone(dana),
  ]);
  await buttonWith(supervisor, 'Team status').click();
  const row = buttonWith(supervisor, 'Amara Okafor');
  await expect(row).toContainText('Late');

  await buttonWith(worker, 'Clock in').click();
  await expect(row).toContainText(/Harbour House, since 10:0\d.*Clocked in/);
  await expect(row).not.toContainText('Late');

  await row.click();
  await buttonWith(supervisor, 'Shifts and photos').click();
  await expect(shown(supervisor, 'Tasks done: 0 of 1')).toBeVisible();
  const tick = { id: randomUUID(), shiftId: shift.id, taskId: shift.tasks[0]!.id, done: true };
  await succeed(amara.post('/task-ticks', { ...tick, deviceAt: server.clock.inMinutes(0) }));
  await expect(shown(supervisor, 'Tasks done: 1 of 1')).toBeVisible();
  await succeed(sendPhoto(amara, { shiftId: shift.id, kind: 'after' }));
  await expect(buttonWith(supervisor, 'After photo')).toBeVisible();

  await buttonWith(supervisor, 'Back').click();
  await row.click();
  await supervisor.getByRole('dialog').getByRole('button', { name: 'After photo' }).click();
  await expect(supervisor.getByRole('heading', { name: 'After photo' })).toBeVisible();
  await expect(supervisor.getByRole('dialog')).toBeHidden();
});

test('a chat started offline arrives once and in order, is read from its alert, and history pages back', async ({
  company,
  scene,
  server,
}) => {
  const dana = await company.hire('Dana Whitfield', { role: 'supervisor' });
  const amara = await company.hire('Amara Okafor');
  const ben = await company.hire('Ben Itō', { supervisorId: dana.id });
  const [hers, his] = await Promise.all([scene.phone(amara), scene.phone(ben)]);
  const lines = ['Cześć 👋 <b>Ben</b>', 'Have you got the key?'] as const;

  await openTab(hers, 'Chat');
  await buttonWith(hers, 'New message').click();
  await expect(buttonWith(hers, 'Dana Whitfield')).toBeVisible();
  await setPhone(hers, { signal: false });
  await hers.getByLabel('Search by name').fill('ito');
  await expect(buttonWith(hers, 'Dana Whitfield')).toBeHidden();
  await buttonWith(hers, 'Ben Itō').click();
  for (const line of lines) await write(hers, line);
  await expect(shown(hers, 'Queued')).toHaveCount(2);
  await setPhone(hers, { signal: true });
  await expect(shown(hers, 'Sent')).toHaveCount(2);

  await expect(his.getByRole('tab', { name: 'Chat, 2 unread' })).toBeVisible();
  await buttonWith(his, 'Unread alerts: 1').click();
  await buttonWith(his, 'Amara Okafor').click();
  await expect(shown(hers, 'Read')).toHaveCount(2);
  const topOf = async (line: string) => (await shown(his, line).boundingBox())!.y;
  await expect.poll(async () => (await topOf(lines[1])) - (await topOf(lines[0]))).toBeGreaterThan(0);
  await buttonWith(his, 'On my way').click();
  await expect(shown(his, 'Read')).toBeVisible();
  const rung = await his.evaluateHandle(() => {
    const steps: string[] = [];
    window.phone.onStep((step) => steps.push(step));
    return steps;
  });
  await write(hers, 'Thank you');
  await expect(shown(hers, 'Read')).toHaveCount(3);
  expect(await rung.jsonValue()).not.toContain('after notifications.show');

  await buttonWith(his, 'Back').click();
  await buttonWith(his, 'Back').click();
  await his.getByRole('tab', { name: 'Chat', exact: true }).click();
  for (let count = 1; count <= 45; count++) {
    const notice = { id: randomUUID(), threadId: dana.id, text: `Notice ${count} $t(chat.all) {{name}}` };
    await succeed(dana.post('/messages', { ...notice, deviceAt: server.clock.inMinutes(0) }));
  }
  await shown(his, 'Dana: Notice 45 $t(chat.all) {{name}}').click();
  await expect(shown(his, /^Notice 45 /)).toBeInViewport();
  const aboveKeyboard = { width: his.viewportSize()!.width, height: 340 };
  await his.setViewportSize(aboveKeyboard);
  await expect(shown(his, /^Notice 45 /)).toBeInViewport();
  await shown(his, /^Notice 45 /).hover();
  await expect(async () => {
    await his.mouse.wheel(0, -5000);
    await expect(shown(his, /^Notice 1 /)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
});
