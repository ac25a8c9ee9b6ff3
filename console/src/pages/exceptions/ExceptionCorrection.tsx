import type { Exception } from '@shiftlark/core/attendance/exception-types';
import type { ReactElement } from 'react';
import { useTimesheet } from '../../api/timesheets';
import { CorrectionDrawer } from '../../hours/CorrectionDrawer';
import { QueryState } from '../../kit/QueryState';

export function ExceptionCorrection({
  exception: { userId, userName, shiftId, shift, weekStart },
  onClose,
}: {
  exception: Exception;
  onClose: () => void;
}): ReactElement {
  return (
    <QueryState query={useTimesheet(weekStart, userId)}>
      {(timesheet) => (
        <CorrectionDrawer
          personName={userName}
          timesheet={timesheet}
          shift={{ ...shift, id: shiftId }}
          onClose={onClose}
        />
      )}
    </QueryState>
  );
}
