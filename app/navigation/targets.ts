import type { NotificationTarget } from '../device';
import { useAppNavigation } from './routes';

/** Opens the screen that a notification or an alert is about. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useAppNavigation();
  return ({ screen, id }) => {
    switch (screen) {
      case 'shift':
        return navigation.navigate('ShiftDetail', { shiftId: id });
      case 'thread':
        return navigation.navigate('Thread', { threadId: id });
      case 'pay_document':
        return navigation.navigate('PayDocument', { documentId: id });
      case 'timesheet':
        return navigation.navigate('Timesheet', { weekStart: id });
      case 'team':
        return navigation.navigate('TeamStatus');
      case 'alerts':
        return navigation.navigate('Alerts');
      case 'unsent':
        return navigation.navigate('Unsent');
    }
  };
}
