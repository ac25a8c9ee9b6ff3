import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Account, Branding } from '@shiftlark/core/account/types';
import { usableZone } from '@shiftlark/core/time/zone';
import type { Api } from '../api/client';
import type { Device } from '../device';
import { coalesced, ignore } from '../sync/flow';
import { foldersOf, storedRecord, type StoredRecord } from './records';

export interface SavedAccount extends Account {
  syncedAtMs: number | null;
}

export interface AccountState extends SavedAccount {
  /** The workspace's zone, in a form that this phone's engine is known to accept. */
  zone: string;
  logoUri: string | null;
}

export interface AccountStore extends StoreApi<AccountState> {
  /** Fetches the person and the workspace again, and saves them. */
  refresh(): Promise<void>;
  loadBranding(): Promise<void>;
  markSynced(atMs: number): void;
}

export function savedAccountOf(device: Device, userId: string): StoredRecord<SavedAccount> {
  return storedRecord(device.storage, `${foldersOf(userId).cache}/account`);
}

/** A new logo has a new address, so a name made from the address says whether the saved file is current. */
function logoFileOf({ user, workspace }: Account): string | null {
  const name = workspace.logoUrl?.replace(/\W/g, '').slice(-120);
  return name ? `${foldersOf(user.id).cache}/logo/${name}.png` : null;
}

export async function openAccount(
  saved: SavedAccount,
  { device, api, publicApi, signal }: { device: Device; api: Api; publicApi: Api; signal: AbortSignal },
): Promise<AccountStore> {
  async function savedLogoUri(account: Account): Promise<string | null> {
    const file = logoFileOf(account);
    return file && device.files.uriOf(file).catch(() => null);
  }

  const logoUri = await savedLogoUri(saved);
  const store = createStore<AccountState>(() => ({ ...saved, zone: usableZone(saved.workspace), logoUri }));

  async function save(): Promise<void> {
    const { user, workspace, syncedAtMs } = store.getState();
    if (signal.aborted) return;
    await savedAccountOf(device, user.id).write({ user, workspace, syncedAtMs }).catch(ignore);
  }

  const saveLogo = coalesced(async () => {
    const account = store.getState();
    const file = logoFileOf(account);
    if (!file || !account.workspace.logoUrl || account.logoUri) return;
    await publicApi.download(account.workspace.logoUrl, file).catch(ignore);
    store.setState({ logoUri: await savedLogoUri(store.getState()) });
  });

  async function adopt({ user, workspace }: Account): Promise<void> {
    const before = store.getState();
    if (shallow(user, before.user) && shallow(workspace, before.workspace)) return;
    const sameLogo = workspace.logoUrl === before.workspace.logoUrl;
    store.setState({
      user,
      workspace,
      zone: usableZone(workspace),
      logoUri: sameLogo ? before.logoUri : null,
    });
    await save();
  }

  return {
    ...store,

    refresh: coalesced(async () => {
      await adopt(await api.get<Account>('/me'));
      void saveLogo();
    }),

    async loadBranding() {
      const branding = await api.get<Branding>('/workspace/branding');
      const { user, workspace } = store.getState();
      await adopt({ user, workspace: { ...workspace, ...branding } });
      await saveLogo();
    },

    markSynced(syncedAtMs) {
      store.setState({ syncedAtMs });
      void save();
    },
  };
}
