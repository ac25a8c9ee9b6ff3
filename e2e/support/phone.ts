import { expect, type Locator, type Page } from '@playwright/test';
import type { ClockEvent } from '@shiftlark/core/attendance/types';
import { succeed } from '../../dev/testing/client';
import type { Person } from '../../dev/testing/company';

/** The Monday of the week in which every story starts. */
const STORY_WEEK = '2027-06-07';

export function button(phone: Page, name: string | RegExp): Locator {
  return phone.getByRole('button', { name, exact: true });
}

/** Screens lower in the stack and other tabs stay mounted, so this looks only at the one in front. */
export function words(phone: Page, text: string | RegExp): Locator {
  return phone.getByText(text, { exact: true }).and(phone.locator(':not([aria-hidden="true"] *)'));
}

export async function tap(phone: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await button(phone, name).click();
}

export async function sees(phone: Page, ...texts: (string | RegExp)[]): Promise<void> {
  for (const text of texts) await expect(words(phone, text).first()).toBeVisible();
}

export function pinnedNotifications(phone: Page): Promise<string[]> {
  return phone.evaluate(() =>
    window.phone.notifications().flatMap(({ pinned, title }) => (pinned ? title : [])),
  );
}

export function timesheetOf(worker: Person): Promise<{ workedMinutes: number; clockEvents: ClockEvent[] }> {
  return succeed(worker.get(`/timesheets/${STORY_WEEK}`));
}
