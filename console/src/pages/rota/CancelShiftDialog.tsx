import type { Scope } from '@shiftlark/core/rota/schemas';
import type { RotaShift } from '@shiftlark/core/rota/types';
import { formatDateTimeRange } from '@shiftlark/core/time/format';
import { useState, type ReactElement } from 'react';
import { useZone } from '../../api/account';
import { useUpdateShift } from '../../api/rota';
import { ConfirmDialog } from '../../kit/ConfirmDialog';
import { Notice } from '../../kit/Notice';
import { Pills } from '../../kit/Pills';
import { toast } from '../../kit/Toasts';
import { useNames } from './use-names';
import { SCOPE_OPTIONS } from './words';

interface CancelShiftDialogProps {
  shift: RotaShift;
  firstScope: Scope;
  onCancelled: () => void;
  onClose: () => void;
}

export function CancelShiftDialog({
  shift,
  firstScope,
  onCancelled,
  onClose,
}: CancelShiftDialogProps): ReactElement {
  const [scope, setScope] = useState(firstScope);
  const update = useUpdateShift(shift.id);
  const crew = useNames().people(shift.assigneeIds);

  async function cancel(): Promise<void> {
    await update.mutateAsync({ status: 'cancelled', scope });
    toast(scope === 'one' ? 'Shift cancelled' : 'This shift and the later ones are cancelled');
    onCancelled();
  }

  return (
    <ConfirmDialog
      title={scope === 'one' ? 'Cancel this shift?' : 'Cancel from this shift on?'}
      confirmLabel={scope === 'one' ? 'Cancel shift' : 'Cancel shifts'}
      cancelLabel="Go back"
      danger
      onConfirm={cancel}
      onClose={onClose}
    >
      <p>
        {shift.site.name}, {formatDateTimeRange(shift.start, shift.end, useZone())}.{' '}
        {crew ? `${crew} will be told.` : 'No one is on it.'}
      </p>
      {shift.repeat && (
        <Pills label="Which shifts" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
      )}
      {shift.status === 'in_progress' && (
        <Notice tone="warn">
          Someone is clocked in. They will be asked to clock out, and keep the time that they have worked.
        </Notice>
      )}
    </ConfirmDialog>
  );
}
