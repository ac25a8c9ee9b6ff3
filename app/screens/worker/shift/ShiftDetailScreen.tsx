import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clockInWindow } from '@shiftlark/core/attendance/clock-in';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import { useClockStatus } from '../../../api/clock';
import { useShift, useShiftUpdated, type ShiftView } from '../../../api/shifts';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { Row, RowGroup } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { useAppNavigation, useParams } from '../../../navigation/routes';
import { useNow } from '../../../store/hooks';
import { BreakButton, ClockBar, useIsWithdrawn } from '../clock/ClockBar';
import { PhotosSection } from '../photos/PhotosSection';
import { ZoneNote } from '../schedule/ZoneNote';
import { Hours, Maps, Notes, Overview, Tasks } from './ShiftSections';

function ShiftNotice({ shift }: { shift: ShiftView }): ReactElement | null {
  const { t } = useTranslation();
  const working = useClockStatus(MINUTE_MS)?.shift;
  const canClockIn = clockInWindow(shift, useNow()) === 'open';
  if (useIsWithdrawn(shift)) return <Notice tone="bad" icon="ban" text={t('shifts.cancelledNotice')} />;
  if (!canClockIn || !working || working.id === shift.id) return null;
  return (
    <Notice
      tone="warn"
      icon="swap-horizontal"
      text={t('shifts.workingElsewhere', { site: working.site.name })}
    />
  );
}

export function ShiftDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { shiftId } = useParams<'ShiftDetail'>();
  const navigation = useAppNavigation();
  const query = useShift(shiftId);
  const status = useClockStatus(MINUTE_MS);
  useShiftUpdated(shiftId, () => showToast({ tone: 'info', title: t('shifts.updated') }));

  return (
    <Screen
      title={t('shifts.title')}
      refreshable
      secondary={status?.shift.id === shiftId && <BreakButton status={status} />}
      footer={query.data && <ClockBar shift={query.data} />}
    >
      <QueryState query={query}>
        {(shift) => (
          <>
            <ShiftNotice shift={shift} />
            <Overview shift={shift} />
            <ZoneNote />
            <Notes shift={shift} />
            <Hours shift={shift} />
            <Tasks shift={shift} />
            <Maps shift={shift} />
            <PhotosSection shiftId={shiftId} />
            <RowGroup>
              <Row
                icon="warning"
                tone="warn"
                title={t('shifts.reportIssue')}
                onPress={() => navigation.navigate('ReportIssue', { shiftId })}
              />
            </RowGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
