import type { LedgerEntry } from '@shiftlark/core/attendance/ledger-entry';
import type { ShiftStanding } from '@shiftlark/core/attendance/questions';
import type { Geofence, PlannedShift, ShiftTimes } from '@shiftlark/core/attendance/types';
import type { Instant, LocalDate } from '@shiftlark/core/time/types';
import { toInstant, weekStartOf } from '@shiftlark/core/time/zone';
import { batched } from '../../db/batched';
import { prepared } from '../../db/database';
import { notFound } from '../../http/errors';
import type { Worker } from './workers';

/** A row of `attendance`, with what has been paid for it and asked about it. */
export interface StoredStanding extends ShiftStanding {
  weekStart: LocalDate;
  geofence: Geofence;
  hasPresenceGap: boolean;
  /** Its undecided exceptions, other than requests. */
  exceptionIds: string[];
}

/** A `StoredStanding` for the row `a` of `attendance`. */
export const STANDING_JSON = `json_build_object(
  'shiftId', a.shift_id, 'weekStart', a.week_start, 'events', a.events, 'geofence', a.geofence,
  'declinedMinutes', a.declined_minutes, 'hasPresenceGap', 'presence_gap' = any(a.flags),
  'paidMinutes', (
    select (select coalesce(sum(minutes), 0) from pay_lines where shift_id = a.shift_id and user_id = a.user_id)
    from approvals where user_id = a.user_id and week_start = a.week_start),
  'exceptionIds', array(
    select id from exceptions
    where user_id = a.user_id and shift_id = a.shift_id and decision_id is null and kind <> 'request'))`;

interface LedgerKey {
  worker: Worker;
  shiftId: string;
  /** The time that the worker's events on the shift cover is always read. This adds all from that moment on. */
  fromMs?: number;
  /** An end to that, for readers only: a write must see everything that it may affect. */
  untilMs?: number;
  /** An event that may have been stored already. */
  eventId?: string;
}

/** One worker's ledger around one shift, as it was at `version`. */
export interface LedgerView {
  worker: Worker;
  version: number;
  shift: PlannedShift;
  site: Geofence;
  withdrawn: boolean;
  colleagueIds: string[];
  colleaguesOpenUntil: Instant | null;
  hasEvent: boolean;
  /** On this shift. Before the worker's first event, it is what that event would fix. */
  own: StoredStanding;
  others: StoredStanding[];
  ledger: LedgerEntry[];
}

interface ViewRow
  extends
    ShiftTimes,
    Geofence,
    Pick<LedgerView, 'version' | 'withdrawn' | 'colleagueIds' | 'colleaguesOpenUntil' | 'hasEvent'> {
  index: number;
  approvedWeeks: LocalDate[] | null;
  standings: StoredStanding[] | null;
}

// A shift's hours depend only on the events inside its reach. So a change from some moment on needs the shifts
// that reach that moment, and those that reach into them, and none of the worker's history before that.
// Each `limit 1` keeps its lookup from being planned as a join over the whole table.
const READ_VIEWS = prepared(`
  select k.index, s.starts_at as start, s.ends_at as "end", site.lat, site.lng, site.radius_m as "radiusM",
    s.cancelled_at is not null or mine.removed_at is not null as withdrawn,
    coalesce((select version from ledgers where user_id = k.user_id), 0) as version,
    array(
      select user_id from shift_assignments where shift_id = k.shift_id and user_id <> k.user_id and removed_at is null
    ) as "colleagueIds",
    (select max(open_until) from attendance where shift_id = k.shift_id and user_id <> k.user_id
    ) as "colleaguesOpenUntil",
    (select true from clock_events where user_id = k.user_id and id = k.event_id) is not null as "hasEvent",
    (select json_agg(week_start) from approvals
      where user_id = k.user_id and week_start between s.starts_at::date - 8 and s.starts_at::date + 2
    ) as "approvedWeeks",
    (select json_agg(${STANDING_JSON}) from attendance a
      where a.user_id = k.user_id and a.reach_until >= least(k.since, reached.since)
        and a.reach_from <= greatest(k.until, own.reach_until)
    ) as standings
  from json_to_recordset($1)
    as k(index integer, user_id uuid, shift_id uuid, event_id uuid, since timestamptz, until timestamptz)
  cross join lateral (
    select removed_at from shift_assignments where shift_id = k.shift_id and user_id = k.user_id limit 1) mine
  cross join lateral (select site_id, starts_at, ends_at, cancelled_at from shifts where id = k.shift_id limit 1) s
  cross join lateral (select lat, lng, radius_m from sites where id = s.site_id limit 1) site
  left join lateral (
    select reach_from, reach_until from attendance where shift_id = k.shift_id and user_id = k.user_id limit 1
  ) own on true
  cross join lateral (
    select min(reach_from) as since from attendance
    where user_id = k.user_id and reach_until >= least(k.since, own.reach_from)) reached`);

function toView({ worker, shiftId }: LedgerKey, row: ViewRow): LedgerView {
  const { version, withdrawn, colleagueIds, colleaguesOpenUntil, hasEvent } = row;
  const standings = row.standings ?? [];
  const site = { lat: row.lat, lng: row.lng, radiusM: row.radiusM };
  const weekStart = weekStartOf(row.start, worker.timezone);
  const own = standings.find((standing) => standing.shiftId === shiftId) ?? {
    shiftId,
    weekStart,
    events: [],
    geofence: site,
    hasPresenceGap: false,
    paidMinutes: row.approvedWeeks?.includes(weekStart) ? 0 : null,
    declinedMinutes: null,
    exceptionIds: [],
  };
  return {
    worker,
    version,
    shift: { id: shiftId, start: row.start, end: row.end },
    site,
    withdrawn,
    colleagueIds,
    colleaguesOpenUntil,
    hasEvent,
    own,
    others: standings.filter((standing) => standing !== own),
    ledger: standings.flatMap((standing) => standing.events),
  };
}

/** Calls that are made together share one statement. A shift that was never the worker's is not found. */
export const readLedger = batched<LedgerKey, LedgerView>(async (ctx, keys) => {
  const wanted = keys.map(({ worker, shiftId, eventId, fromMs, untilMs }, index) => ({
    index,
    user_id: worker.id,
    shift_id: shiftId,
    event_id: eventId,
    ...(fromMs !== undefined && {
      since: toInstant(fromMs),
      until: untilMs === undefined ? 'infinity' : toInstant(untilMs),
    }),
  }));
  const rows = await ctx.db.rows<ViewRow>(READ_VIEWS, [JSON.stringify(wanted)]);
  const rowsByIndex = new Map(rows.map((row) => [row.index, row]));
  return keys.map((key, index) => {
    const row = rowsByIndex.get(index);
    return row ? toView(key, row) : notFound('shift');
  });
});
