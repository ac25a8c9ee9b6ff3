import { useNavigation, useRoute, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ClockEventType } from '@shiftlark/core/attendance/types';
import type { LocalDate } from '@shiftlark/core/time/types';
import type { PhotoView } from '../api/photo-overlay';
import type { CameraScreens, Shot } from '../photos/capture';

export type TabRoutes = Record<'Home' | 'Schedule' | 'Chat' | 'Pay' | 'Profile', undefined>;

/** `shot` is the photo that was taken while Android had destroyed the app. */
type CameraRoutes = { [Screen in keyof CameraScreens]: CameraScreens[Screen] & { shot?: Shot } };

/** Every screen behind the sign-in, with its parameters. */
export type Routes = CameraRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ShiftDetail: { shiftId: string };
  LiveMap: { shiftId: string };
  OwnRoute: { shiftId: string };
  Clock: { shiftId: string; type: ClockEventType };
  PhotoGrid: { shiftId: string };
  Photo: { photo: PhotoView };
  NewMessage: undefined;
  Timesheet: { weekStart?: LocalDate };
  AskCorrection: { shiftId: string; weekStart?: LocalDate };
  PayDocument: { documentId: string };
  TeamStatus: undefined;
  MemberShifts: { userId: string; displayName: string };
  Alerts: undefined;
  Unsent: undefined;
};

export function useAppNavigation(): StackNavigationProp<Routes> {
  return useNavigation<StackNavigationProp<Routes>>();
}

/** The parameters of the screen that this is called in. */
export function useParams<Name extends keyof Routes>(): Routes[Name] {
  return useRoute().params as Routes[Name];
}
