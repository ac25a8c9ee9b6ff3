import type { Route } from '../../http/route';
import { apiKeyRoutes } from './api-keys';
import { meRoutes } from './me';
import { peopleRoutes } from './people';
import { settingsRoutes } from './settings';
import { signInRoutes } from './sign-in';
import { siteRoutes } from './sites';

export const accountRoutes: Route[] = [
  ...signInRoutes,
  ...meRoutes,
  ...settingsRoutes,
  ...peopleRoutes,
  ...siteRoutes,
  ...apiKeyRoutes,
];
