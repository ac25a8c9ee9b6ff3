import type { WorkspaceSettings } from '@shiftlark/core/account/employer-types';
import type { SettingsPatch } from '@shiftlark/core/account/schemas';
import type { Workspace } from '@shiftlark/core/account/types';
import type { Context } from '../../context';
import { patchRow } from '../../db/patch';
import { getWorkspace } from './workspaces';

export async function getSettings(ctx: Context, workspaceId: string): Promise<WorkspaceSettings> {
  const payroll = await ctx.db.one<Omit<WorkspaceSettings, keyof Workspace>>(
    `select overtime_threshold_minutes as "overtimeThresholdMinutes", adp_company_code as "adpCompanyCode"
     from workspaces where id = $1`,
    [workspaceId],
  );
  return { ...(await getWorkspace(ctx, workspaceId)), ...payroll };
}

export async function updateSettings(
  ctx: Context,
  workspaceId: string,
  patch: SettingsPatch,
): Promise<WorkspaceSettings> {
  await patchRow(ctx.db, 'workspaces', workspaceId, {
    name: patch.name,
    primary_color: patch.primaryColor,
    geofence_default_m: patch.geofenceDefaultM,
    overtime_threshold_minutes: patch.overtimeThresholdMinutes,
    adp_company_code: patch.adpCompanyCode,
  });
  ctx.live.changed({ everyoneIn: workspaceId }, 'workspace', workspaceId);
  return getSettings(ctx, workspaceId);
}
