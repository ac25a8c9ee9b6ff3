import type { Workspace } from '@shiftlark/core/account/types';
import type { LedgerEntry } from '@shiftlark/core/attendance/ledger-entry';
import { PROOF_LIMITS } from '@shiftlark/core/limits';
import { sumOf } from '@shiftlark/core/lists';
import { visitsOnShift, type Visit } from '@shiftlark/core/reports/visits';
import type { Shift, Site } from '@shiftlark/core/rota/types';
import { WORK_PHOTO_KINDS, type Photo } from '@shiftlark/core/team/types';
import type { Period } from '@shiftlark/core/time/period';
import { dayBounds, localDateOf, toInstant, toMs } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { notFound, unprocessable } from '../../http/errors';
import type { Caller } from '../../http/route';
import { getSite } from '../account/sites';
import { getWorkspace } from '../account/workspaces';
import { paced } from '../chunks';

export type ProofPhoto = Pick<Photo, 'kind' | 'caption' | 'storageKey' | 'width' | 'height' | 'takenAt'>;

export interface ProofShift extends Pick<Shift, 'start' | 'end' | 'tasks'> {
  visits: (Visit & { name: string })[];
  photos: ProofPhoto[];
}

/** All that a client is shown. Positions, access notes, issues and pay are never read into it. */
export interface Proof extends Period {
  workspace: Workspace;
  site: Pick<Site, 'name' | 'address'>;
  shifts: ProofShift[];
}

type ShiftRow = Pick<Shift, 'id' | 'siteId' | 'start' | 'end' | 'tasks'>;

const SHOWN_PHOTO = `deleted_at is null and kind = any('{${WORK_PHOTO_KINDS.join()}}')`;

const READ_SHIFTS = `
  select id, site_id as "siteId", starts_at as start, ends_at as "end", tasks
  from shifts where workspace_id = $1 and id = any($2) order by starts_at, id`;

const READ_CREWS = `
  select a.shift_id as "shiftId", u.display_name as name, (
    select json_agg(near.events) from attendance near
    where near.user_id = a.user_id and near.reach_until >= a.reach_from and near.reach_from <= a.reach_until) as events
  from attendance a join users u on u.id = a.user_id where a.shift_id = any($1) order by u.display_name`;

const READ_PHOTOS = `
  select shift_id as "shiftId", kind, caption, storage_key as "storageKey", width, height, taken_at as "takenAt"
  from photos where shift_id = any($1) and ${SHOWN_PHOTO} order by taken_at, id`;

/** Shifts that were worked, and those that should have been: a report does not hide a missed one. */
const MEASURE_SHIFTS = `
  select s.id, json_array_length(s.tasks) + crew.size as lines,
    (select count(*) from photos where shift_id = s.id and ${SHOWN_PHOTO}) as photos
  from shifts s
  cross join lateral (select count(first_in_at) as size from attendance where shift_id = s.id) crew
  where s.workspace_id = $1 and s.site_id = $2 and s.starts_at >= $3 and s.starts_at < $4
    and (crew.size > 0 or s.cancelled_at is null and s.ends_at <= $5)
  limit ${PROOF_LIMITS.shifts + 1}`;

async function addEvidence(ctx: Context, rows: ShiftRow[]): Promise<ProofShift[]> {
  const nowMs = ctx.now().getTime();
  const shifts = new Map<string, ProofShift>(
    rows.map(({ id, start, end, tasks }) => [id, { start, end, tasks, visits: [], photos: [] }]),
  );
  const ids = [[...shifts.keys()]];
  const crews = await ctx.db.rows<{ shiftId: string; name: string; events: LedgerEntry[][] }>(
    READ_CREWS,
    ids,
  );
  for await (const { shiftId, name, events } of paced(crews)) {
    const visits = visitsOnShift(events.flat(), shiftId, nowMs);
    shifts.get(shiftId)?.visits.push(...visits.map((visit) => ({ ...visit, name })));
  }
  for (const photo of await ctx.db.rows<ProofPhoto & { shiftId: string }>(READ_PHOTOS, ids))
    shifts.get(photo.shiftId)?.photos.push(photo);
  for (const { visits } of shifts.values()) visits.sort((a, b) => toMs(a.arrived.at) - toMs(b.arrived.at));
  return [...shifts.values()];
}

async function assemble(ctx: Context, site: Site, period: Period, rows: ShiftRow[]): Promise<Proof> {
  return {
    ...period,
    workspace: await getWorkspace(ctx, site.workspaceId),
    site: { name: site.name, address: site.address },
    shifts: await addEvidence(ctx, rows),
  };
}

function checkSize(shifts: { lines: number; photos: number }[]): void {
  if (shifts.length === 0)
    throw unprocessable('nothing_to_report', 'No shift took place at this site in that period.');
  for (const part of ['shifts', 'photos', 'lines'] as const) {
    const count = part === 'shifts' ? shifts.length : sumOf(shifts, (shift) => shift[part]);
    if (count <= PROOF_LIMITS[part]) continue;
    const things = part === 'lines' ? 'lines of tasks and times' : part;
    throw unprocessable(
      'report_too_large',
      `A report holds at most ${PROOF_LIMITS[part]} ${things}. Choose a shorter period.`,
    );
  }
}

export async function readShiftProof(ctx: Context, caller: Caller, shiftId: string): Promise<Proof> {
  const shift = await ctx.db.first<ShiftRow>(READ_SHIFTS, [caller.workspaceId, [shiftId]]);
  if (!shift) throw notFound('shift');
  const date = localDateOf(shift.start, caller.timezone);
  return assemble(ctx, await getSite(ctx, caller.workspaceId, shift.siteId), { from: date, to: date }, [
    shift,
  ]);
}

export async function readSiteProof(
  ctx: Context,
  { workspaceId, timezone }: Caller,
  siteId: string,
  period: Period,
): Promise<Proof> {
  const site = await getSite(ctx, workspaceId, siteId);
  const { startMs, endMs } = dayBounds(period.from, period.to, timezone);
  const sizes = await ctx.db.rows<{ id: string; lines: number; photos: number }>(MEASURE_SHIFTS, [
    workspaceId,
    siteId,
    toInstant(startMs),
    toInstant(endMs),
    ctx.now(),
  ]);
  checkSize(sizes);
  const rows = await ctx.db.rows<ShiftRow>(READ_SHIFTS, [workspaceId, sizes.map(({ id }) => id)]);
  return assemble(ctx, site, period, rows);
}
