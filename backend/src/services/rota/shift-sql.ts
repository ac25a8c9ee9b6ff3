import { crewStatus, type CrewState } from '@shiftlark/core/attendance/status';
import { instant, uuid } from '@shiftlark/core/fields';
import { addDays } from '@shiftlark/core/time/calendar';
import type { Instant, LocalDate } from '@shiftlark/core/time/types';
import { localToInstant } from '@shiftlark/core/time/zone';
import { object } from 'yup';
import { invalid } from '../../http/errors';
import { readCursor, type PageQuery } from '../../http/paging';
import { SITE_COLUMNS } from '../account/site-columns';
import { DETAIL_SQL } from './detail-columns';

export function epochMs(column: string): string {
  return `(date_part('epoch', ${column}) * 1000)::bigint`;
}

export function isoText(column: string): string {
  return `to_char(${column} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export const ASSIGNEE_IDS =
  'array(select user_id from shift_assignments where shift_id = s.id and removed_at is null order by user_id)';

/** Core's `CrewState`, from `shifts s` and `CREW_STATE_JOIN`. */
export const CREW_STATE_COLUMNS = `
  s.cancelled_at is not null as cancelled, ${epochMs('s.ends_at')} as "endMs",
  crew.started, ${epochMs('crew.open_until')} as "openUntilMs"`;

/**
 * A `Shift` less its status, as JSON text, so that a schedule passes through the server unparsed. What people
 * typed is kept apart from the ids and times, because one accent makes V8 hold and copy a whole text at twice
 * the size.
 */
export interface ShiftRow extends CrewState {
  facts: string;
  tasks: string;
  words: string;
}

/** The texts of a `ShiftRow`, from `shifts s`. */
export function shiftTexts(moreFacts: string): string {
  return `
    (select row_to_json(facts)::text from (
      select s.id, s.workspace_id as "workspaceId", s.site_id as "siteId", ${ASSIGNEE_IDS} as "assigneeIds",
        ${isoText('s.starts_at')} as start, ${isoText('s.ends_at')} as end, ${isoText('s.updated_at')} as "updatedAt",
        ${moreFacts}
    ) facts) as facts,
    s.tasks::text,
    (select row_to_json(words)::text from (
      select ${DETAIL_SQL.selected}, site from (select ${SITE_COLUMNS} from sites s) site where site.id = s.site_id
    ) words) as words`;
}

/** Joined, they are the shift's JSON. */
export function shiftPieces(row: ShiftRow, nowMs: number): string[] {
  return [
    `${row.facts.slice(0, -1)},"status":"${crewStatus(row, nowMs)}","tasks":`,
    row.tasks,
    `,${row.words.slice(1)}`,
  ];
}

export interface RangeQuery extends PageQuery {
  from?: LocalDate;
  to?: LocalDate;
}

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
const cursorKey = object({ start: instant(), id: uuid() });

/** A page holds the shifts that sort after (`start`, `id`) and start before `end`. */
export function pageRange(
  { from, to, cursor }: RangeQuery,
  zone: string,
): { start: Instant; id: string; end: Instant } {
  if (from && to && to < from) throw invalid({ to: 'This must not be before `from`.' });
  const after = readCursor(cursor, cursorKey) ?? {
    start: from ? localToInstant(from, '00:00', zone) : '-infinity',
    id: LOWEST_ID,
  };
  return {
    start: after.start,
    id: after.id,
    end: to ? localToInstant(addDays(to, 1), '00:00', zone) : 'infinity',
  };
}
