import type { User } from '@shiftlark/core/account/types';
import { uuid } from '@shiftlark/core/fields';
import type { Page } from '@shiftlark/core/http';
import type { Colleague } from '@shiftlark/core/team/types';
import type { Context } from '../../context';
import { containing } from '../../db/database';
import { readCursor, toPage, type PageQuery } from '../../http/paging';

export const COLLEAGUE_COLUMNS = 'u.id, u.display_name as "displayName", u.role, u.active';

export function findColleague(ctx: Context, user: User, id: string): Promise<Colleague | undefined> {
  return ctx.db.first(`select ${COLLEAGUE_COLUMNS} from users u where u.id = $1 and u.workspace_id = $2`, [
    id,
    user.workspaceId,
  ]);
}

/** The caller's supervisor, then the people in a team with them, then the rest, each by name. */
const NEAREST_FIRST = `case when u.id = $3 then 0 when u.supervisor_id in ($1, $3) then 1 else 2 end,
  lower(u.display_name), u.id`;

export async function listColleagues(
  ctx: Context,
  user: User,
  { search = '', cursor, limit }: PageQuery & { search?: string },
): Promise<Page<Colleague>> {
  const rows = await ctx.db.rows<Colleague>(
    `select ${COLLEAGUE_COLUMNS} from users u
     where u.id <> $1 and u.workspace_id = $2 and u.active and unaccent(u.display_name) ilike unaccent($4)
       and ($5::uuid is null or (${NEAREST_FIRST}) >
         (select ${NEAREST_FIRST} from users u where u.id = $5 and u.workspace_id = $2))
     order by ${NEAREST_FIRST} limit $6`,
    [user.id, user.workspaceId, user.supervisorId, containing(search), readCursor(cursor, uuid()), limit + 1],
  );
  return toPage(rows, limit, (last) => last.id);
}

/** The worker's supervisor, or else an administrator. A company's only administrator reports to themself. */
export async function findIssueRecipient(ctx: Context, user: User): Promise<Colleague> {
  return ctx.db.one(
    `select ${COLLEAGUE_COLUMNS} from users u
     where u.workspace_id = $2 and (u.id = $1 or (u.active and (u.id = $3 or u.is_admin)))
     order by u.id = $1, u.id is distinct from $3, u.id limit 1`,
    [user.id, user.workspaceId, user.supervisorId],
  );
}
