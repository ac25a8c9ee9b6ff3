import type { User } from '@shiftlark/core/account/types';
import type { DeliveryTimes } from '@shiftlark/core/attendance/effective-time';
import { judgeClockEvent } from '@shiftlark/core/attendance/judge';
import { admitPoints, recordableSpans } from '@shiftlark/core/attendance/route';
import type { ClockEventRequest, RouteBatchRequest } from '@shiftlark/core/attendance/schemas';
import { crewStatus } from '@shiftlark/core/attendance/status';
import type { ClockEvent, RouteReceipt } from '@shiftlark/core/attendance/types';
import { countWorkedTime, timeOnShift } from '@shiftlark/core/attendance/worked-time';
import type { Shift, ShiftStatus, WorkerShift } from '@shiftlark/core/rota/types';
import { byStart } from '@shiftlark/core/time/order';
import type { LocalDate } from '@shiftlark/core/time/types';
import { localDateOf, weekStartOf } from '@shiftlark/core/time/zone';
import { ApiError } from '../../backend/src/http/errors';
import type { Records } from './records';

function statusOf(records: Records, shift: Shift): ShiftStatus {
  const nowMs = records.now().getTime();
  const times = shift.assigneeIds.map((userId) => countWorkedTime(records.ledgerOf(userId), nowMs));
  const openUntilMs = times.find(({ open }) => open?.shiftId === shift.id)?.open?.cutoffMs ?? null;
  const started = times.some((time) => timeOnShift(time, shift.id).stints.length > 0);
  return crewStatus(
    { cancelled: shift.status === 'cancelled', endMs: Date.parse(shift.end), started, openUntilMs },
    nowMs,
  );
}

export function listShifts(
  records: Records,
  user: User,
  range: { from?: LocalDate; to?: LocalDate },
): WorkerShift[] {
  const { timezone } = records.workspace;
  return [...records.shifts.values()]
    .filter((shift) => {
      const date = localDateOf(shift.start, timezone);
      return (
        shift.assigneeIds.includes(user.id) && date >= (range.from ?? date) && date <= (range.to ?? date)
      );
    })
    .map((shift) => {
      const clockEvents = records.ledgerOf(user.id).filter((event) => event.shiftId === shift.id);
      const weekStart = clockEvents.length > 0 ? weekStartOf(shift.start, timezone) : null;
      return { ...shift, status: statusOf(records, shift), clockEvents, weekStart };
    })
    .sort(byStart);
}

export function judge(
  records: Records,
  user: User,
  request: ClockEventRequest,
  delivery: DeliveryTimes,
): ClockEvent {
  const shift = records.shiftOf(user, request.shiftId);
  const verdict = judgeClockEvent(request, {
    userId: user.id,
    shift,
    site: shift.site,
    withdrawn: shift.status === 'cancelled',
    weekApproved: false,
    ledger: records.ledgerOf(user.id),
    delivery,
  });
  if ('event' in verdict) return verdict.event;
  throw new ApiError(
    verdict.refusal === 'reason_required' ? 422 : 409,
    verdict.refusal,
    'The clock-in was refused.',
  );
}

export function storePoints(
  records: Records,
  user: User,
  batch: RouteBatchRequest,
  delivery: DeliveryTimes,
): RouteReceipt {
  const shift = records.shiftOf(user, batch.shiftId);
  const spans = recordableSpans(records.ledgerOf(user.id), shift.id, delivery.arrivedMs);
  const admitted = admitPoints(batch.points, spans, delivery);
  for (const point of admitted) records.routePoints.set(point.id, point);
  return { id: batch.id, stored: admitted.length, discarded: batch.points.length - admitted.length };
}
