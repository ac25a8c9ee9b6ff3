import type { ExceptionKind } from '@shiftlark/core/attendance/exception-types';
import type { Readiness, TimesheetRow, TimesheetWeek } from '@shiftlark/core/attendance/timesheet-types';
import { FLAGS } from '@shiftlark/core/attendance/types';
import {
  blocksApproval,
  spreadOverDays,
  weekBlockers,
  weekReadiness,
  weekStatus,
  type WeekFacts,
} from '@shiftlark/core/attendance/week';
import type { Instant, LocalDate } from '@shiftlark/core/time/types';
import { toInstant, weekBounds } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { containing, fitsSearch } from '../../db/search';
import { nameCursor, readCursor, toPage, type PageQuery } from '../../http/paging';
import type { Caller } from '../../http/route';
import { HAS_SHIFT, WEEK_FACTS, WORKED_SHIFTS, type WorkedShiftRow } from './week-queries';

interface WeekQuery extends PageQuery {
  weekStart: LocalDate;
  readiness?: Readiness;
  search?: string;
}

interface PersonRow
  extends WeekFacts, Pick<TimesheetRow, 'userId' | 'displayName' | 'payrollId' | 'adjustmentMinutes'> {
  shiftMinutes: number;
  paidMinutes: number;
  /** They pass the search and come after the cursor. */
  wanted: boolean;
}

/** Everyone with hours, pay or a shift in the week: someone who missed theirs may have had no working phone. */
function readPeople(ctx: Context, { workspaceId, timezone }: Caller, query: WeekQuery): Promise<PersonRow[]> {
  const after = readCursor(query.cursor, nameCursor);
  const { startMs, endMs } = weekBounds(query.weekStart, timezone);
  return ctx.db.rows<PersonRow>(
    `select u.id as "userId", u.display_name as "displayName", u.payroll_id as "payrollId", ${WEEK_FACTS},
       coalesce(worked.minutes, 0) as "shiftMinutes", coalesce(paid.minutes, 0) as "paidMinutes",
       coalesce(paid.adjusted, 0) as "adjustmentMinutes",
       ($5::text is null or ${fitsSearch('$5', 'u.display_name', 'u.payroll_id')})
         and ($6::text is null or (lower(u.display_name), u.id) > (lower($6), $7::uuid)) as wanted
     from users u
     cross join lateral (
       select sum(worked_minutes) as minutes from attendance where week_start = $2 and user_id = u.id) worked
     cross join lateral (
       select sum(minutes) as minutes, sum(minutes) filter (where decision_id is not null) as adjusted
       from pay_lines where workspace_id = $1 and paid_week = $2 and user_id = u.id) paid
     where u.workspace_id = $1 and (
       worked.minutes is not null or paid.minutes is not null or ${HAS_SHIFT})
     order by lower(u.display_name), u.id`,
    [
      workspaceId,
      query.weekStart,
      toInstant(startMs),
      toInstant(endMs),
      query.search ? containing(query.search) : null,
      after?.name,
      after?.id,
    ],
  );
}

interface LooseEnds {
  userId: string;
  unclockedStarts: Instant[];
  undecidedKinds: ExceptionKind[];
}

async function readLooseEnds(
  ctx: Context,
  { timezone }: Caller,
  weekStart: LocalDate,
  userIds: string[],
): Promise<Map<string, LooseEnds>> {
  const { startMs, endMs } = weekBounds(weekStart, timezone);
  const rows = await ctx.db.rows<LooseEnds>(
    `select person.id as "userId",
       array(select kind from exceptions where user_id = person.id and decision_id is null and week_start = $2
       ) as "undecidedKinds",
       to_json(array(
         select mine.starts_at from shift_assignments mine
         where mine.user_id = person.id and mine.starts_at >= $3 and mine.starts_at < $4 and mine.removed_at is null
           and (select true from attendance where shift_id = mine.shift_id and user_id = person.id) is null
           and (select cancelled_at is null from shifts where id = mine.shift_id))) as "unclockedStarts"
     from unnest($1::uuid[]) person(id)`,
    [userIds, weekStart, toInstant(startMs), toInstant(Math.min(endMs, ctx.now().getTime()))],
  );
  return new Map(rows.map((row) => [row.userId, row]));
}

const minutesOf = (person: PersonRow): number =>
  person.approved ? person.paidMinutes : person.shiftMinutes + person.adjustmentMinutes;

function totalsOf(people: PersonRow[], nowMs: number): TimesheetWeek['totals'] {
  const totals = {
    ready: { people: 0, minutes: 0 },
    blocked: { people: 0, minutes: 0 },
    approved: { people: 0, minutes: 0 },
  };
  for (const person of people) {
    const total = totals[weekReadiness(person, nowMs)];
    total.people += 1;
    total.minutes += minutesOf(person);
  }
  return totals;
}

export async function listTimesheets(ctx: Context, caller: Caller, query: WeekQuery): Promise<TimesheetWeek> {
  const { weekStart, readiness } = query;
  const nowMs = ctx.now().getTime();
  const people = await readPeople(ctx, caller, query);
  const wanted = people.filter(
    (person) => person.wanted && (!readiness || weekReadiness(person, nowMs) === readiness),
  );
  const page = toPage(wanted, query.limit, (last) => ({ name: last.displayName, id: last.userId }));

  const shiftsByPerson = new Map<string, WorkedShiftRow[]>(page.items.map(({ userId }) => [userId, []]));
  const worked = await ctx.db.rows<WorkedShiftRow>(WORKED_SHIFTS, [
    caller.workspaceId,
    weekStart,
    [...shiftsByPerson.keys()],
  ]);
  for (const shift of worked) shiftsByPerson.get(shift.userId)?.push(shift);
  const looseEnds = await readLooseEnds(ctx, caller, weekStart, [...shiftsByPerson.keys()]);

  const items = page.items.map((person): TimesheetRow => {
    const { userId, displayName, payrollId, adjustmentMinutes } = person;
    const shifts = shiftsByPerson.get(userId) ?? [];
    const { unclockedStarts = [], undecidedKinds = [] } = looseEnds.get(userId) ?? {};
    return {
      userId,
      displayName,
      payrollId,
      status: weekStatus(person),
      readiness: weekReadiness(person, nowMs),
      days: spreadOverDays(shifts, unclockedStarts, weekStart, caller.timezone),
      adjustmentMinutes,
      workedMinutes: minutesOf(person),
      blockers: weekBlockers(person, nowMs),
      changedSinceApproval: person.approved && undecidedKinds.some(blocksApproval),
      flags: FLAGS.filter((flag) => shifts.some((shift) => shift.flags.includes(flag))),
    };
  });
  return { weekStart, items, nextCursor: page.nextCursor, totals: totalsOf(people, nowMs) };
}
