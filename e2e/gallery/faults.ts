import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { REPOSITORY } from '../../dev/settings';

/** A translation key starts with the name of its file, as in `signIn.welcome`. */
const KEY_GROUPS = readdirSync(path.join(REPOSITORY, 'app/i18n/locales/en')).map((file) =>
  path.parse(file).name.replace(/-(\w)/g, (_, letter) => letter.toUpperCase()),
);

const RAW_CODE = new RegExp(
  [
    // An API key is listed by its first characters, which can all be letters.
    /\b(?!slk_)[a-z]+(_[a-z]+)+\b/.source,
    `\\b(status|${KEY_GROUPS.join('|')})\\.[a-z]\\w+`,
    /\{\{|\[object|\b(undefined|null|NaN|Invalid Date)\b/.source,
  ].join('|'),
  'g',
);

const LEAST_TARGET_DP = 48;

/** Codes, translation keys and the like, wherever they can be seen or heard. */
export async function rawCodes(page: Page): Promise<string[]> {
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label]')].map(({ ariaLabel }) => ariaLabel);
    return [document.body.innerText, ...labels].join('\n');
  });
  return text.match(RAW_CODE) ?? [];
}

/** The app's controls that have no name, or are too small for a thumb. */
export function poorControls(page: Page): Promise<string[]> {
  return page
    .locator(
      'button, a, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    )
    .and(page.locator(':not([aria-hidden="true"], [aria-hidden="true"] *)'))
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls.flatMap((control) => {
          const name = control.ariaLabel ?? control.innerText;
          const { width, height } = control.getBoundingClientRect();
          if (!/[\p{L}\p{N}]/u.test(name)) return `No name: ${control.outerHTML}`;
          return Math.round(Math.min(width, height)) < least ? `${name}: ${width} by ${height}` : [];
        }),
      LEAST_TARGET_DP,
    );
}

/** Words outside a `Text`, which a browser draws and a phone refuses. react-native-web gives each `Text` a `dir`. */
export function strayText(page: Page): Promise<string[]> {
  return page
    .locator('div:not([dir], [dir=auto] *, [data-testid=site-map] *)')
    .evaluateAll((views) =>
      views
        .flatMap((view) => [...view.childNodes])
        .flatMap((node) => (node instanceof Text && node.data ? `Outside a Text: ${node.data}` : [])),
    );
}
