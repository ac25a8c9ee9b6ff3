import path from 'node:path';
import { splitName } from '@shiftlark/core/account/full-name';
import type { WorkspaceInput } from '@shiftlark/core/account/schemas';
import type { Account, Workspace } from '@shiftlark/core/account/types';
import { DEFAULT_BRAND_COLOR } from '@shiftlark/core/theme/brand';
import { utcOffsetMinutes } from '@shiftlark/core/time/zone';
import type { Context } from '../../context';
import { prepared } from '../../db/database';
import { conflict } from '../../http/errors';
import { getUser } from './users';

type WorkspaceRow = Omit<Workspace, 'logoUrl' | 'utcOffsetMinutes'> & { logoKey: string | null };

interface Created {
  workspaceId: string;
  adminId: string;
}

const FIND_WORKSPACE = prepared(`
  select id, code, name, timezone, primary_color as "primaryColor", logo_key as "logoKey",
    geofence_default_m as "geofenceDefaultM"
  from workspaces where id = $1`);

export async function getWorkspace(ctx: Context, workspaceId: string): Promise<Workspace> {
  const { logoKey, ...workspace } = await ctx.db.one<WorkspaceRow>(FIND_WORKSPACE, [workspaceId]);
  return {
    ...workspace,
    // A new logo gets a new address, so phones may keep the old one for ever.
    logoUrl:
      logoKey && `${ctx.settings.publicUrl}/workspaces/${workspaceId}/logo?v=${path.basename(logoKey)}`,
    utcOffsetMinutes: utcOffsetMinutes(ctx.now(), workspace.timezone),
  };
}

export async function getAccount(ctx: Context, userId: string): Promise<Account> {
  const user = await getUser(ctx, userId);
  return { user, workspace: await getWorkspace(ctx, user.workspaceId) };
}

/** Makes a company and its first administrator. */
export async function createWorkspace({ db }: Pick<Context, 'db'>, input: WorkspaceInput): Promise<Created> {
  const { firstName, lastName } = splitName(input.adminName);
  const created = await db.first<Created>(
    `with workspace as (
       insert into workspaces (name, code, timezone, primary_color) values ($1, upper($2), $3, $4)
       on conflict (code) do nothing returning id)
     insert into users (workspace_id, email, first_name, last_name, role, is_admin)
     select id, lower($5), $6, $7, 'supervisor', true from workspace
     returning workspace_id as "workspaceId", id as "adminId"`,
    [input.name, input.code, input.timezone, DEFAULT_BRAND_COLOR, input.adminEmail, firstName, lastName],
  );
  if (!created) throw conflict('code_taken', `The company code ${input.code} is taken. Choose another.`);
  return created;
}
