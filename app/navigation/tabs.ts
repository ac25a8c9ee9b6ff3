import { ProfileScreen } from '../screens/shared/profile/ProfileScreen';
import { HomeScreen } from '../screens/worker/home/HomeScreen';
import { ScheduleScreen } from '../screens/worker/schedule/ScheduleScreen';
import { payTabs } from './pay-screens';
import type { TabEntry } from './routes';
import { teamTabs } from './team-screens';

export const TABS: TabEntry[] = [
  { name: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Schedule', icon: 'calendar', component: ScheduleScreen },
  ...teamTabs,
  ...payTabs,
  { name: 'Profile', icon: 'person', component: ProfileScreen },
];
