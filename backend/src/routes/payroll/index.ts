import { textFlag } from '@shiftlark/core/fields';
import { payrollSchema } from '@shiftlark/core/payroll/schemas';
import { route, type Route } from '../../http/route';
import { exportPayroll } from '../../services/payroll/export-file';
import { summarisePayroll } from '../../services/payroll/summary';

export const payrollRoutes: Route[] = [
  route({
    method: 'get',
    path: '/employer/payroll-export',
    caller: 'employer',
    summary: 'Download the approved weeks whose Monday lies in a period',
    query: payrollSchema.shape({ bom: textFlag() }),
    produces: 'text/csv',
    handle: async (ctx, { user, query }) => ({ file: await exportPayroll(ctx, user.workspaceId, query) }),
  }),
  route({
    method: 'get',
    path: '/employer/payroll-export/summary',
    caller: 'employer',
    summary: 'See what a payroll file would hold, who is left out and why',
    query: payrollSchema,
    handle: async (ctx, { user, query }) => ({ body: await summarisePayroll(ctx, user.workspaceId, query) }),
  }),
];
