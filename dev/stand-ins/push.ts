import type { Alert, AlertContent, AlertDetails } from '@shiftlark/core/alerts/types';
import type { Shift } from '@shiftlark/core/rota/types';
import type { Device } from '../../app/device';
import { Listeners } from './process';

export type ScriptedAlert = AlertContent & Partial<Pick<Alert, 'id' | 'userId'>>;

export type Script = (shift: Shift) => ScriptedAlert;

const factsOf = ({ site, start, end }: Shift): AlertDetails['shift_new'] => ({
  count: 1,
  siteName: site.name,
  start,
  end,
});

/** What the workbench and a development build's menu offer. */
export const SCRIPTS: Record<string, Script> = {
  'Push a new shift': (shift) => ({ type: 'shift_new', refId: shift.id, details: factsOf(shift) }),
  'Push a change': (shift) => ({
    type: 'shift_changed',
    refId: shift.id,
    details: { ...factsOf(shift), changes: ['instructions'] },
  }),
};

interface ScriptedPush {
  /** Delivers scripted alerts beside those from the app's own socket. */
  gateway: Device['push'];
  /** The session that the app has registered, if any. */
  token(): string | null;
  /** Says whether anyone was signed in to receive it. */
  emit(alert: ScriptedAlert): boolean;
}

export function scriptedPush(phone: Pick<Device, 'now' | 'newId'>): ScriptedPush {
  const receivers = new Listeners<Alert>();
  let registered: string | null = null;
  return {
    token: () => registered,
    gateway: (socketFed) => ({
      register(token) {
        registered = token;
        return socketFed.register(token);
      },
      onMessage(receive) {
        const stops = [receivers.add(receive), socketFed.onMessage(receive)];
        return () => stops.forEach((stop) => stop());
      },
    }),
    emit(alert) {
      if (!registered) return false;
      const createdAt = new Date(phone.now()).toISOString();
      receivers.emit({ id: phone.newId(), userId: phone.newId(), createdAt, read: false, ...alert });
      return true;
    },
  };
}
