import type { Page } from '@shiftlark/core/http';
import type { WorkerShift } from '@shiftlark/core/rota/types';
import { addDays } from '@shiftlark/core/time/calendar';
import { localDateOf, toMs } from '@shiftlark/core/time/zone';
import type { FakePhone } from './phone';

const PATIENCE_MS = 2000;

function isBeingWorked({ status, clockEvents }: WorkerShift): boolean {
  const last = [...clockEvents].sort((a, b) => toMs(a.effectiveAt) - toMs(b.effectiveAt)).at(-1);
  return status === 'in_progress' && last !== undefined && last.type !== 'out';
}

/** The shift that the phone's user is working, or else their next. Null too when the server cannot say. */
export async function fetchNextShift(serverUrl: string, token: string | null): Promise<WorkerShift | null> {
  if (!token) return null;
  const today = localDateOf(Date.now(), 'UTC');
  const page = await fetch(`${serverUrl}/shifts?from=${addDays(today, -2)}&to=${addDays(today, 7)}`, {
    headers: { authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(PATIENCE_MS),
  })
    .then((reply) => (reply.ok ? (reply.json() as Promise<Page<WorkerShift>>) : null))
    .catch(() => null);
  const shifts = page?.items.sort((a, b) => toMs(a.start) - toMs(b.start)) ?? [];
  const toCome = shifts.filter(({ status, end }) => status !== 'cancelled' && toMs(end) > Date.now());
  return (
    shifts.find(isBeingWorked) ?? toCome.find(({ status }) => status !== 'completed') ?? toCome[0] ?? null
  );
}

export async function followNextShift(serverUrl: string, phone: FakePhone): Promise<void> {
  const shift = await fetchNextShift(serverUrl, phone.pushToken());
  if (shift) phone.set({ site: { lat: shift.site.lat, lng: shift.site.lng } });
}
