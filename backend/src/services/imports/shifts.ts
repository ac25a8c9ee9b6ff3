import { BLANK_DETAILS, detailsOf } from '@shiftlark/core/rota/details';
import { isSamePlan, shiftKey } from '@shiftlark/core/rota/plan';
import { formatDate } from '@shiftlark/core/time/format';
import { localDateOf, localTimeOf, toInstant } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { inChunks, paced } from '../chunks';
import { lockPlans, lockRota, newPlan, readPlans, revisePlan, type StoredPlan } from '../rota/plans';
import { publish } from '../rota/publish';
import type { ShiftEdit } from '../rota/write';
import { fullName } from './directory';
import { keepOnce, type Importer } from './importer';
import { shiftReader, type ShiftEntry } from './shift-rows';

/** An empty cell leaves what the stored shift has. */
function revise(stored: StoredPlan, entry: ShiftEntry): StoredPlan {
  return revisePlan(stored, { endMs: entry.endMs, taskTitles: entry.taskTitles, ...detailsOf(entry) });
}

async function* storedAt(
  ctx: Context,
  workspaceId: string,
  startsMs: Set<number>,
): AsyncGenerator<StoredPlan> {
  for await (const starts of inChunks(startsMs)) {
    const found = await ctx.db.rows<{ id: string }>(
      'select id from shifts where workspace_id = $1 and starts_at = any($2)',
      [workspaceId, starts.map(toInstant)],
    );
    for await (const ids of inChunks(found.map(({ id }) => id)))
      yield* await readPlans(ctx, workspaceId, ids);
  }
}

export const shiftImporter: Importer<'shifts', ShiftEntry> = {
  lock: lockRota,

  async plan(tx, input) {
    const read = await shiftReader(tx, input);
    const entries = new Map<string, ShiftEntry>();
    const startsMs = new Set<number>();
    for await (const row of paced(input.rows)) {
      const entry = read(row);
      if (!entry) continue;
      startsMs.add(entry.startMs);
      keepOnce(entries, shiftKey(entry), entry, input.problems, 'site, start and workers', (each) => ({
        end: each.endMs,
        instructions: each.instructions,
        tasks: each.taskTitles?.join('\n'),
      }));
    }

    for await (const stored of storedAt(tx, input.workspaceId, startsMs)) {
      const entry = entries.get(shiftKey(stored));
      if (!entry || (entry.storedId && (stored.cancelled || entry.outcome === 'unchanged'))) continue;
      // A shift that the office has cancelled is not brought back by importing the same file again.
      entry.outcome = stored.cancelled || isSamePlan(stored, revise(stored, entry)) ? 'unchanged' : 'updated';
      if (!stored.cancelled) entry.storedId = stored.id;
    }
    return [...entries.values()];
  },

  show({ startMs, endMs, site, crew, instructions = '', taskTitles = [] }, { timezone }) {
    const date = localDateOf(startMs, timezone);
    const end = localTimeOf(endMs, timezone) + (localDateOf(endMs, timezone) === date ? '' : ' next day');
    const day = `${formatDate(date, 'weekday')} ${formatDate(date, 'date')}`;
    return [
      day,
      localTimeOf(startMs, timezone),
      end,
      site.name,
      crew.map(fullName).join('; '),
      instructions,
      taskTitles.join('; '),
    ];
  },

  save(tx, workspaceId, entries) {
    async function* edits(): AsyncGenerator<ShiftEdit> {
      const updated = new Map<string, ShiftEntry>();
      for await (const entry of paced(entries)) {
        if (entry.storedId) {
          updated.set(entry.storedId, entry);
        } else {
          const { siteId, assigneeIds, taskTitles = entry.site.taskTitles } = entry;
          const duty = { siteId, assigneeIds, taskTitles, ...BLANK_DETAILS, ...detailsOf(entry) };
          yield { before: null, after: newPlan(duty, entry) };
        }
      }
      // They are read again under a lock, so that a task ticked since the check keeps its tick.
      for await (const ids of inChunks(updated.keys())) {
        for (const before of await lockPlans(tx, workspaceId, ids)) {
          const entry = updated.get(before.id);
          if (entry?.startMs === before.startMs) yield { before, after: revise(before, entry) };
        }
      }
    }
    return publish(tx, workspaceId, edits());
  },
};
