import { randomUUID } from 'node:crypto';
import { spanOf, spanOn } from '@shiftlark/core/rota/clock-span';
import {
  REPEAT_AHEAD_DAYS,
  REPEAT_REACH_DAYS,
  repeatDates,
  repeatsOn,
  type Pattern,
} from '@shiftlark/core/rota/repeat';
import type { ClockSpan, Repeat } from '@shiftlark/core/rota/types';
import { addDays, daysBetween } from '@shiftlark/core/time/calendar';
import type { Bounds, LocalDate } from '@shiftlark/core/time/types';
import { localDateOf } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { invalid } from '../../http/errors';
import { DETAIL_SQL, detailsByColumn } from './detail-columns';
import {
  lockPlans,
  lockRota,
  newPlan,
  revisePlan,
  type Duty,
  type StoredPlan,
  type Workplace,
} from './plans';
import { publish } from './publish';
import type { ShiftEdit } from './write';

/** The pattern for the shifts that do not exist yet. Those that do are ordinary shifts, each editable alone. */
interface Series extends Pattern, ClockSpan, Duty {
  id: string;
  filledUntil: LocalDate;
}

const SELECT_SERIES = `
  select id, site_id as "siteId", ${DETAIL_SQL.selected}, task_titles as "taskTitles",
    array(select u.id from users u where u.id = any(assignee_ids) and u.active) as "assigneeIds",
    weekdays, every_weeks as "everyWeeks", first_date as "firstDate", last_date as until,
    start_time as "startTime", end_time as "endTime", end_day as "endDay", filled_until as "filledUntil"
  from shift_series s`;

const SERIES_COLUMNS = `
  site_id, assignee_ids, task_titles, weekdays, every_weeks, first_date, last_date,
  start_time, end_time, end_day, filled_until, ${DETAIL_SQL.columns}`;

async function saveSeries(tx: Context, workspaceId: string, series: Series): Promise<void> {
  const row = {
    site_id: series.siteId,
    assignee_ids: series.assigneeIds,
    task_titles: series.taskTitles,
    weekdays: [...new Set(series.weekdays)].sort(),
    every_weeks: series.everyWeeks,
    first_date: series.firstDate,
    last_date: series.until,
    start_time: series.startTime,
    end_time: series.endTime,
    end_day: series.endDay,
    filled_until: series.filledUntil,
    ...detailsByColumn(series),
  };
  await tx.db.run(
    `with given as (select ${SERIES_COLUMNS} from json_populate_record(null::shift_series, $3))
     insert into shift_series (id, workspace_id, ${SERIES_COLUMNS}) select $1, $2, * from given
     on conflict (id) do update set (${SERIES_COLUMNS}) = (table given)`,
    [series.id, workspaceId, JSON.stringify(row)],
  );
}

function occurrence(series: Series, date: LocalDate, zone: string): ShiftEdit {
  const plan = newPlan(series, spanOn(series, date, zone));
  return { before: null, after: { ...plan, seriesId: series.id, seriesDate: date } };
}

function latest(a: LocalDate, b: LocalDate): LocalDate {
  return a > b ? a : b;
}

/** Stores a series and gives its first weeks of shifts, which the caller publishes. */
export async function startSeries(
  tx: Context,
  { workspaceId, timezone }: Workplace,
  duty: Duty,
  times: Bounds,
  repeat: Repeat,
): Promise<ShiftEdit[]> {
  const today = localDateOf(tx.now(), timezone);
  const firstDate = localDateOf(times.startMs, timezone);
  if (Math.abs(daysBetween(today, firstDate)) > REPEAT_REACH_DAYS) {
    throw invalid({ start: 'A repeating shift must start within a year of today.' });
  }
  const filledUntil = addDays(latest(today, firstDate), REPEAT_AHEAD_DAYS);
  const series = { ...duty, ...repeat, ...spanOf(times, timezone), id: randomUUID(), firstDate, filledUntil };
  await saveSeries(tx, workspaceId, series);
  return repeatDates(series, firstDate, filledUntil).map((date) => occurrence(series, date, timezone));
}

