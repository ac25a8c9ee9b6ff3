import type { Page } from '@playwright/test';
import { setPhone } from '../support/scene';
import { settle, type Sight } from './tour';

export interface View {
  name: string;
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  textScale?: number;
  /** How many screenfuls to take of whatever scrolls. */
  screenfuls: number;
}

/** Tours are walked in the first. */
export const VIEWS: Record<Sight['client'], [View, ...View[]]> = {
  app: [
    { name: 'small-light', width: 360, height: 640, colorScheme: 'light', textScale: 1, screenfuls: 3 },
    { name: 'small-dark', width: 360, height: 640, colorScheme: 'dark', textScale: 1, screenfuls: 1 },
    { name: 'large-dark', width: 430, height: 932, colorScheme: 'dark', textScale: 1, screenfuls: 1 },
    { name: 'large-light', width: 430, height: 932, colorScheme: 'light', textScale: 1, screenfuls: 1 },
    { name: 'text-200', width: 360, height: 640, colorScheme: 'light', textScale: 2, screenfuls: 4 },
  ],
  console: [
    { name: 'laptop-light', width: 1280, height: 800, colorScheme: 'light', screenfuls: 2 },
    { name: 'laptop-dark', width: 1280, height: 800, colorScheme: 'dark', screenfuls: 1 },
    { name: 'tablet-dark', width: 768, height: 1024, colorScheme: 'dark', screenfuls: 1 },
    // The laptop's window with the browser zoomed to 200%.
    { name: 'zoom-200', width: 640, height: 400, colorScheme: 'light', screenfuls: 3 },
  ],
};

export async function show(page: Page, { width, height, colorScheme, textScale }: View): Promise<void> {
  await Promise.all([page.setViewportSize({ width, height }), textScale && setPhone(page, { textScale })]);
  // react-native-web misses a change of scheme that comes while it is drawing another change.
  await settle(page);
  await page.emulateMedia({ colorScheme });
  await settle(page);
}

/** The tallest thing that scrolls, in the dialog on top if there is one. */
function frontScroller(): Element {
  const dialog = [...document.querySelectorAll('dialog, [role=dialog]')].at(-1);
  const [tallest] = [...(dialog ?? document).querySelectorAll('div:not([aria-hidden="true"] *)')]
    .filter(
      (box) => box.scrollHeight > box.clientHeight && /auto|scroll/.test(getComputedStyle(box).overflowY),
    )
    .sort((a, b) => b.clientHeight - a.clientHeight);
  return tallest ?? dialog ?? document.documentElement;
}

/** False when little more than padding is left to see. */
function scrollOn(box: Element): boolean {
  if (box.scrollHeight - box.scrollTop - box.clientHeight < 48) return false;
  box.scrollTop += box.clientHeight - 24;
  return true;
}

export async function takeShots(page: Page, view: View): Promise<Buffer[]> {
  await show(page, view);
  const scroller = await page.evaluateHandle(frontScroller);
  const top = await scroller.evaluate((box) => box.scrollTop);
  const shots = [await page.screenshot()];
  while (shots.length < view.screenfuls && (await scroller.evaluate(scrollOn))) {
    await settle(page);
    shots.push(await page.screenshot());
  }
  await scroller.evaluate((box, to) => (box.scrollTop = to), top);
  return shots;
}
