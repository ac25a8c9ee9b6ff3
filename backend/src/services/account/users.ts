import type { PreferencesChange } from '@shiftlark/core/account/schemas';
import type { User } from '@shiftlark/core/account/types';
import type { Context } from '../../context';
import { prepared } from '../../db/database';
import type { Written } from '../../http/written';

/** Selects a `User` from `users u`. */
export const USER_COLUMNS = `
  u.id, u.workspace_id as "workspaceId", u.email, u.first_name as "firstName", u.last_name as "lastName",
  u.display_name as "displayName", u.role, u.supervisor_id as "supervisorId", u.is_admin as "isAdmin",
  u.payroll_id as "payrollId", u.language, u.push_enabled as "pushEnabled", u.active`;

const GET_USER = prepared(`select ${USER_COLUMNS} from users u where u.id = $1`);

export function getUser(ctx: Context, userId: string): Promise<User> {
  return ctx.db.one<User>(GET_USER, [userId]);
}

export async function changePreferences(
  ctx: Context,
  userId: string,
  change: PreferencesChange,
): Promise<Written<Required<PreferencesChange>>> {
  const applied = await ctx.db.run(
    `with unseen as (
       insert into applied_writes (user_id, id) values ($1, $2) on conflict do nothing returning user_id)
     update users set push_enabled = coalesce($3, push_enabled), language = coalesce($4, language)
     where id = (select user_id from unseen)`,
    [userId, change.id, change.pushEnabled, change.language],
  );
  if (applied) ctx.live.changed({ users: [userId] }, 'person', userId);
  const { pushEnabled, language } = await getUser(ctx, userId);
  return { result: { id: change.id, pushEnabled, language }, isNew: applied > 0 };
}
