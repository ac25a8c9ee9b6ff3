import { joinNotices, noticesOf, type Notice } from '@shiftlark/core/rota/notices';
import { changesBetween, isSamePlan } from '@shiftlark/core/rota/plan';
import { toInstant } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { createAlerts, type NewAlert } from '../alerts/create-alerts';
import { moveOpenCutoffs } from '../attendance/cutoffs';
import { inChunks } from '../chunks';
import { peopleOf, writeEdits, type ShiftEdit } from './write';

async function alertWorkers(tx: Context, notices: Notice[]): Promise<void> {
  const sites = await tx.db.rows<{ id: string; name: string }>(
    'select id, name from sites where id = any($1)',
    [notices.map(({ shift }) => shift.siteId)],
  );
  const siteNames = new Map(sites.map(({ id, name }) => [id, name]));
  const alerts = notices.map(({ userId, type, shift, changes, count }): NewAlert => {
    const siteName = siteNames.get(shift.siteId) ?? '';
    const details = { count, siteName, start: toInstant(shift.startMs), end: toInstant(shift.endMs) };
    return type === 'shift_changed'
      ? { userId, type, refId: shift.id, details: { ...details, changes } }
      : { userId, type, refId: shift.id, details };
  });
  await createAlerts(tx, alerts);
}

/** Tells these people, their supervisors and the office. A null id stands for several shifts. */
export async function announceShift(
  tx: Context,
  workspaceId: string,
  userIds: string[],
  shiftId: string | null,
): Promise<void> {
  const supervisors = await tx.db.rows<{ id: string | null }>(
    'select distinct supervisor_id as id from users where id = any($1)',
    [userIds],
  );
  const users = [...userIds, ...supervisors.map(({ id }) => id)];
  tx.live.changed({ users, adminsOf: workspaceId }, 'shift', shiftId);
}

/** Stores one action's new and edited shifts, and gives each person whom it concerns one alert. */
export async function publish(
  tx: Context,
  workspaceId: string,
  edits: Iterable<ShiftEdit> | AsyncIterable<ShiftEdit>,
  { alert = true } = {},
): Promise<void> {
  const notices = new Map<string, Notice>();
  const people = new Set<string>();
  const shiftIds: string[] = [];
  const movedIds: string[] = [];

  for await (const chunk of inChunks(edits)) {
    const changed = chunk.filter(({ before, after }) => !before || !isSamePlan(before, after));
    if (changed.length > 0) await writeEdits(tx, workspaceId, changed);
    for (const { before, after } of changed) {
      shiftIds.push(after.id);
      if (before && changesBetween(before, after).includes('time')) movedIds.push(after.id);
      for (const userId of peopleOf({ before, after })) people.add(userId);
      for (const notice of noticesOf(before, after)) {
        const earlier = notices.get(notice.userId);
        notices.set(notice.userId, earlier ? joinNotices(earlier, notice) : notice);
      }
    }
  }

  const [firstId, secondId] = shiftIds;
  if (!firstId) return;
  if (alert) for await (const chunk of inChunks(notices.values())) await alertWorkers(tx, chunk);
  await announceShift(tx, workspaceId, [...people], secondId ? null : firstId);
  // Last, because it holds the hours of anyone clocked in to these shifts until the commit.
  if (movedIds.length > 0) await moveOpenCutoffs(tx, movedIds);
}
