import type { Route } from '../../http/route';
import { deletionRoutes } from './deletion';
import { documentRoutes } from './documents';

export const payRoutes: Route[] = [...documentRoutes, ...deletionRoutes];
