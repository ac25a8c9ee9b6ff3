import type { Person } from '@shiftlark/core/account/employer-types';
import type { Role } from '@shiftlark/core/account/types';
import type { Page } from '@shiftlark/core/http';
import type { Context } from '../../context';
import { containing, fitsSearch } from '../../db/search';
import { notFound } from '../../http/errors';
import { nameCursor, readCursor, toPage, type PageQuery } from '../../http/paging';
import { sessionCutoffs } from './sessions';
import { USER_COLUMNS } from './users';

interface PeopleQuery extends PageQuery {
  search?: string;
  active?: boolean;
  role?: Role;
}

const SELECT_PEOPLE = `
  select ${USER_COLUMNS}, u.invited_at as "invitedAt", u.last_synced_at as "lastSyncedAt",
    u.deactivated_at as "deactivatedAt",
    (select count(*) from sessions s
     where s.user_id = u.id and s.client = 'phone' and s.left_at is null and s.last_used_at > $2
    ) as "signedInPhones"
  from users u where u.workspace_id = $1`;

export async function getPerson(ctx: Context, workspaceId: string, userId: string): Promise<Person> {
  const person = await ctx.db.first<Person>(`${SELECT_PEOPLE} and u.id = $3`, [
    workspaceId,
    sessionCutoffs(ctx).usedSince,
    userId,
  ]);
  if (!person) throw notFound('person');
  return person;
}

export async function listPeople(
  ctx: Context,
  workspaceId: string,
  query: PeopleQuery,
): Promise<Page<Person>> {
  const after = readCursor(query.cursor, nameCursor);
  const people = await ctx.db.rows<Person>(
    `${SELECT_PEOPLE} and u.erased_at is null
       and ($3::text is null or ${fitsSearch('$3', 'u.display_name', 'u.email', 'u.payroll_id')})
       and ($4::boolean is null or u.active = $4) and ($5::text is null or u.role = $5)
       and ($6::text is null or (lower(u.display_name), u.id) > (lower($6), $7))
     order by lower(u.display_name), u.id limit $8`,
    [
      workspaceId,
      sessionCutoffs(ctx).usedSince,
      query.search ? containing(query.search) : null,
      query.active,
      query.role,
      after?.name,
      after?.id,
      query.limit + 1,
    ],
  );
  return toPage(people, query.limit, ({ displayName, id }) => ({ name: displayName, id }));
}
