import type { Permission } from '../../app/device';
import { record, withChange, type PermissionName, type PhoneState, type PhoneStore } from './state';

function outcomeOf({ answers, platform, prompts }: PhoneState, name: PermissionName): Permission {
  if (answers[name] === 'allow') return 'granted';
  // Android lets an app ask a second time. iOS asks once.
  return platform === 'android' && !prompts.includes(name) ? 'askable' : 'denied';
}

/** Shows a system prompt, where the system would, and applies the worker's answer. */
export async function prompt(store: PhoneStore, name: PermissionName): Promise<void> {
  const state = store.getState();
  if (state.permissions[name] !== 'askable' || !state.onScreen) return;
  if (name === 'background' && state.permissions.location !== 'granted') return;
  store.setState(withChange(state, { permissions: { [name]: outcomeOf(state, name) } }));
  record(store, 'prompts', name);
}
