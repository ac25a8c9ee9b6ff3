import type { ShiftChange } from '../alerts/types';
import type { Bounds } from '../time/types';
import { DAY_MS } from '../time/units';
import { DETAIL_NAMES, type ShiftDetails } from './details';
import type { Task } from './types';

export const LONGEST_SHIFT_MS = 7 * DAY_MS;

/** What the employer decides about a shift. */
export interface ShiftPlan extends Bounds, ShiftDetails {
  id: string;
  siteId: string;
  assigneeIds: string[];
  tasks: Task[];
  cancelled: boolean;
}

/** Two shifts with the same key are the same piece of work, when importing or copying. */
export function shiftKey({
  siteId,
  startMs,
  assigneeIds,
}: Pick<ShiftPlan, 'siteId' | 'startMs' | 'assigneeIds'>): string {
  return [siteId, startMs, ...[...assigneeIds].sort()].join();
}

export function titlesOf(tasks: { title: string }[]): string[] {
  return tasks.map(({ title }) => title);
}

/** A checklist with these titles. A task whose title stays keeps its id and its tick, wherever it moves. */
export function retitleTasks(
  shift: Pick<ShiftPlan, 'id' | 'tasks'>,
  titles: string[],
  newId: () => string,
): Task[] {
  const unclaimed = [...shift.tasks];
  return titles.map((title, order) => {
    const index = unclaimed.findIndex((task) => task.title === title);
    const [kept] = index < 0 ? [] : unclaimed.splice(index, 1);
    return kept
      ? { ...kept, order }
      : { id: newId(), shiftId: shift.id, title, order, doneBy: null, doneAt: null };
  });
}

const differ = (a: unknown, b: unknown): boolean => a !== b && JSON.stringify(a) !== JSON.stringify(b);

/** What differs for someone who is on the shift both before and after. */
export function changesBetween(before: ShiftPlan, after: ShiftPlan): ShiftChange[] {
  const changes: ShiftChange[] = [];
  if (before.startMs !== after.startMs || before.endMs !== after.endMs) changes.push('time');
  if (before.siteId !== after.siteId) changes.push('site');
  if (DETAIL_NAMES.some((name) => differ(before[name], after[name]))) changes.push('instructions');
  if (differ(titlesOf(before.tasks), titlesOf(after.tasks))) changes.push('tasks');
  return changes;
}

export function isSamePlan(before: ShiftPlan, after: ShiftPlan): boolean {
  return (
    before.cancelled === after.cancelled &&
    shiftKey(before) === shiftKey(after) &&
    changesBetween(before, after).length === 0
  );
}

/** Why these cannot be a shift's times, if they cannot. */
export function timesProblem({ startMs, endMs }: Bounds): string | null {
  if (endMs <= startMs) return 'The end must be after the start.';
  return endMs - startMs > LONGEST_SHIFT_MS
    ? `A shift lasts at most ${LONGEST_SHIFT_MS / DAY_MS} days.`
    : null;
}
