import type { WorkerShift } from '@shiftlark/core/rota/types';
import { addDays, DAYS_PER_WEEK } from '@shiftlark/core/time/calendar';
import { byStart } from '@shiftlark/core/time/order';
import type { LocalDate } from '@shiftlark/core/time/types';
import type { Api } from '../api/client';
import { ApiError } from '../api/errors';
import { defineQuery, type ServerQuery, type Subject } from './queries';

const WEEKS_BACK = 1;
const WEEKS_AHEAD = 4;
/** Past this many changed shifts, one request for all of them is cheaper. */
const MAX_FETCHED_SINGLY = 3;

export const SHIFT_SUBJECTS: Subject[] = [
  { resource: 'shift', id: null },
  { resource: 'site', id: null },
];

/** The shifts that the phone always keeps, in order of their start. */
export interface Schedule {
  from: LocalDate;
  to: LocalDate;
  shifts: WorkerShift[];
}

export const SCHEDULE_KEY = ['schedule'];

/** It keeps a day more than it claims, since a shift's date in UTC may be a day off the workspace's. */
function withoutLastWeek({ from, to, shifts }: Schedule): Schedule | undefined {
  const last = addDays(to, -DAYS_PER_WEEK);
  const beyond = addDays(last, 2);
  return last < from ? undefined : { from, to: last, shifts: shifts.filter(({ start }) => start < beyond) };
}

async function fetchIfStillOwn(api: Api, id: string): Promise<WorkerShift[]> {
  try {
    return [await api.get<WorkerShift>(`/shifts/${id}`)];
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return [];
    throw error;
  }
}

/**
 * Six weeks of shifts are too much mobile data to fetch after every tick of a task, so the query notes which
 * shifts have changed and fetches only those.
 */
export function createScheduleQuery(sources: {
  thisWeek(): LocalDate;
  current(): Schedule | undefined;
}): ServerQuery<Schedule> {
  /** Null when anything may have changed. */
  let changedIds: Set<string> | null = null;

  async function fetchChanged(api: Api, ids: Set<string> | null): Promise<Schedule> {
    const from = addDays(sources.thisWeek(), -WEEKS_BACK * DAYS_PER_WEEK);
    const to = addDays(sources.thisWeek(), (WEEKS_AHEAD + 1) * DAYS_PER_WEEK - 1);
    const current = sources.current();
    if (!ids?.size || ids.size > MAX_FETCHED_SINGLY || current?.from !== from) {
      // The weeks ahead seldom change, so on their own they mostly come back as "not modified".
      const nextWeek = addDays(sources.thisWeek(), DAYS_PER_WEEK);
      const parts = await Promise.all([
        api.getAll<WorkerShift>('/shifts', { from, to: addDays(nextWeek, -1) }),
        api.getAll<WorkerShift>('/shifts', { from: nextWeek, to }),
      ]);
      return { from, to, shifts: parts.flat().sort(byStart) };
    }
    const fetched = await Promise.all([...ids].map((id) => fetchIfStillOwn(api, id)));
    const others = current.shifts.filter((shift) => !ids.has(shift.id));
    return { from, to, shifts: [...others, ...fetched.flat()].sort(byStart) };
  }

  return defineQuery({
    key: SCHEDULE_KEY,
    changedBy: SHIFT_SUBJECTS,
    abridge: withoutLastWeek,

    onChange(changes) {
      for (const { resource, id } of changes) {
        if (resource === 'shift' && id !== null) changedIds?.add(id);
        else if (resource === 'shift' || resource === 'site') changedIds = null;
      }
    },

    fetch(api) {
      const ids = changedIds;
      changedIds = new Set();
      return fetchChanged(api, ids).catch((error: unknown) => {
        changedIds = null;
        throw error;
      });
    },
  });
}
