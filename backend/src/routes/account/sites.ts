import { sitePatchSchema, siteSchema } from '@shiftlark/core/account/schemas';
import { searchQuery } from '../../http/paging';
import { idParams } from '../../http/params';
import { route, type Route } from '../../http/route';
import { createSite, getSite, listSites, updateSite } from '../../services/account/sites';

export const siteRoutes: Route[] = [
  route({
    method: 'get',
    path: '/employer/sites',
    caller: 'employer',
    summary: 'List sites by name',
    query: searchQuery,
    handle: async (ctx, { user, query }) => ({ body: await listSites(ctx, user.workspaceId, query) }),
  }),
  route({
    method: 'post',
    path: '/employer/sites',
    caller: 'employer',
    summary: 'Add a site',
    body: siteSchema,
    handle: async (ctx, { user, body }) => ({
      status: 201,
      body: await createSite(ctx, user.workspaceId, body),
    }),
  }),
  route({
    method: 'get',
    path: '/employer/sites/:id',
    caller: 'employer',
    summary: 'Get a site',
    params: idParams,
    handle: async (ctx, { user, params }) => ({ body: await getSite(ctx, user.workspaceId, params.id) }),
  }),
  route({
    method: 'patch',
    path: '/employer/sites/:id',
    caller: 'employer',
    summary: 'Change a site',
    params: idParams,
    body: sitePatchSchema,
    handle: async (ctx, { user, params, body }) => ({
      body: await updateSite(ctx, user.workspaceId, params.id, body),
    }),
  }),
];
