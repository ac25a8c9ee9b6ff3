import type { User } from '@shiftlark/core/account/types';
import { uuid } from '@shiftlark/core/fields';
import type { Page } from '@shiftlark/core/http';
import type { Colleague } from '@shiftlark/core/team/types';
import type { Context } from '../../context';
import { prepared } from '../../db/database';
import { containing, fitsSearch } from '../../db/search';
import { readCursor, toPage, type PageQuery } from '../../http/paging';

export const COLLEAGUE_COLUMNS = 'u.id, u.display_name as "displayName", u.role, u.active';

export function findColleague(ctx: Context, user: User, id: string): Promise<Colleague | undefined> {
  return ctx.db.first(`select ${COLLEAGUE_COLUMNS} from users u where u.id = $1 and u.workspace_id = $2`, [
    id,
    user.workspaceId,
  ]);
}

/** The caller's supervisor, then the people in a team with them, then the rest, each by name. */
const NEARNESS = 'case when u.id = $3 then 0 when u.supervisor_id in ($1, $3) then 1 else 2 end';
const BY_NAME = 'lower(u.display_name), u.id';

const IS_WANTED = `
  u.id <> $1 and u.workspace_id = $2 and u.active and ${fitsSearch('$4', 'u.display_name')}
  and ((select $5::uuid) is null or (${NEARNESS}, ${BY_NAME}) >
    (select ${NEARNESS}, ${BY_NAME} from users u where u.id = (select $5) and u.workspace_id = $2))`;

// Every phone asks for the first page whenever the app opens, so the rest of the company is read in the index's
// order, and only as far as the page needs. The sub-selects keep PostgreSQL from planning anew for each call.
const LIST_COLLEAGUES = prepared(`
  select ${COLLEAGUE_COLUMNS} from (
    select * from users u where (u.id = $3 or u.supervisor_id in ($1, $3)) and ${IS_WANTED}
    union all
    (select * from users u where ${NEARNESS} > 1 and ${IS_WANTED} order by ${BY_NAME} limit (select $6::int))
  ) u
  order by ${NEARNESS}, ${BY_NAME} limit (select $6::int)`);

export async function listColleagues(
  ctx: Context,
  user: User,
  { search = '', cursor, limit }: PageQuery & { search?: string },
): Promise<Page<Colleague>> {
  const rows = await ctx.db.rows<Colleague>(LIST_COLLEAGUES, [
    user.id,
    user.workspaceId,
    user.supervisorId,
    containing(search),
    readCursor(cursor, uuid()),
    limit + 1,
  ]);
  return toPage(rows, limit, (last) => last.id);
}

const FIND_ISSUE_RECIPIENT = prepared(`
  select ${COLLEAGUE_COLUMNS} from (
    select * from users where id in ($1, $3) union all select * from users where workspace_id = $2 and is_admin
  ) u
  where u.workspace_id = $2 and (u.id = $1 or u.active)
  order by u.id = $1, u.id is distinct from $3, u.id limit 1`);

/** The worker's supervisor, or else an administrator. A company's only administrator reports to themself. */
export async function findIssueRecipient(ctx: Context, user: User): Promise<Colleague> {
  return ctx.db.one(FIND_ISSUE_RECIPIENT, [user.id, user.workspaceId, user.supervisorId]);
}
