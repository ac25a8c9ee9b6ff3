import { periodSchema } from '@shiftlark/core/time/period';
import { idParams } from '../../http/params';
import { route, type Route } from '../../http/route';
import { readShiftProof, readSiteProof } from '../../services/reports/proof';
import { makeProofPdf } from '../../services/reports/proof-pdf';

export const reportsRoutes: Route[] = [
  route({
    method: 'get',
    path: '/employer/shifts/:id/proof-of-work',
    caller: 'employer',
    summary: 'Download a shift’s proof of work, to send to the client',
    params: idParams,
    produces: 'application/pdf',
    handle: async (ctx, { user, params }) => ({
      file: await makeProofPdf(ctx, await readShiftProof(ctx, user, params.id)),
    }),
  }),
  route({
    method: 'get',
    path: '/employer/sites/:id/proof-of-work',
    caller: 'employer',
    summary: 'Download a site’s proof of work for a period, to send to the client',
    params: idParams,
    query: periodSchema,
    produces: 'application/pdf',
    handle: async (ctx, { user, params, query }) => ({
      file: await makeProofPdf(ctx, await readSiteProof(ctx, user, params.id, query)),
    }),
  }),
];