/** Makes a workspace's repeating shifts up to a date. People already know of the series, so there is no alert. */
export async function fillSeries(
  ctx: Context,
  { workspaceId, timezone }: Workplace,
  wanted: LocalDate,
): Promise<void> {
  if (daysBetween(localDateOf(ctx.now(), timezone), wanted) > REPEAT_REACH_DAYS) return;
  const findShort = ({ db }: Context): Promise<Series[]> =>
    db.rows(`${SELECT_SERIES} where workspace_id = $1 and filled_until < least($2, last_date)`, [
      workspaceId,
      wanted,
    ]);
  if ((await findShort(ctx)).length === 0) return;

  await ctx.transaction(async (tx) => {
    await lockRota(tx, workspaceId);
    const short = await findShort(tx);
    function* missing(): Generator<ShiftEdit> {
      for (const series of short) {
        for (const date of repeatDates(series, addDays(series.filledUntil, 1), wanted)) {
          yield occurrence(series, date, timezone);
        }
      }
    }
    await publish(tx, workspaceId, missing(), { alert: false });
    await tx.db.run('update shift_series set filled_until = $2 where id = any($1)', [
      short.map(({ id }) => id),
      wanted,
    ]);
  });
}

export async function topUpSeries(ctx: Context): Promise<void> {
  const wanted = addDays(localDateOf(ctx.now(), 'UTC'), REPEAT_AHEAD_DAYS);
  const workplaces = await ctx.db.rows<Workplace>(
    `select id as "workspaceId", timezone from workspaces
     where id in (select workspace_id from shift_series where filled_until < least($1, last_date))`,
    [wanted],
  );
  for (const workplace of workplaces) await fillSeries(ctx, workplace, wanted);
}

interface SeriesChange {
  duty: Partial<Duty>;
  span?: ClockSpan;
  repeat?: Repeat;
  ends: boolean;
}

/**
 * Changes a series from one of its shifts on, and gives the edits for the caller to publish. Only the parts
 * that are given change, so one date's cover survives a new start time. A later shift that someone has
 * already clocked on is left as it was worked.
 */
export async function changeSeriesFrom(
  tx: Context,
  { workspaceId, timezone }: Workplace,
  pivot: { id: string; seriesId: string; seriesDate: LocalDate },
  { duty, span, repeat, ends }: SeriesChange,
): Promise<ShiftEdit[]> {
  const from = pivot.seriesDate;
  const stored = await tx.db.one<Series>(`${SELECT_SERIES} where id = $1`, [pivot.seriesId]);
  const series: Series = {
    ...stored,
    ...duty,
    ...span,
    ...(repeat && { ...repeat, firstDate: from }),
    ...(ends && { until: addDays(from, -1) }),
    filledUntil: latest(stored.filledUntil, addDays(localDateOf(tx.now(), timezone), REPEAT_AHEAD_DAYS)),
  };
  await saveSeries(tx, workspaceId, series);

  const existing = await tx.db.rows<{ id: string; date: LocalDate; worked: boolean }>(
    `select id, series_date as date, exists (select from attendance where shift_id = s.id) as worked
     from shifts s where series_id = $1 and series_date >= $2`,
    [series.id, from],
  );
  const openIds = existing.filter(({ id, worked }) => !worked || id === pivot.id).map(({ id }) => id);
  const revise = (plan: StoredPlan): StoredPlan => {
    // A dropped date leaves the series, so that putting the day back later makes a new shift for it.
    if ((ends || repeat) && !repeatsOn(series, plan.seriesDate ?? from)) {
      return { ...plan, cancelled: true, seriesId: null, seriesDate: null };
    }
    return revisePlan(plan, {
      ...duty,
      ...(span && spanOn(span, localDateOf(plan.startMs, timezone), timezone)),
    });
  };
  const edits = (await lockPlans(tx, workspaceId, openIds)).map((before) => ({
    before,
    after: revise(before),
  }));

  const taken = new Set(existing.map(({ date }) => date));
  const due = repeatDates(series, repeat ? from : addDays(stored.filledUntil, 1), series.filledUntil);
  return [
    ...edits,
    ...due.filter((date) => !taken.has(date)).map((date) => occurrence(series, date, timezone)),
  ];
}
