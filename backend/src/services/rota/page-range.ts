import { instant, localDate, uuid } from '@shiftlark/core/fields';
import { addDays } from '@shiftlark/core/time/calendar';
import type { Instant, LocalDate } from '@shiftlark/core/time/types';
import { localToInstant } from '@shiftlark/core/time/zone';
import { NIL as LOWEST_ID } from 'uuid';
import { object } from 'yup';
import { invalid } from '../../http/errors';
import { pageQuery, readCursor, type PageQuery } from '../../http/paging';

/** Dates in the workspace's zone, both included. */
export const rangeQuery = pageQuery.shape({ from: localDate().optional(), to: localDate().optional() });

export interface RangeQuery extends PageQuery {
  from?: LocalDate;
  to?: LocalDate;
}

export const shiftCursor = object({ start: instant(), id: uuid() });

/** A page holds the shifts that sort after (`start`, `id`) and start before `end`. */
export function pageRange(
  { from, to, cursor }: RangeQuery,
  zone: string,
): { start: Instant; id: string; end: Instant } {
  if (from && to && to < from) throw invalid({ to: 'This must not be before `from`.' });
  const after = readCursor(cursor, shiftCursor) ?? {
    start: from ? localToInstant(from, '00:00', zone) : '-infinity',
    id: LOWEST_ID,
  };
  return {
    start: after.start,
    id: after.id,
    end: to ? localToInstant(addDays(to, 1), '00:00', zone) : 'infinity',
  };
}
