import type { Route } from '../../http/route';
import { employerShiftRoutes } from './employer';
import { workerShiftRoutes } from './worker';

export const rotaRoutes: Route[] = [...workerShiftRoutes, ...employerShiftRoutes];
