import { OPENS_BEFORE_START_MINUTES, type ClockInRefusal } from '@shiftlark/core/attendance/clock-in';
import { toServerClockMs, type DeliveryTimes } from '@shiftlark/core/attendance/effective-time';
import { presentEvent } from '@shiftlark/core/attendance/flags';
import { judgeClockEvent } from '@shiftlark/core/attendance/judge';
import { effectiveMsOf, toEntry } from '@shiftlark/core/attendance/ledger-entry';
import type { ClockEventRequest } from '@shiftlark/core/attendance/schemas';
import type { ClockEvent } from '@shiftlark/core/attendance/types';
import { countWorkedTime, type WorkedTime } from '@shiftlark/core/attendance/worked-time';
import { LIMITS } from '@shiftlark/core/limits';
import type { Context } from '../../context';
import { ApiError, conflict, unprocessable } from '../../http/errors';
import type { Caller } from '../../http/route';
import type { Written } from '../../http/written';
import { readJudgedEvent } from './event-records';
import { planChange } from './ledger-change';
import { readLedger, type LedgerView } from './ledger-read';
import { commitChange } from './ledger-write';
import { trimRoutesEndedAt } from './route-trimming';

const REFUSALS: Record<ClockInRefusal, () => ApiError> = {
  shift_cancelled: () => conflict('shift_cancelled', 'This shift was cancelled, or is no longer yours.'),
  outside_window: () =>
    conflict(
      'outside_window',
      `You can clock in from ${OPENS_BEFORE_START_MINUTES} minutes before the shift until its end.`,
    ),
  already_clocked_in: () => conflict('already_clocked_in', 'You are already clocked in.'),
  reason_required: () =>
    unprocessable('reason_required', 'Your location could not be verified, so a reason is needed.', {
      fields: { overrideReason: `Use at least ${LIMITS.reason.min} characters.` },
    }),
};

interface Recorded extends Written<ClockEvent> {
  time: WorkedTime;
}

function judge(
  caller: Caller,
  view: LedgerView,
  request: ClockEventRequest,
  delivery: DeliveryTimes,
): ClockEvent {
  const { shift, site, withdrawn, ledger, own } = view;
  const weekApproved = own.paidMinutes !== null;
  const result = judgeClockEvent(request, {
    userId: caller.id,
    shift,
    site,
    withdrawn,
    weekApproved,
    ledger,
    delivery,
  });
  if ('refusal' in result) throw REFUSALS[result.refusal]();
  return result.event;
}

/** Gives null when another change to the worker's hours got in between the read and the write. */
async function tryToRecord(
  ctx: Context,
  caller: Caller,
  request: ClockEventRequest,
  delivery: DeliveryTimes,
): Promise<Recorded | null> {
  const fromMs = toServerClockMs(Date.parse(request.deviceAt), delivery);
  if (caller.deactivatedAt !== null && fromMs > Date.parse(caller.deactivatedAt)) {
    throw new ApiError(401, 'deactivated', 'This account has been deactivated.');
  }

  const view = await readLedger(ctx, {
    worker: caller,
    shiftId: request.shiftId,
    eventId: request.id,
    fromMs,
  });
  const nowMs = ctx.now().getTime();
  if (view.hasEvent) {
    const stored = await readJudgedEvent(ctx, { userId: caller.id, id: request.id });
    const time = countWorkedTime(view.ledger, nowMs);
    return { result: presentEvent(stored, view.own.events, time), isNew: false, time };
  }

  const event = judge(caller, view, request, delivery);
  const geofence = event.type === 'in' ? view.site : view.own.geofence;
  const ledger = [...view.ledger, toEntry(event)];
  const change = planChange(view, { ledger, newEvents: [event], own: { geofence } }, nowMs);
  if (!(await commitChange(ctx, change))) return null;
  return { result: presentEvent(event, change.own.events, change.after), isNew: true, time: change.after };
}

/** One read and one write, with no transaction held open between them. A try is lost only to one that succeeded. */
export async function recordClockEvent(
  ctx: Context,
  caller: Caller,
  request: ClockEventRequest,
  delivery: DeliveryTimes,
): Promise<Written<ClockEvent>> {
  let recorded: Recorded | null = null;
  while (!recorded) recorded = await tryToRecord(ctx, caller, request, delivery);
  // This runs for a repeat too, because the first try may have died between the commit and here.
  await trimRoutesEndedAt(ctx, caller, recorded.time, effectiveMsOf(recorded.result));
  return recorded;
}
