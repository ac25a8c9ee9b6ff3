import type { Route } from '../../http/route';
import { chatRoutes } from './chat';
import { issueRoutes } from './issues';
import { photoRoutes } from './photos';
import { supervisionRoutes } from './supervision';

export const teamRoutes: Route[] = [...photoRoutes, ...issueRoutes, ...chatRoutes, ...supervisionRoutes];
