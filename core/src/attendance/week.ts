import { sumOf } from '../lists';
import { addDays, DAYS_PER_WEEK, daysOfWeek, mondayOf } from '../time/calendar';
import type { Instant, LocalDate } from '../time/types';
import { localDateOf } from '../time/zone';
import { EXCEPTION_KINDS, type Blocker, type ExceptionKind } from './exception-types';
import type { Readiness, ShiftGap, TimesheetDay, TimesheetStatus } from './timesheet-types';
import { toMinutes } from './worked-time';

export const blocksApproval = (kind: ExceptionKind): kind is ExceptionKind & Blocker => kind !== 'unverified';

/** One worker's week. */
export interface WeekFacts {
  approved: boolean;
  submittedAt: Instant | null;
  /** Of the undecided exceptions in this week, and of those left behind in weeks already approved. */
  undecidedKinds: ExceptionKind[];
  /** The cutoff of a stint in this week that no event has ended. */
  openUntil: Instant | null;
}

export function weekBlockers({ approved, undecidedKinds, openUntil }: WeekFacts, nowMs: number): Blocker[] {
  if (approved) return [];
  const blockers = new Set<Blocker>(
    EXCEPTION_KINDS.filter((kind) => undecidedKinds.includes(kind)).filter(blocksApproval),
  );
  if (openUntil !== null) blockers.add(Date.parse(openUntil) > nowMs ? 'open_stint' : 'automatic');
  return [...blockers];
}

export function weekStatus({ approved, submittedAt }: WeekFacts): TimesheetStatus {
  if (approved) return 'approved';
  return submittedAt === null ? 'open' : 'submitted';
}

export function weekReadiness(week: WeekFacts, nowMs: number): Readiness {
  if (week.approved) return 'approved';
  return weekBlockers(week, nowMs).length > 0 ? 'blocked' : 'ready';
}

/** Where an adjustment is paid. It skips an empty week between two approved ones, which nobody will approve. */
export function nextOpenWeek(
  workedWeek: LocalDate,
  approvedWeeks: readonly LocalDate[],
  weeksWithHours: readonly LocalDate[],
): LocalDate {
  const isPassedOver = (week: LocalDate): boolean =>
    !weeksWithHours.includes(week) && approvedWeeks.some((approved) => approved > week);
  let week = addDays(workedWeek, DAYS_PER_WEEK);
  while (approvedWeeks.includes(week) || isPassedOver(week)) week = addDays(week, DAYS_PER_WEEK);
  return week;
}

export interface WorkedShift {
  siteName: string;
  start: Instant;
  firstInAt: Instant | null;
  lastOutAt: Instant | null;
  minutes: number;
}

/** The day on which a shift starts or, if it was moved out of the week after it was worked, was begun. */
export function dayInWeek(
  { start, firstInAt }: Pick<WorkedShift, 'start' | 'firstInAt'>,
  weekStart: LocalDate,
  zone: string,
): LocalDate {
  const dates = [start, firstInAt ?? start].map((moment) => localDateOf(moment, zone));
  return dates.find((date) => mondayOf(date) === weekStart) ?? weekStart;
}

function gapsBetween(shifts: WorkedShift[]): ShiftGap[] {
  const begun = shifts
    .flatMap(({ firstInAt, ...shift }) => (firstInAt === null ? [] : { ...shift, firstInAt }))
    .sort((a, b) => Date.parse(a.firstInAt) - Date.parse(b.firstInAt));
  return begun.flatMap(({ siteName, lastOutAt }, index) => {
    const next = begun[index + 1];
    if (!next || lastOutAt === null) return [];
    const minutes = toMinutes(Date.parse(next.firstInAt) - Date.parse(lastOutAt));
    return minutes > 0
      ? { fromSiteName: siteName, toSiteName: next.siteName, start: lastOutAt, end: next.firstInAt, minutes }
      : [];
  });
}

export function spreadOverDays(
  shifts: readonly WorkedShift[],
  unclockedStarts: readonly Instant[],
  weekStart: LocalDate,
  zone: string,
): TimesheetDay[] {
  const dates = shifts.map((shift) => dayInWeek(shift, weekStart, zone));
  const unclockedDates = unclockedStarts.map((start) => localDateOf(start, zone));
  return daysOfWeek(weekStart).map((date) => {
    const onDay = shifts.filter((_, index) => dates[index] === date);
    return {
      date,
      minutes: sumOf(onDay, (shift) => shift.minutes),
      gaps: gapsBetween(onDay),
      unclockedShifts: unclockedDates.filter((each) => each === date).length,
    };
  });
}
