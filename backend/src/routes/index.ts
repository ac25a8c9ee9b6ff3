import type { Route } from '../http/route';
import { accountRoutes } from './account';
import { alertsRoutes } from './alerts';
import { attendanceRoutes } from './attendance';
import { boardRoutes } from './board';
import { deletionRoutes } from './deletion';
import { importsRoutes } from './imports';
import { payRoutes } from './pay';
import { payrollRoutes } from './payroll';
import { reportsRoutes } from './reports';
import { rotaRoutes } from './rota';
import { teamRoutes } from './team';
import { systemRoutes } from './system';

export const routes: Route[] = [
  ...accountRoutes,
  ...alertsRoutes,
  ...rotaRoutes,
  ...importsRoutes,
  ...attendanceRoutes,
  ...teamRoutes,
  ...boardRoutes,
  ...payRoutes,
  ...deletionRoutes,
  ...payrollRoutes,
  ...reportsRoutes,
  ...systemRoutes(() => routes),
];
