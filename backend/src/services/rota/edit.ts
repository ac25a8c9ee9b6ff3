import { spanOf } from '@shiftlark/core/rota/clock-span';
import { BLANK_DETAILS, detailsOf } from '@shiftlark/core/rota/details';
import { timesProblem, titlesOf } from '@shiftlark/core/rota/plan';
import type { ShiftPatch, ShiftRequest } from '@shiftlark/core/rota/schemas';
import type { SavedShift } from '@shiftlark/core/rota/types';
import type { Bounds } from '@shiftlark/core/time/types';
import { localDateOf, toMs } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { invalid, notFound } from '../../http/errors';
import { getSite } from '../account/sites';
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
import { getRotaShift } from './read';
import { changeSeriesFrom, startSeries } from './series';
import { findDoubleBookings } from './warnings';
import type { ShiftEdit } from './write';

function checkedTimes(times: Bounds): Bounds {
  const problem = timesProblem(times);
  if (problem) throw invalid({ end: problem });
  return times;
}

/** A leaver may stay on a shift that was theirs, but cannot be given one. */
async function checkedCrew(
  ctx: Context,
  workspaceId: string,
  ids: string[],
  present: string[] = [],
): Promise<string[]> {
  const people = await ctx.db.rows<{ id: string; name: string; active: boolean }>(
    'select id, display_name as name, active from users where workspace_id = $1 and id = any($2)',
    [workspaceId, ids],
  );
  if (people.length < new Set(ids).size) throw notFound('person');
  const leaver = people.find(({ id, active }) => !active && !present.includes(id));
  if (leaver)
    throw invalid({
      assigneeIds: `${leaver.name} has left. To add a shift that they worked, bring them back under People first.`,
    });
  return people.map(({ id }) => id);
}

async function publishAndWarn(
  tx: Context,
  workspaceId: string,
  id: string,
  edits: ShiftEdit[],
): Promise<SavedShift> {
  await publish(tx, workspaceId, edits);
  const warnings = await findDoubleBookings(
    tx,
    edits.map(({ after }) => after),
  );
  return { ...(await getRotaShift(tx, workspaceId, id)), warnings };
}

/** Publishes a shift or, with `repeat`, a series, of which it gives the first. */
export function createShift(ctx: Context, workplace: Workplace, request: ShiftRequest): Promise<SavedShift> {
  const { workspaceId } = workplace;
  return ctx.transaction(async (tx) => {
    const times = checkedTimes({ startMs: toMs(request.start), endMs: toMs(request.end) });
    const site = await getSite(tx, workspaceId, request.siteId);
    const duty: Duty = {
      ...BLANK_DETAILS,
      ...detailsOf(request),
      siteId: site.id,
      assigneeIds: await checkedCrew(tx, workspaceId, request.assigneeIds),
      taskTitles: request.tasks ? titlesOf(request.tasks) : site.taskTitles,
    };
    const edits = request.repeat
      ? await startSeries(tx, workplace, duty, times, request.repeat)
      : [{ before: null, after: newPlan(duty, times) }];
    if (!edits[0]) throw invalid({ 'repeat.until': 'None of the chosen days comes before this date.' });
    return publishAndWarn(tx, workspaceId, edits[0].after.id, edits);
  });
}

async function dutyChanges(
  tx: Context,
  workspaceId: string,
  shift: StoredPlan,
  patch: ShiftPatch,
): Promise<Partial<Duty>> {
  const { siteId, assigneeIds, tasks } = patch;
  return {
    ...detailsOf(patch),
    ...(siteId && { siteId: (await getSite(tx, workspaceId, siteId)).id }),
    ...(assigneeIds && { assigneeIds: await checkedCrew(tx, workspaceId, assigneeIds, shift.assigneeIds) }),
    ...(tasks && { taskTitles: titlesOf(tasks) }),
  };
}

export function updateShift(
  ctx: Context,
  workplace: Workplace,
  id: string,
  patch: ShiftPatch,
): Promise<SavedShift> {
  const { workspaceId, timezone } = workplace;
  const { start, end, status, repeat, scope } = patch;
  return ctx.transaction(async (tx) => {
    if (scope === 'following') await lockRota(tx, workspaceId);
    const [shift] = await lockPlans(tx, workspaceId, [id]);
    if (!shift) throw notFound('shift');
    const duty = await dutyChanges(tx, workspaceId, shift, patch);
    const times = checkedTimes({ startMs: toMs(start ?? shift.startMs), endMs: toMs(end ?? shift.endMs) });

    if (scope !== 'following') {
      if (repeat)
        throw invalid({ scope: 'To change how a shift repeats, change it and the ones that follow.' });
      const after = revisePlan(shift, { ...duty, ...times, cancelled: status && status === 'cancelled' });
      return publishAndWarn(tx, workspaceId, id, [{ before: shift, after }]);
    }

    const { seriesId, seriesDate } = shift;
    if (!seriesId || !seriesDate) throw invalid({ scope: 'This shift does not repeat.' });
    if (status === 'scheduled') throw invalid({ scope: 'Cancelled shifts are brought back one at a time.' });
    if (localDateOf(times.startMs, timezone) !== localDateOf(shift.startMs, timezone)) {
      throw invalid({ start: 'To move later shifts to another day, change the days on which they repeat.' });
    }
    const span = start || end ? spanOf(times, timezone) : undefined;
    const change = { duty, span, repeat, ends: status === 'cancelled' };
    const edits = await changeSeriesFrom(tx, workplace, { id, seriesId, seriesDate }, change);
    return publishAndWarn(tx, workspaceId, id, edits);
  });
}
