import type { ComponentType } from 'react';
import { useUnreadMessageCount } from '../api/threads';
import type { IconName } from '../components/Icon';
import { ChatListScreen } from '../screens/shared/chat/ChatListScreen';
import { ProfileScreen } from '../screens/shared/profile/ProfileScreen';
import { HomeScreen } from '../screens/worker/home/HomeScreen';
import { PayScreen } from '../screens/worker/pay/PayScreen';
import { ScheduleScreen } from '../screens/worker/schedule/ScheduleScreen';
import type { TabRoutes } from './routes';

export interface TabEntry {
  name: keyof TabRoutes;
  icon: IconName;
  component: ComponentType;
  /** A hook that gives the number on the tab's badge. */
  useUnreadCount?: () => number;
}

export const TABS: TabEntry[] = [
  { name: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Schedule', icon: 'calendar', component: ScheduleScreen },
  { name: 'Chat', icon: 'chatbubbles', component: ChatListScreen, useUnreadCount: useUnreadMessageCount },
  { name: 'Pay', icon: 'wallet', component: PayScreen },
  { name: 'Profile', icon: 'person', component: ProfileScreen },
];
