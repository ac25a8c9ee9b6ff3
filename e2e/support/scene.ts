import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { CONSOLE_HEADERS } from '@shiftlark/core/http';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import type { Change } from '../../dev/stand-ins/state';
import type { TestServer } from '../../dev/testing/server';
import { mailedCode, signInOnPhone } from './sign-in';

/** 10:00 in London on a Wednesday. Every story starts here, whenever it is run. */
export const STORY_START = '2027-06-09T10:00:00+01:00';

const SMALL_PHONE = { width: 360, height: 640 };
const LAPTOP = { width: 1280, height: 800 };
const ALL_GRANTED = {
  location: 'granted',
  background: 'granted',
  camera: 'granted',
  notifications: 'granted',
} as const;

/** Changes what the phone's stand-ins report: position, permissions, signal and so on. */
export function setPhone(page: Page, change: Change): Promise<void> {
  return page.evaluate((to) => window.phone.set(to), change);
}

/** The phones and consoles of one story, all on the server's clock. */
export class Scene {
  /** Uncaught errors of every page. */
  readonly errors: string[] = [];
  private readonly contexts: BrowserContext[] = [];

  constructor(
    private readonly browser: Browser,
    private readonly server: Pick<TestServer, 'url' | 'clock' | 'inbox'>,
    private readonly appUrl: string,
  ) {}

  /** Opens the app on a new phone that has granted every permission, and signs `person` in if given. */
  async phone(
    person?: { email: string },
    state: Change = {},
    options: BrowserContextOptions = {},
  ): Promise<Page> {
    const page = await this.newPage({ viewport: SMALL_PHONE, ...options });
    await page.goto(`${this.appUrl}/?${new URLSearchParams({ phone: 'test', server: this.server.url })}`);
    await page.waitForFunction(() => 'phone' in window);
    await setPhone(page, { ...state, permissions: { ...ALL_GRANTED, ...state.permissions } });
    if (person) await signInOnPhone(page, this.server.inbox, person.email);
    return page;
  }

  /** Opens a page of the console, signed in as `admin` if given. */
  async console(admin?: { email: string }, path = '/', options: BrowserContextOptions = {}): Promise<Page> {
    const page = await this.newPage({ viewport: LAPTOP, baseURL: this.server.url, ...options });
    if (admin) {
      const post = (route: string, data: object) =>
        page.request.post(route, { data, headers: CONSOLE_HEADERS, failOnStatusCode: true });
      let challengeId = '';
      const code = await mailedCode(this.server.inbox, admin.email, async () => {
        ({ challengeId } = await (await post('/auth/lookup', { email: admin.email })).json());
      });
      await post('/auth/console', { challengeId, code });
    }
    await page.goto(`/console${path}`);
    return page;
  }

  /** Moves the server's clock and every browser's forward together. */
  async pass(minutes: number): Promise<void> {
    this.server.clock.advance(minutes * MINUTE_MS);
    await Promise.all(this.contexts.map(({ clock }) => clock.fastForward(minutes * MINUTE_MS)));
  }

  async close(): Promise<void> {
    await Promise.all(this.contexts.splice(0).map((context) => context.close()));
  }

  private async newPage(options: BrowserContextOptions): Promise<Page> {
    const context = await this.browser.newContext({
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      reducedMotion: 'reduce',
      ...options,
    });
    this.contexts.push(context);
    await context.clock.install({ time: this.server.clock.now() });
    const page = await context.newPage();
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    return page;
  }
}
