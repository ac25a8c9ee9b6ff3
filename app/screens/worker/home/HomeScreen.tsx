import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinutes } from '@shiftlark/core/time/format';
import { useUnreadAlertCount } from '../../../api/alerts';
import { useNextShift } from '../../../api/shifts';
import { useWeekMinutes } from '../../../api/timesheets';
import { Across } from '../../../components/Across';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { QueryState } from '../../../components/QueryState';
import { Row, RowGroup } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Tile } from '../../../components/Tile';
import { useAppNavigation } from '../../../navigation/routes';
import { useAccount } from '../../../store/hooks';
import { NotificationsNotice } from '../../shared/permissions/NotificationsNotice';
import { ClockBanner } from '../clock/ClockBanner';
import { ClockBar } from '../clock/ClockBar';
import { NoShifts } from '../schedule/NoShifts';
import { ZoneNote } from '../schedule/ZoneNote';
import { ShiftNotice } from '../shift/ShiftNotice';
import { TaskChecklist } from '../shift/TaskChecklist';
import { Greeting } from './Greeting';
import { AutomaticClockOutNotice, RouteNotice, UnsentNotice } from './HomeNotices';
import { NextShiftCard } from './NextShiftCard';

function Tiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unread = useUnreadAlertCount();
  return (
    <Across>
      <Tile
        icon="time"
        figure={formatMinutes(useWeekMinutes())}
        label={t('home.weekHours')}
        onPress={() => navigation.navigate('Timesheet', {})}
      />
      <Tile
        icon="notifications"
        tone={unread > 0 ? 'warn' : undefined}
        figure={String(unread)}
        label={t('home.unreadAlerts')}
        onPress={() => navigation.navigate('Alerts')}
      />
    </Across>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useAccount();
  const query = useNextShift();
  const next = query.data;
  const open = (shiftId: string) => (): void => navigation.navigate('ShiftDetail', { shiftId });

  return (
    <Screen
      title={t('common.tabs.Home')}
      header={<Greeting />}
      refreshable
      footer={
        next && (
          <ClockBar
            shift={next}
            whileWaiting={<Button label={t('home.openShift')} icon="arrow-forward" onPress={open(next.id)} />}
          />
        )
      }
    >
      <ClockBanner />
      {next && <ShiftNotice shift={next} />}
      <AutomaticClockOutNotice />
      <UnsentNotice />
      <RouteNotice />
      <QueryState query={query}>
        {(shift) =>
          shift ? (
            <NextShiftCard shift={shift} onPress={open(shift.id)} />
          ) : (
            <Card flush>
              <NoShifts />
            </Card>
          )
        }
      </QueryState>
      <Tiles />
      {user.role === 'supervisor' && (
        <RowGroup>
          <Row
            icon="people"
            title={t('home.teamStatus')}
            subtitle={t('home.teamStatusHint')}
            onPress={() => navigation.navigate('TeamStatus')}
          />
        </RowGroup>
      )}
      <NotificationsNotice untilRefused />
      <ZoneNote />
      {next?.ownStatus === 'in_progress' && <TaskChecklist tasks={next.tasks} />}
    </Screen>
  );
}
