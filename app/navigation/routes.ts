import { useNavigation, useRoute, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { IconName } from '../components/Icon';
import type { PayRoutes } from './pay-screens';
import type { TeamRoutes } from './team-screens';
import type { WorkRoutes } from './work-screens';

export type TabRoutes = Record<'Home' | 'Schedule' | 'Chat' | 'Pay' | 'Profile', undefined>;

/** Every screen behind the sign-in, with its parameters. */
export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & WorkRoutes &
  TeamRoutes &
  PayRoutes;

export interface StackEntry {
  name: keyof Routes;
  component: ComponentType;
  /** Never brought back from lower in the stack, where an old result could pass for a new one. */
  startsAfresh?: boolean;
}

export interface TabEntry {
  name: keyof TabRoutes;
  icon: IconName;
  component: ComponentType;
  /** A hook that gives the number on the tab's badge. */
  useUnreadCount?: () => number;
}

export function useAppNavigation(): StackNavigationProp<Routes> {
  return useNavigation<StackNavigationProp<Routes>>();
}

/** The parameters of the screen that this is called in. */
export function useParams<Name extends keyof Routes>(): Routes[Name] {
  return useRoute().params as Routes[Name];
}
