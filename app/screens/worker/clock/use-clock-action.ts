import type { ClockEventType } from '@shiftlark/core/attendance/types';
import { useTranslation } from 'react-i18next';
import type { ClockStatus } from '../../../api/clock';
import type { Action } from '../../../components/Button';
import { useAppNavigation } from '../../../navigation/routes';
import { CLOCK_ICONS } from './clock-icons';

export function useClockAction(shiftId: string, type: ClockEventType): Action {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    label: t(`clock.action.${type}`),
    icon: CLOCK_ICONS[type],
    onPress: () => navigation.navigate('Clock', { shiftId, type }),
  };
}

export function useBreakAction({ shift, breakSinceMs }: ClockStatus): Action {
  return useClockAction(shift.id, breakSinceMs === null ? 'break_start' : 'break_end');
}
