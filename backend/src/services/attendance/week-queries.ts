import type { Flag } from '@shiftlark/core/attendance/types';
import type { WorkedShift } from '@shiftlark/core/attendance/week';
import type { Instant } from '@shiftlark/core/time/types';

// Parts of the queries about a week. In each, $1 is the workspace and $2 the week's Monday.

/** The columns of core's `WeekFacts`, for the row `u` of `users`. */
export const WEEK_FACTS = `
  (select true from approvals where user_id = u.id and week_start = $2) is not null as approved,
  (select submitted_at from submissions where user_id = u.id and week_start = $2) as "submittedAt",
  (select max(open_until) from attendance where user_id = u.id and week_start = $2 and open_until is not null) as "openUntil",
  array(
    select x.kind from exceptions x
    where x.user_id = u.id and x.decision_id is null
      and (x.week_start = $2 or (select true from approvals where user_id = u.id and week_start = x.week_start))
  ) as "undecidedKinds"`;

/** Whether `u` is due on a shift that starts from $3 and before $4. */
export const HAS_SHIFT = `(
  select true from shift_assignments mine join shifts s on s.id = mine.shift_id
  where mine.user_id = u.id and mine.starts_at >= $3 and mine.starts_at < $4
    and mine.removed_at is null and s.cancelled_at is null limit 1)`;

export interface WorkedShiftRow extends WorkedShift {
  userId: string;
  shiftId: string;
  siteId: string;
  end: Instant;
  cancelled: boolean;
  flags: Flag[];
}

/** The `WorkedShiftRow`s of the people in $3. Once a week is approved, they come from its pay lines. */
export const WORKED_SHIFTS = `
  select a.user_id as "userId", a.shift_id as "shiftId", a.flags, a.first_in_at as "firstInAt",
    a.last_out_at as "lastOutAt", s.cancelled_at is not null as cancelled,
    coalesce(l.shift_starts_at, s.starts_at) as start, coalesce(l.shift_ends_at, s.ends_at) as "end",
    coalesce(l.site_id, site.id) as "siteId", coalesce(l.site_name, site.name) as "siteName",
    case when approval.user_id is null then a.worked_minutes else coalesce(l.minutes, 0) end as minutes
  from attendance a join shifts s on s.id = a.shift_id join sites site on site.id = s.site_id
  left join approvals approval on approval.user_id = a.user_id and approval.week_start = a.week_start
  left join lateral (
    select * from pay_lines where shift_id = a.shift_id and user_id = a.user_id and decision_id is null limit 1
  ) l on true
  where s.workspace_id = $1 and a.week_start = $2 and a.user_id = any($3)`;
