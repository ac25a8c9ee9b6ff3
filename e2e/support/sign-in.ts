import { expect, type Page } from '@playwright/test';
import type { Inbox } from '../../dev/mail/inbox';

/** Does `ask`, and gives the code in the mail that follows. */
export async function mailedCode(inbox: Inbox, email: string, ask: () => Promise<unknown>): Promise<string> {
  const codes = () => inbox.messagesTo(email).flatMap(({ code }) => code ?? []);
  const before = codes().length;
  await ask();
  await expect.poll(() => codes().length, { intervals: [25], timeout: 20_000 }).toBeGreaterThan(before);
  return codes()[0]!;
}

export async function signInOnPhone(page: Page, inbox: Inbox, email: string): Promise<void> {
  await page.getByRole('radio', { name: 'Work email' }).click();
  await page.getByRole('textbox', { name: 'Work email' }).fill(email);
  const code = await mailedCode(inbox, email, () => page.getByRole('button', { name: 'Continue' }).click());
  await page.getByRole('textbox', { name: /code/i }).fill(code);
  await page.getByRole('tab', { name: 'Schedule' }).waitFor();
}
