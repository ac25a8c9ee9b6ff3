import { crewStatus, type CrewState } from '@shiftlark/core/attendance/status';
import { isoText } from '../../db/sql';
import { SITE_COLUMNS } from '../account/site-columns';
import { DETAIL_SQL } from './detail-columns';

export const ASSIGNEE_IDS =
  'array(select user_id from shift_assignments where shift_id = s.id and removed_at is null order by user_id)';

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
