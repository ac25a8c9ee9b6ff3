import type { Decision, ExceptionKind, Signature } from '@shiftlark/core/attendance/exception-types';
import { shiftFlags } from '@shiftlark/core/attendance/flags';
import { effectiveMsOf } from '@shiftlark/core/attendance/ledger-entry';
import { unsettledMinutes } from '@shiftlark/core/attendance/questions';
import type { Timesheet, TimesheetShift } from '@shiftlark/core/attendance/timesheet-types';
import { dayInWeek, weekBlockers, weekStatus } from '@shiftlark/core/attendance/week';
import { countWorkedTime, timeOnShift, type WorkedTime } from '@shiftlark/core/attendance/worked-time';
import { sumOf } from '@shiftlark/core/lists';
import type { LocalDate } from '@shiftlark/core/time/types';
import { toInstant, weekBounds } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { prepared } from '../../db/database';
import { listAdjustments } from './adjustments';
import { readWeekFacts } from './approval';
import { listDecisions, REQUESTS, toRequest, type RequestRow } from './decision-records';
import { derivedId } from './derived-id';
import { readClockEvents } from './event-records';
import { STANDING_JSON, type StoredStanding } from './ledger-read';
import { readStints } from './timesheet-stints';
import { WORKED_SHIFTS, type WorkedShiftRow } from './week-queries';
import type { Worker } from './workers';

type ShiftRow = Pick<
  WorkedShiftRow,
  'shiftId' | 'siteId' | 'siteName' | 'start' | 'end' | 'cancelled' | 'firstInAt' | 'minutes'
>;
type Hours = Pick<TimesheetShift, 'workedMinutes' | 'breakMinutes' | 'pendingMinutes' | 'stints' | 'flags'>;
type Paperwork = Pick<TimesheetShift, 'exceptions' | 'corrections' | 'requests'>;

const NO_HOURS: Hours = { workedMinutes: 0, breakMinutes: 0, pendingMinutes: 0, stints: [], flags: [] };

/** The week's standings, and those of other weeks that reach into them. */
const READ_STANDINGS = prepared(`
  select ${STANDING_JSON} as standing
  from (select min(reach_from) as since, max(reach_until) as until from attendance where user_id = $1 and week_start = $2) week
  join attendance a on a.user_id = $1 and a.reach_until >= week.since and a.reach_from <= week.until`);

const READ_UNWORKED_SHIFTS = prepared(`
  select s.id as "shiftId", site.id as "siteId", site.name as "siteName", s.starts_at as start, s.ends_at as "end",
    s.cancelled_at is not null as cancelled, null as "firstInAt", 0 as minutes
  from shift_assignments mine join shifts s on s.id = mine.shift_id join sites site on site.id = s.site_id
  where mine.user_id = $1 and mine.starts_at >= $2 and mine.starts_at < $3
    and not exists (select from attendance where shift_id = s.id and user_id = $1)
    and (mine.removed_at is null and s.cancelled_at is null and s.starts_at <= $4
      or exists (select from correction_requests where user_id = $1 and shift_id = s.id))`);

const READ_APPROVAL = prepared(`
  select a.approved_by as "byId", author.display_name as "byName", a.approved_at as at
  from approvals a join users author on author.id = a.approved_by where a.user_id = $1 and a.week_start = $2`);

async function readShifts(ctx: Context, worker: Worker, weekStart: LocalDate): Promise<ShiftRow[]> {
  const { startMs, endMs } = weekBounds(weekStart, worker.timezone);
  const worked = await ctx.db.rows<ShiftRow>(WORKED_SHIFTS, [worker.workspaceId, weekStart, [worker.id]]);
  const unworked = await ctx.db.rows<ShiftRow>(READ_UNWORKED_SHIFTS, [
    worker.id,
    toInstant(startMs),
    toInstant(endMs),
    ctx.now(),
  ]);
  return [...worked, ...unworked].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}

