import type { Route } from '../../http/route';
import { clockRoutes } from './clock';
import { decisionRoutes } from './decisions';
import { timesheetRoutes } from './timesheets';

export const attendanceRoutes: Route[] = [...clockRoutes, ...timesheetRoutes, ...decisionRoutes];
