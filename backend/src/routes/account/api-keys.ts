import { apiKeySchema } from '@shiftlark/core/account/schemas';
import { pageQuery } from '../../http/paging';
import { idParams } from '../../http/params';
import { route, type Route } from '../../http/route';
import { createApiKey, listApiKeys, revokeApiKey } from '../../services/account/api-keys';

export const apiKeyRoutes: Route[] = [
  route({
    method: 'get',
    path: '/employer/api-keys',
    caller: 'administrator',
    summary: 'List API keys, newest first',
    query: pageQuery,
    handle: async (ctx, { user, query }) => ({ body: await listApiKeys(ctx, user.workspaceId, query) }),
  }),
  route({
    method: 'post',
    path: '/employer/api-keys',
    caller: 'administrator',
    summary: 'Make an API key that acts as you. It is shown once',
    body: apiKeySchema,
    handle: async (ctx, { user, body }) => ({ status: 201, body: await createApiKey(ctx, user, body.name) }),
  }),
  route({
    method: 'delete',
    path: '/employer/api-keys/:id',
    caller: 'administrator',
    summary: 'Revoke an API key',
    params: idParams,
    async handle(ctx, { user, params }) {
      await revokeApiKey(ctx, user.workspaceId, params.id);
      return { status: 204 };
    },
  }),
];
