import { invitationsSchema, personPatchSchema, personSchema } from '@shiftlark/core/account/schemas';
import { ROLES } from '@shiftlark/core/account/types';
import { choice, textFlag } from '@shiftlark/core/fields';
import { searchQuery } from '../../http/paging';
import { idParams } from '../../http/params';
import { route, type Route } from '../../http/route';
import { checkKeyMayChange } from '../../services/account/api-keys';
import { invitePeople } from '../../services/account/invitations';
import { createPerson, signOutEverywhere, updatePerson } from '../../services/account/people';
import { getPerson, listPeople } from '../../services/account/people-list';
import { isApiKey } from '../../services/account/tokens';

export const peopleRoutes: Route[] = [
  route({
    method: 'get',
    path: '/employer/people',
    caller: 'employer',
    summary: 'List people by name',
    query: searchQuery.shape({ active: textFlag(), role: choice(ROLES).optional() }),
    handle: async (ctx, { user, query }) => ({ body: await listPeople(ctx, user.workspaceId, query) }),
  }),
  route({
    method: 'post',
    path: '/employer/people',
    caller: 'employer',
    summary: 'Add a person',
    body: personSchema,
    async handle(ctx, { user, body, credential }) {
      if (isApiKey(credential?.token)) await checkKeyMayChange(ctx, user.workspaceId, body);
      return { status: 201, body: await createPerson(ctx, user.workspaceId, body) };
    },
  }),
  route({
    method: 'get',
    path: '/employer/people/:id',
    caller: 'employer',
    summary: 'Get a person',
    params: idParams,
    handle: async (ctx, { user, params }) => ({ body: await getPerson(ctx, user.workspaceId, params.id) }),
  }),
  route({
    method: 'patch',
    path: '/employer/people/:id',
    caller: 'employer',
    summary: 'Change a person, or mark them as a leaver',
    params: idParams,
    body: personPatchSchema,
    async handle(ctx, { user, params, body, credential }) {
      if (isApiKey(credential?.token)) await checkKeyMayChange(ctx, user.workspaceId, body, params.id);
      return { body: await updatePerson(ctx, user.workspaceId, params.id, body) };
    },
  }),
  route({
    method: 'post',
    path: '/employer/people/:id/sign-out',
    caller: 'employer',
    summary: 'Sign a person out everywhere',
    params: idParams,
    async handle(ctx, { user, params, credential }) {
      await signOutEverywhere(ctx, user.workspaceId, params.id, credential?.token);
      return { status: 204 };
    },
  }),
  route({
    method: 'post',
    path: '/employer/invitations',
    caller: 'employer',
    summary: 'E-mail people the company code and how to sign in',
    body: invitationsSchema,
    handle: async (ctx, { user, body }) => ({
      body: { invited: await invitePeople(ctx, user.workspaceId, body.userIds) },
    }),
  }),
];
