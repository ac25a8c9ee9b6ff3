import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Language } from '@shiftlark/core/account/types';
import type { Appearance } from '@shiftlark/core/theme/tokens';
import type { Device, KeyValueStore } from '../device';
import { pickLanguage } from '../i18n';
import { ignore } from '../sync/flow';
import { storedRecord } from './records';

interface Chosen {
  appearance: Appearance;
  /** Null follows the phone. */
  language: Language | null;
}

/** Choices that belong to the phone, and so hold before anyone has signed in. */
export interface Preferences extends Chosen {
  setAppearance: (appearance: Appearance) => void;
  setLanguage: (language: Language | null) => void;
}

export interface PreferenceStore extends StoreApi<Preferences> {
  restore(): Promise<void>;
}

export function languageOf({ language }: Chosen, device: Device): Language {
  return language ?? pickLanguage(device.system.languageTags());
}

export function createPreferences(storage: KeyValueStore): PreferenceStore {
  const record = storedRecord<Chosen>(storage, 'preferences');

  function choose(choice: Partial<Chosen>): void {
    store.setState(choice);
    const { appearance, language } = store.getState();
    record.write({ appearance, language }).catch(ignore);
  }

  const store = createStore<Preferences>(() => ({
    appearance: 'system',
    language: null,
    setAppearance: (appearance) => choose({ appearance }),
    setLanguage: (language) => choose({ language }),
  }));

  return { ...store, restore: async () => store.setState((await record.read().catch(() => null)) ?? {}) };
}
