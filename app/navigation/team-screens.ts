import type { PhotoView } from '../api/photo-overlay';
import { useUnreadMessageCount } from '../api/threads';
import type { CameraScreens, Shot } from '../photos/capture';
import { ChatListScreen } from '../screens/shared/chat/ChatListScreen';
import { NewMessageScreen } from '../screens/shared/chat/NewMessageScreen';
import { ThreadScreen } from '../screens/shared/chat/ThreadScreen';
import { PhotoScreen } from '../screens/shared/photos/PhotoScreen';
import { MemberShiftsScreen } from '../screens/supervisor/MemberShiftsScreen';
import { TeamStatusScreen } from '../screens/supervisor/TeamStatusScreen';
import { ReportIssueScreen } from '../screens/worker/issue/ReportIssueScreen';
import { PhotoCaptureScreen } from '../screens/worker/photos/PhotoCaptureScreen';
import { PhotoGridScreen } from '../screens/worker/photos/PhotoGridScreen';
import type { StackEntry, TabEntry } from './routes';

/** `shot` is the photo that was taken while Android had destroyed the app. */
type CameraRoutes = { [Screen in keyof CameraScreens]: CameraScreens[Screen] & { shot?: Shot } };

export type TeamRoutes = CameraRoutes & {
  PhotoGrid: { shiftId: string };
  Photo: { photo: PhotoView };
  NewMessage: undefined;
  TeamStatus: undefined;
  MemberShifts: { userId: string; displayName: string };
};

export const teamTabs: TabEntry[] = [
  { name: 'Chat', icon: 'chatbubbles', component: ChatListScreen, useUnreadCount: useUnreadMessageCount },
];

export const teamScreens: StackEntry[] = [
  { name: 'PhotoCapture', component: PhotoCaptureScreen },
  { name: 'PhotoGrid', component: PhotoGridScreen },
  { name: 'Photo', component: PhotoScreen },
  { name: 'ReportIssue', component: ReportIssueScreen },
  { name: 'NewMessage', component: NewMessageScreen },
  { name: 'Thread', component: ThreadScreen },
  { name: 'TeamStatus', component: TeamStatusScreen },
  { name: 'MemberShifts', component: MemberShiftsScreen },
];
