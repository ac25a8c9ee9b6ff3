import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Branding, SignedIn, SignInChallenge } from '@shiftlark/core/account/types';
import { DEFAULT_BRAND_COLOR } from '@shiftlark/core/theme/brand';
import { SECOND_MS } from '@shiftlark/core/time/units';
import { createTurns, ignore, waitAtMost } from '../sync/flow';
import { savedAccountOf, type SavedAccount } from './account';
import { languageOf } from './preferences';
import { decodeRecord, encodeRecord, foldersOf, keysUnder, storedRecord } from './records';
import { openSession, type Phone, type Session } from './session';

/** The longest that a poor connection may hold up the way in or out. */
const PATIENCE_MS = 3 * SECOND_MS;
const SECRET_KEY = 'session';
/** The look until the employer's has been fetched. If that fails, the next sync brings it. */
const UNBRANDED = { logoUrl: null, primaryColor: DEFAULT_BRAND_COLOR };

export type AuthState =
  | { status: 'loading' }
  /** `expired`: the worker did not ask for it, and whatever they had queued is waiting for them. */
  | { status: 'signed_out'; expired: boolean }
  | { status: 'branding'; branding: Branding }
  | { status: 'signed_in'; session: Session };

export interface AuthActions {
  /** Finds the workspace and, given an e-mail, sends a code to it. */
  lookUp: (who: { companyCode?: string; email?: string }) => Promise<SignInChallenge>;
  verify: (answer: { challengeId: string; code: string }) => Promise<void>;
  /** Stops the route and clears the saved reads. It keeps the outbox, and is not a clock-out. */
  signOut: () => Promise<void>;
}

export interface Auth extends AuthActions {
  store: StoreApi<AuthState>;
  session(): Session | null;
  /** Opens the saved session, unless that has been done. After a failure to read it, the next call tries again. */
  restore(): Promise<void>;
}

/** The token is kept with its owner's id, so that no mishap can pair it with another account's outbox. */
interface Secret {
  userId: string;
  token: string;
}

export function createAuth(phone: Phone): Auth {
  const { device, publicApi, preferences } = phone;
  const { storage, secrets, files } = device;
  const store = createStore<AuthState>(() => ({ status: 'loading' }));
  const show = (state: AuthState): void => store.setState(state, true);
  // iOS keeps secrets through a reinstall and this record does not survive one, so a token counts only with it.
  const signedIn = storedRecord<{ userId: string }>(storage, 'signed-in');
  const inTurn = createTurns();
  let current: Session | null = null;
  let isRestored = false;

  async function open(account: SavedAccount, readToken: () => Promise<string>): Promise<Session> {
    const onExpired = (session: Session): void => void inTurn(() => close(session, { expired: true }));
    const session = await openSession(phone, account, { readToken, onExpired });
    current = session;
    isRestored = true;
    session.start();
    return session;
  }

  /** The token goes first, so a launch after a kill halfway through finds it missing and finishes the job. */
  async function erase(userId: string): Promise<void> {
    const { cache } = foldersOf(userId);
    await secrets.remove(SECRET_KEY).catch(device.reportCrash);
    await device.notifications.cancelAll().catch(device.reportCrash);
    await keysUnder(storage, cache)
      .then((keys) => storage.remove(keys))
      .catch(device.reportCrash);
    await files.remove(cache).catch(device.reportCrash);
  }

  async function close(session: Session, { expired }: { expired: boolean }): Promise<void> {
    if (session !== current) return;
    current = null;
    await session.end();
    await erase(session.userId);
    if (!expired) await signedIn.clear().catch(ignore);
    show({ status: 'signed_out', expired });
  }

  async function restore(): Promise<AuthState> {
    const userId = (await signedIn.read())?.userId;
    if (!userId) {
      await secrets.remove(SECRET_KEY).catch(ignore);
      return { status: 'signed_out', expired: false };
    }

    async function readSecret(): Promise<string | null> {
      const secret = decodeRecord<Secret>(await secrets.get(SECRET_KEY));
      return secret && secret.userId === userId ? secret.token : null;
    }
    const [account, token] = await Promise.all([
      savedAccountOf(device, userId).read(),
      readSecret().catch(ignore),
    ]);
    if (!account || token === null) {
      await erase(userId);
      return { status: 'signed_out', expired: true };
    }
    // A token that cannot be read just now is no reason to sign anyone out.
    return {
      status: 'signed_in',
      session: await open(account, async () => token ?? (await readSecret()) ?? ''),
    };
  }

  return {
    store,
    session: () => current,

    restore: () =>
      inTurn(async () => {
        if (isRestored) return;
        try {
          show(await restore());
          isRestored = true;
        } catch (error) {
          show({ status: 'signed_out', expired: true });
          throw error;
        }
      }),

    lookUp: (who) =>
      publicApi.post('/auth/lookup', { ...who, language: languageOf(preferences.getState(), device) }),

    async verify(answer) {
      const { token, user, workspace } = await publicApi.post<SignedIn>('/auth/verify', answer);
      const account = { user, workspace: { ...workspace, ...UNBRANDED }, syncedAtMs: null };
      await inTurn(async () => {
        if (current) await close(current, { expired: false });
        // With no room to remember the sign-in it still holds until the app closes, and lets the outbox empty.
        await signedIn
          .write({ userId: user.id })
          .then(() => savedAccountOf(device, user.id).write(account))
          .then(() => secrets.set(SECRET_KEY, encodeRecord({ userId: user.id, token } satisfies Secret)))
          .catch(ignore);

        const session = await open(account, () => Promise.resolve(token));
        show({ status: 'branding', branding: workspace });
        await waitAtMost(PATIENCE_MS, session.account.loadBranding());
        show({ status: 'signed_in', session });
      });
    },

    signOut: () =>
      inTurn(async () => {
        const session = current;
        if (!session) return;
        await session.tracker.stop();
        const lastWords = waitAtMost(PATIENCE_MS / 2, session.outbox.flush()).then(() =>
          session.api.post('/auth/sign-out'),
        );
        await waitAtMost(PATIENCE_MS, lastWords);
        await close(session, { expired: false });
      }),
  };
}
