import { monday } from '@shiftlark/core/fields';
import { copyWeekSchema, shiftPatchSchema, shiftSchema } from '@shiftlark/core/rota/schemas';
import { object } from 'yup';
import { idParams } from '../../http/params';
import { route, type Route } from '../../http/route';
import { copyWeek } from '../../services/rota/copy-week';
import { createShift, updateShift } from '../../services/rota/edit';
import { rangeQuery } from '../../services/rota/page-range';
import { getRotaShift, pageRotaShifts } from '../../services/rota/read';
import { readRotaWeek } from '../../services/rota/week';

export const employerShiftRoutes: Route[] = [
  route({
    method: 'get',
    path: '/employer/shifts',
    caller: 'employer',
    summary: 'List shifts, the earliest first',
    query: rangeQuery,
    handle: async (ctx, { user, query }) => ({ body: await pageRotaShifts(ctx, user, query) }),
  }),
  route({
    method: 'post',
    path: '/employer/shifts',
    caller: 'employer',
    summary: 'Publish a shift, or a repeating one',
    body: shiftSchema,
    handle: async (ctx, { user, body }) => ({ status: 201, body: await createShift(ctx, user, body) }),
  }),
  route({
    method: 'post',
    path: '/employer/shifts/copy-week',
    caller: 'employer',
    summary: 'Copy one week’s shifts to another',
    body: copyWeekSchema,
    handle: async (ctx, { user, body }) => ({ body: await copyWeek(ctx, user, body) }),
  }),
  route({
    method: 'get',
    path: '/employer/shifts/:id',
    caller: 'employer',
    summary: 'Read a shift, with whose phones have fetched it',
    params: idParams,
    handle: async (ctx, { user, params }) => ({ body: await getRotaShift(ctx, user.workspaceId, params.id) }),
  }),
  route({
    method: 'patch',
    path: '/employer/shifts/:id',
    caller: 'employer',
    summary: 'Change, reassign or cancel a shift, alone or with those that follow it',
    params: idParams,
    body: shiftPatchSchema,
    handle: async (ctx, { user, params, body }) => ({ body: await updateShift(ctx, user, params.id, body) }),
  }),
  route({
    method: 'get',
    path: '/employer/rota/:weekStart',
    caller: 'employer',
    summary: 'Read a week of the rota in brief, with its double bookings',
    params: object({ weekStart: monday() }),
    handle: async (ctx, { user, params }) => ({ body: await readRotaWeek(ctx, user, params.weekStart) }),
  }),
];
