import { payTabs } from './pay-screens';
import type { TabEntry } from './routes';
import { teamTabs } from './team-screens';

export const TABS: TabEntry[] = [...teamTabs, ...payTabs];
