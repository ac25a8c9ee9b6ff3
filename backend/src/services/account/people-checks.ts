import type { User } from '@shiftlark/core/account/types';
import type { Context } from '../../context';
import { violates } from '../../db/errors';
import { ApiError, conflict, unprocessable } from '../../http/errors';

/** Turns a clash with a colleague's e-mail or payroll id into its refusal. */
export function refuseDuplicate(error: unknown): never {
  if (violates(error, 'users_email')) {
    const message = 'Someone in this company already has that e-mail address.';
    throw conflict('email_taken', message, { email: message });
  }
  if (violates(error, 'users_payroll_id')) {
    const message = 'Someone in this company already has that payroll ID.';
    throw conflict('payroll_id_taken', message, { payrollId: message });
  }
  throw error;
}

export async function checkSupervisor(
  ctx: Context,
  workspaceId: string,
  supervisorId: string,
  userId?: string,
): Promise<void> {
  const supervisor = await ctx.db.first<Pick<User, 'role' | 'active'>>(
    'select role, active from users where workspace_id = $1 and id = $2',
    [workspaceId, supervisorId],
  );
  if (supervisor?.role === 'supervisor' && supervisor.active && supervisorId !== userId) return;

  const message =
    supervisorId === userId
      ? 'Nobody can be their own supervisor.'
      : 'Choose one of your current supervisors.';
  const extras = { fields: { supervisorId: message } };
  throw supervisor
    ? unprocessable('not_a_supervisor', message, extras)
    : new ApiError(404, 'not_found', message, extras);
}

export async function checkAnotherAdministrator(ctx: Context, leaving: User): Promise<void> {
  const another = await ctx.db.first(
    'select id from users where workspace_id = $1 and is_admin and active and id <> $2 limit 1',
    [leaving.workspaceId, leaving.id],
  );
  if (!another) {
    throw conflict('last_administrator', 'This is the only administrator. Make someone else one first.');
  }
}

export async function checkNoTeam(ctx: Context, supervisor: User): Promise<void> {
  if (
    await ctx.db.first('select id from users where supervisor_id = $1 and active limit 1', [supervisor.id])
  ) {
    const message = 'This person still has a team. Give its members another supervisor first.';
    throw conflict('has_team', message, { role: message });
  }
}
