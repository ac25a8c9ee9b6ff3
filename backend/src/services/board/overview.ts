import type { Overview } from '@shiftlark/core/board/types';
import type { Context } from '../../context';
import { countExceptions } from '../attendance/exception-list';

export async function getOverview(ctx: Context, workspaceId: string): Promise<Overview> {
  const [overview, exceptions] = await Promise.all([
    ctx.db.one<Omit<Overview, 'exceptions'>>(
      `select json_build_object(
           'people', exists (select from users where workspace_id = $1 offset 1),
           'sites', exists (select from sites where workspace_id = $1),
           'shifts', exists (select from shifts where workspace_id = $1),
           'invitations', exists (select from users
             where workspace_id = $1 and (invited_at is not null or (last_synced_at is not null and not is_admin)))
         ) as "setUp",
         (select count(*) from issues where workspace_id = $1 and status <> 'resolved') as "openIssues",
         (select count(*) from deletion_requests where workspace_id = $1 and completed_at is null) as "deletionRequests"`,
      [workspaceId],
    ),
    countExceptions(ctx, workspaceId),
  ]);
  return { ...overview, exceptions };
}
