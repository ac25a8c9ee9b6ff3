import type { WorkerShift } from '@shiftlark/core/rota/types';
import { DAY_MS, MINUTE_MS } from '@shiftlark/core/time/units';
import { localTimeOf } from '@shiftlark/core/time/zone';
import type { LocalNotification } from '../device';
import type { SessionBase } from '../store/session';
import type { Work } from '../store/work';
import { coalesced, ignore, onAbort } from '../sync/flow';
import type { Tracker } from '../tracking/tracker';
import { channelOf, isPushEnabled } from './channels';

const BEFORE_START_MS = 30 * MINUTE_MS;
const AFTER_END_MS = 15 * MINUTE_MS;
/** Android keeps at most 50. */
const MAX_REMINDERS = 40;

type Reminder = LocalNotification & { atMs: number };

const idOf = (shift: WorkerShift, edge: 'start' | 'end'): string => `${edge}-${shift.id}`;
const isAwaited = (shift: WorkerShift): boolean =>
  shift.status !== 'cancelled' && shift.clockEvents.length === 0;

/** The reminders that may be showing and are no longer true. */
function outdatedIds({ clock }: SessionBase, work: Work): string[] {
  const nowMs = clock.now();
  const workingId = work.duty()?.shift.id;
  return work.store
    .getState()
    .shifts.filter(
      ({ start, end }) => Date.parse(start) - BEFORE_START_MS <= nowMs && nowMs < Date.parse(end) + DAY_MS,
    )
    .filter((shift) => !isAwaited(shift))
    .flatMap((shift) => {
      const isOver = shift.id !== workingId && nowMs >= Date.parse(shift.end) + AFTER_END_MS;
      return [idOf(shift, 'start'), ...(isOver ? [idOf(shift, 'end')] : [])];
    });
}

function planReminders(session: SessionBase, work: Work): Reminder[] {
  const { clock, i18n, account } = session;
  if (!isPushEnabled(session)) return [];

  const dueMs = (shift: WorkerShift, edge: 'start' | 'end'): number =>
    Date.parse(shift[edge]) + (edge === 'start' ? -BEFORE_START_MS : AFTER_END_MS);
  const working = work.duty()?.shift;
  const coming = work.store.getState().shifts.filter(isAwaited);

  // Most of a rota is the same site at the same time, and this runs while the worker waits for a clock-in's result.
  const channel = channelOf(i18n, 'reminders');
  const worded = new Map<string, { title: string; body: string }>();

  return [
    ...(working ? [{ shift: working, edge: 'end' as const }] : []),
    ...coming.map((shift) => ({ shift, edge: 'start' as const })),
  ]
    .filter(({ shift, edge }) => dueMs(shift, edge) > clock.now())
    .slice(0, MAX_REMINDERS)
    .map(({ shift, edge }) => {
      const facts = { site: shift.site.name, time: localTimeOf(shift[edge], account.getState().zone) };
      const key = `${edge} ${facts.time} ${facts.site}`;
      const words = worded.get(key) ?? {
        title: i18n.t(`notifications.reminders.${edge}.title`, facts),
        body: i18n.t(`notifications.reminders.${edge}.body`, facts),
      };
      worded.set(key, words);
      return {
        id: idOf(shift, edge),
        ...words,
        channel,
        target: { screen: 'shift', id: shift.id },
        atMs: dueMs(shift, edge) - (clock.offsetMs() ?? 0),
      };
    });
}

/** Keeps a reminder set before each coming shift, and one after the end of the shift being worked. */
export function keepReminders(session: SessionBase, work: Work, tracker: Tracker): void {
  const { device, account, preferences, outbox, signal } = session;
  const withdrawn = new Set<string>();
  let lastPlan: string | null = null;
  let wasEnabled = isPushEnabled(session);

  const rebuild = coalesced(async () => {
    if (signal.aborted) return;
    for (const id of outdatedIds(session, work)) {
      if (!withdrawn.has(id)) device.notifications.cancel(id).catch(ignore);
      withdrawn.add(id);
    }
    wasEnabled = isPushEnabled(session);
    const reminders = planReminders(session, work);
    const plan = JSON.stringify(reminders);
    if (plan === lastPlan) return;
    await device.notifications.setReminders(reminders).then(() => (lastPlan = plan), device.reportCrash);
  });

  onAbort(
    signal,
    work.store.subscribe(rebuild),
    // The automatic clock-out comes with time alone, which only the tracker watches.
    tracker.health.subscribe(({ route }, before) => route !== before.route && rebuild()),
    account.subscribe(rebuild),
    preferences.subscribe(rebuild),
    outbox.store.subscribe(() => {
      if (isPushEnabled(session) !== wasEnabled) void rebuild();
    }),
  );
  void rebuild();
}
