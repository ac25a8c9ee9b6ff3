import type { Permission } from '../../app/device';
import { record, withChange, type PermissionName, type PhoneState, type PhoneStore } from './state';

function outcomeOf({ answers, platform, prompts }: PhoneState, name: PermissionName): Permission {
  if (answers[name] === 'allow') return 'granted';
  // iOS asks once. Android asks twice, but notifee cannot tell whether it still would.
  return platform === 'android' && name !== 'notifications' && !prompts.includes(name) ? 'askable' : 'denied';
}

/** Shows a system prompt, where the system would, and applies the worker's answer. */
export async function prompt(store: PhoneStore, name: PermissionName): Promise<void> {
  const state = store.getState();
  if (state.permissions[name] !== 'askable' || !state.onScreen) return;
  if (name === 'background' && state.permissions.location !== 'granted') return;
  store.setState(withChange(state, { permissions: { [name]: outcomeOf(state, name) } }));
  record(store, 'prompts', name);
}
