import type { ShiftChange } from '../alerts/types';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { changesBetween, type ShiftPlan } from './plan';

/** A change to a shift this near goes by e-mail if the worker's phone has not fetched it in time. */
export const MAIL_WITHIN_MS = 48 * HOUR_MS;
export const MAIL_AFTER_MS = 10 * MINUTE_MS;

type NoticeType = 'shift_new' | 'shift_changed' | 'shift_cancelled';

/** What one person is to be told about `count` shifts, of which `shift` is the earliest. */
export interface Notice {
  userId: string;
  type: NoticeType;
  shift: ShiftPlan;
  changes: ShiftChange[];
  count: number;
}

function expectedAt(shift: ShiftPlan | null): string[] {
  return shift && !shift.cancelled ? shift.assigneeIds : [];
}

/** Who is told what when a shift is made or edited. To someone taken off it, the shift that they knew is cancelled. */
export function noticesOf(before: ShiftPlan | null, after: ShiftPlan): Notice[] {
  const [was, is] = [expectedAt(before), expectedAt(after)];
  const changes = before ? changesBetween(before, after) : [];
  return [...new Set([...was, ...is])].flatMap((userId): Notice[] => {
    const notice = { userId, shift: after, changes: [], count: 1 };
    if (!before || !was.includes(userId)) return [{ ...notice, type: 'shift_new' }];
    if (!is.includes(userId)) return [{ ...notice, type: 'shift_cancelled', shift: before }];
    return changes.length > 0 ? [{ ...notice, type: 'shift_changed', changes }] : [];
  });
}

/** Joins two notices to one person. Shifts both gained and lost change when they work. */
export function joinNotices(a: Notice, b: Notice): Notice {
  const mixed = a.type !== b.type;
  const changes: ShiftChange[] = mixed ? ['time'] : [];
  // The alert opens its shift, so one that they still have comes before one that they lost.
  const lost = mixed ? [a, b].find(({ type }) => type === 'shift_cancelled') : undefined;
  const first = lost ? lost === b : a.shift.startMs <= b.shift.startMs;
  return {
    userId: a.userId,
    type: mixed ? 'shift_changed' : a.type,
    shift: first ? a.shift : b.shift,
    changes: [...new Set([...changes, ...a.changes, ...b.changes])],
    count: a.count + b.count,
  };
}