async function readHours(
  ctx: Context,
  userId: string,
  shift: ShiftRow,
  standing: StoredStanding,
  time: WorkedTime,
): Promise<Hours> {
  const { workedMinutes, breakMinutes } = timeOnShift(time, shift.shiftId);
  const stints = await readStints(ctx, userId, standing, time);
  const flags = shiftFlags(shift.shiftId, standing.events, time);
  return {
    workedMinutes: standing.paidMinutes === null ? workedMinutes : shift.minutes,
    breakMinutes,
    pendingMinutes: unsettledMinutes(standing, time),
    stints,
    flags: stints.some((stint) => stint.presence?.hasGap) ? [...flags, 'presence_gap'] : flags,
  };
}

async function readPaperwork(
  ctx: Context,
  userId: string,
  shiftIds: string[],
): Promise<(shiftId: string) => Paperwork> {
  const values = [userId, shiftIds];
  const requests = await ctx.db.rows<RequestRow>(
    `${REQUESTS} where r.user_id = $1 and r.shift_id = any($2) order by r.created_at`,
    values,
  );
  const decisions = await listDecisions(ctx, userId, shiftIds);
  const exceptions = await ctx.db.rows<{ id: string; kind: ExceptionKind; shiftId: string }>(
    `select id, kind, shift_id as "shiftId" from exceptions
     where user_id = $1 and shift_id = any($2) and decision_id is null order by occurred_at, kind`,
    values,
  );
  return (shiftId) => {
    const isOnShift = (record: Pick<Decision, 'shiftId'>): boolean => record.shiftId === shiftId;
    return {
      exceptions: exceptions.filter(isOnShift).map(({ id, kind }) => ({ id, kind })),
      corrections: decisions.filter(isOnShift).filter((decision) => decision.kind !== 'request'),
      requests: requests.filter(isOnShift).map((request) => toRequest(request, decisions)),
    };
  };
}

/** A worker's week, with every minute traceable to a tap or to a named decision. */
export async function getTimesheet(ctx: Context, worker: Worker, weekStart: LocalDate): Promise<Timesheet> {
  const nowMs = ctx.now().getTime();
  const week = await readWeekFacts(ctx, worker, weekStart);
  const nearby = (
    await ctx.db.rows<{ standing: StoredStanding }>(READ_STANDINGS, [worker.id, weekStart])
  ).map((row) => row.standing);
  const standings = nearby.filter((standing) => standing.weekStart === weekStart);
  const time = countWorkedTime(
    nearby.flatMap((standing) => standing.events),
    nowMs,
  );

  const rows = await readShifts(ctx, worker, weekStart);
  const paperworkOf = await readPaperwork(
    ctx,
    worker.id,
    rows.map((row) => row.shiftId),
  );
  const shifts: TimesheetShift[] = [];
  for (const row of rows) {
    const { shiftId, start, end, cancelled } = row;
    const standing = standings.find((candidate) => candidate.shiftId === shiftId);
    shifts.push({
      shiftId,
      site: { id: row.siteId, name: row.siteName },
      date: dayInWeek(row, weekStart, worker.timezone),
      start,
      end,
      cancelled,
      ...(standing ? await readHours(ctx, worker.id, row, standing, time) : NO_HOURS),
      ...paperworkOf(shiftId),
    });
  }

  const clockEvents = await Promise.all(
    standings.map((standing) => readClockEvents(ctx, worker.id, standing, time)),
  );
  const adjustments = await listAdjustments(ctx, worker.workspaceId, worker.id, weekStart);
  const shiftMinutes = sumOf(shifts, (shift) => shift.workedMinutes);
  return {
    id: derivedId(worker.id, weekStart),
    userId: worker.id,
    weekStart,
    status: weekStatus(week),
    workedMinutes: shiftMinutes + sumOf(adjustments, (adjustment) => adjustment.minutes),
    shiftIds: standings.map((standing) => standing.shiftId),
    shifts,
    clockEvents: clockEvents.flat().sort((a, b) => effectiveMsOf(a) - effectiveMsOf(b)),
    adjustments,
    blockers: weekBlockers(week, nowMs),
    submittedAt: week.submittedAt,
    approval: week.approved ? await ctx.db.one<Signature>(READ_APPROVAL, [worker.id, weekStart]) : null,
  };
}
