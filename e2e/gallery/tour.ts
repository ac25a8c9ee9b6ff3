import { expect, test, type Browser, type Page } from '@playwright/test';
import type { Change } from '../../dev/stand-ins/state';
import { startTestServer, type TestServer } from '../../dev/testing/server';
import { CONSOLE_BUILD, serveApp } from '../support/builds';
import { button, words } from '../support/phone';
import { Scene, setPhone, STORY_START } from '../support/scene';

export interface Venue {
  server: TestServer;
  scene: Scene;
}

/** `page` is the phone or console in front. A step may put another there. */
type Hands<Cast> = Venue & Cast & { page: Page };

/** Words press the button of that name. */
export type Step<Cast = unknown> = string | RegExp | ((hands: Hands<Cast>) => unknown);

/**
 * A route of the app or a path of the console, the state that it is in, words that show only once it is ready, and the
 * steps from the stop before.
 */
export type Stop<Cast = unknown> = [screen: string, state: string, shows: string | RegExp, ...Step<Cast>[]];

export interface Sight {
  screen: string;
  name: string;
  client: 'app' | 'console';
}

export interface Tour {
  name: string;
  sights: Sight[];
  /** Walks as far as the last of `wanted`, and hands each of those to `visit`. */
  walk(browser: Browser, wanted: Sight[], visit: (page: Page, sight: Sight) => Promise<void>): Promise<void>;
}

export const choose =
  (role: 'tab' | 'radio' | 'checkbox' | 'link', name: string | RegExp): Step =>
  ({ page }) =>
    page.getByRole(role, { name }).first().click();

export const type =
  (name: string, text: string): Step =>
  ({ page }) =>
    page.getByLabel(name).last().fill(text);

export const phoneIs =
  (change: Change): Step =>
  ({ page }) =>
    setPhone(page, change);

export const open =
  (path: string): Step =>
  ({ page }) =>
    page.goto(`/console${path}`);

export const openRow =
  (name: string | RegExp): Step =>
  ({ page }) =>
    page.getByRole('row', { name }).getByRole('button').first().click();

/** Waits until the pictures have loaded and nothing has moved for a few frames. */
export function settle(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await document.fonts.ready;
    let [before, stillFrames] = ['', 0];
    while (stillFrames < 3) {
      await new Promise(requestAnimationFrame);
      const parts = document.querySelectorAll('button, h1, h2, img, canvas, tr');
      const now = JSON.stringify([...parts].map((part) => part.getBoundingClientRect()));
      const loaded = [...document.images].every((image) => image.complete || image.loading === 'lazy');
      stillFrames = loaded && now === before ? stillFrames + 1 : 0;
      before = now;
    }
  });
}

/** Each tour has a server and a database of its own, which `setUp` fills. */
export function tour<Cast>(
  name: string,
  setUp: (venue: Venue) => Promise<Cast & { page: Page }>,
  stops: Stop<NoInfer<Cast>>[],
): Tour {
  const sights = stops.map(([screen, state]): Sight => ({
    screen,
    name: `${screen}, ${state}`,
    client: screen.startsWith('/') ? 'console' : 'app',
  }));

  async function reach(hands: Hands<Cast>, [, , shows, ...steps]: Stop<Cast>): Promise<void> {
    for (const step of steps) {
      // Of two buttons with one name, the later is in the sheet or dialog on top.
      await (typeof step === 'function' ? step(hands) : button(hands.page, step).last().click());
    }
    await words(hands.page, shows).filter({ visible: true }).first().waitFor();
    await hands.page.mouse.move(0, 0);
    await settle(hands.page);
  }

  return {
    name,
    sights,
    async walk(browser, wanted, visit) {
      const app = await serveApp();
      const server = await startTestServer({ consoleDir: CONSOLE_BUILD, env: { CORS_ORIGINS: app.url } });
      const scene = new Scene(browser, server, app.url);
      try {
        server.clock.runFrom(STORY_START);
        const hands = { server, scene, ...(await setUp({ server, scene })) };
        const way = sights.slice(0, sights.findLastIndex((sight) => wanted.includes(sight)) + 1);
        for (const [index, sight] of way.entries()) {
          await test.step(sight.name, async () => {
            await reach(hands, stops[index]!);
            if (wanted.includes(sight)) await visit(hands.page, sight);
          });
        }
        expect(scene.errors).toEqual([]);
      } finally {
        await scene.close();
        await server.stop();
        app.stop();
      }
    },
  };
}
