import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { REPOSITORY } from '../../dev/settings';
import { axeViolations } from '../support/accessibility';
import { poorControls, rawCodes, strayText } from './faults';
import { settle } from './tour';
import { TOURS } from './tours';

/** The registries import React Native or the DOM, so Node reads them as text. */
async function registered(folder: string, entry: RegExp): Promise<string[]> {
  const files = await readdir(path.join(REPOSITORY, folder));
  const sources = await Promise.all(
    files.map((file) => readFile(path.join(REPOSITORY, folder, file), 'utf8')),
  );
  return [...sources.join('\n').matchAll(entry)].map(([, name]) => name!);
}

test('The tours stop at every screen of the app and every page of the console', async () => {
  const screens = [
    ...(await registered('app/navigation', /\bname(?:: '|=")(?!Tabs")([A-Z]\w+)/g)),
    ...(await registered('console/src/shell', /\bpath: '(\/[\w/-]*)'/g)),
  ];
  expect(screens).toEqual(expect.arrayContaining(['SignIn', 'Home', 'ShiftDetail', '/board']));
  const toured = TOURS.flatMap(({ sights }) => sights.map(({ screen }) => screen));
  expect(screens.filter((screen) => !toured.includes(screen))).toEqual([]);
});

for (const { name, sights, walk } of TOURS) {
  test(`${name}: anyone can read and work each screen`, async ({ browser }) => {
    test.slow();
    await walk(browser, sights, async (page, sight) => {
      await page.emulateMedia({ colorScheme: sights.indexOf(sight) % 2 ? 'dark' : 'light' });
      await settle(page);
      const faults = [
        ...(await axeViolations(page)),
        ...(await rawCodes(page)),
        ...(sight.client === 'app' ? [...(await poorControls(page)), ...(await strayText(page))] : []),
      ];
      expect.soft(faults, sight.name).toEqual([]);
    });
  });
}
