import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import { useClockStatus } from '../../../api/clock';
import { useShift, useShiftUpdated } from '../../../api/shifts';
import { QueryState } from '../../../components/QueryState';
import { Row, RowGroup } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/toast';
import { useAppNavigation, useParams } from '../../../navigation/routes';
import { ClockNotice } from '../clock/ClockBanner';
import { BreakButton, ClockBar } from '../clock/ClockBar';
import { PhotosSection } from '../photos/PhotosSection';
import { ZoneNote } from '../schedule/ZoneNote';
import { ShiftNotice } from './ShiftNotice';
import { Hours, Maps, Notes, Overview } from './ShiftSections';
import { TaskChecklist } from './TaskChecklist';

export function ShiftDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { shiftId } = useParams<'ShiftDetail'>();
  const navigation = useAppNavigation();
  const query = useShift(shiftId);
  const status = useClockStatus(MINUTE_MS);
  const isHere = status?.shift.id === shiftId;
  useShiftUpdated(shiftId, () => showToast({ tone: 'info', title: t('shifts.updated') }));

  return (
    <Screen
      title={t('shifts.title')}
      refreshable
      secondary={isHere && <BreakButton status={status} />}
      footer={query.data && <ClockBar shift={query.data} />}
    >
      <QueryState query={query}>
        {(shift) => (
          <>
            <ShiftNotice shift={shift} />
            {isHere && <ClockNotice status={status} />}
            <Overview shift={shift} />
            <ZoneNote />
            <Notes shift={shift} />
            <Hours shift={shift} />
            <TaskChecklist tasks={shift.tasks} />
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
