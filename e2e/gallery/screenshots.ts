import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from '@playwright/test';
import { REPOSITORY } from '../../dev/settings';
import { writeContactSheets, type Shot } from './contact-sheets';
import { README_IMAGES, writeReadmeImage } from './readme-images';
import { show, takeShots, VIEWS, type View } from './shots';
import { TOURS } from './tours';

/** `SCREENS='home|/rota'` keeps the stops whose names match. */
const filter = new RegExp(process.env.SCREENS ?? '', 'i');

const slug = (name: string): string => name.toLowerCase().replace('’', '').match(/\w+/g)!.join('-');

for (const { name, sights, walk } of TOURS) {
  const wanted = sights.filter((sight) => filter.test(sight.name));
  if (wanted.length === 0) continue;

  test(name, async ({ browser }) => {
    const folder = path.join(REPOSITORY, 'screenshots', slug(name));
    await rm(folder, { recursive: true, force: true });
    await mkdir(path.join(folder, 'single'), { recursive: true });
    const byView = new Map<View, Shot[]>();
    const forReadme = new Map<string, Buffer[]>();

    await walk(browser, wanted, async (page, sight) => {
      const readmeView = README_IMAGES.find(({ views }) => sight.name in views)?.views[sight.name];
      if (readmeView) forReadme.set(sight.name, await takeShots(page, readmeView));
      for (const view of VIEWS[sight.client]) {
        for (const [index, picture] of (await takeShots(page, view)).entries()) {
          const label = index === 0 ? sight.name : `${sight.name} (${index + 1})`;
          await writeFile(path.join(folder, 'single', `${slug(label)}.${view.name}.png`), picture);
          byView.set(view, [...(byView.get(view) ?? []), { label, picture }]);
        }
      }
      await show(page, VIEWS[sight.client][0]);
    });

    for (const [view, shots] of byView) await writeContactSheets(path.join(folder, view.name), view, shots);
    for (const image of README_IMAGES) {
      const stops = Object.keys(image.views);
      const pictures = stops.flatMap((stop) => forReadme.get(stop) ?? []);
      if (pictures.length === stops.length) await writeReadmeImage(image, pictures);
    }
  });
}
