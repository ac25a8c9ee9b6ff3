import { idParams } from '../../http/params';
import { route, type Route } from '../../http/route';
import { getBoardShift, listBoard } from '../../services/board/entries';
import { getOverview } from '../../services/board/overview';

export const boardRoutes: Route[] = [
  route({
    method: 'get',
    path: '/employer/overview',
    caller: 'employer',
    summary: 'Tell how far set-up has come and count what waits for a decision',
    handle: async (ctx, { user }) => ({ body: await getOverview(ctx, user.workspaceId) }),
  }),
  route({
    method: 'get',
    path: '/employer/board',
    caller: 'employer',
    summary: 'List everyone on today’s and still-running shifts, with their attendance',
    handle: async (ctx, { user }) => ({ body: { items: await listBoard(ctx, user), nextCursor: null } }),
  }),
  route({
    method: 'get',
    path: '/employer/board/shifts/:id',
    caller: 'employer',
    summary: 'Get a shift with the attendance of each of its crew',
    params: idParams,
    handle: async (ctx, { user, params }) => ({
      body: await getBoardShift(ctx, user.workspaceId, params.id),
    }),
  }),
];
