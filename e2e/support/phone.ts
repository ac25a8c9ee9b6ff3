import { expect, type Locator, type Page } from '@playwright/test';
import type { ClockEvent } from '@shiftlark/core/attendance/types';
import { succeed } from '../../dev/testing/client';
import type { Person } from '../../dev/testing/company';

/** The Monday of the week in which every story starts. */
const STORY_WEEK = '2027-06-07';

type PhoneState = ReturnType<Window['phone']['state']>;

export function button(phone: Page, name: string | RegExp): Locator {
  return phone.getByRole('button', { name, exact: true });
}

/** For a card or a tile, whose name is all the text inside it. */
export function buttonWith(phone: Page, text: string): Locator {
  return phone.getByRole('button', { name: text });
}

/** Screens lower in the stack and other tabs stay mounted, so this looks only at the one in front. */
export function words(phone: Page, text: string | RegExp): Locator {
  return phone.getByText(text, { exact: true }).and(phone.locator(':not([aria-hidden="true"] *)'));
}

export async function tap(phone: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await button(phone, name).click();
}

export function openTab(phone: Page, name: string): Promise<void> {
  return phone.getByRole('tab', { name }).click();
}

export async function sees(phone: Page, ...texts: (string | RegExp)[]): Promise<void> {
  for (const text of texts) await expect(words(phone, text).first()).toBeVisible();
}

export function stateOf<Part extends keyof PhoneState>(phone: Page, part: Part): Promise<PhoneState[Part]> {
  return phone.evaluate(() => window.phone.state()).then((state) => state[part]);
}

export function notificationsOn(phone: Page): Promise<ReturnType<Window['phone']['notifications']>> {
  return phone.evaluate(() => window.phone.notifications());
}

export async function pinnedNotifications(phone: Page): Promise<string[]> {
  return (await notificationsOn(phone)).flatMap(({ pinned, title }) => (pinned ? title : []));
}

export function timesheetOf(worker: Person): Promise<{ workedMinutes: number; clockEvents: ClockEvent[] }> {
  return succeed(worker.get(`/timesheets/${STORY_WEEK}`));
}
