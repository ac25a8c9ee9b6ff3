import type { Scope } from '@shiftlark/core/rota/schemas';
import type { RotaShift } from '@shiftlark/core/rota/types';
import { formatDateTimeRange } from '@shiftlark/core/time/format';
import { useState, type ReactElement } from 'react';
import { useZone } from '../../api/account';
import { useRotaShift, useUpdateShift } from '../../api/rota';
import { Button, LinkButton } from '../../kit/Button';
import { Drawer } from '../../kit/Drawer';
import { FormDrawer } from '../../kit/FormDrawer';
import { Pills } from '../../kit/Pills';
import { QueryState } from '../../kit/QueryState';
import { StatusChip } from '../../kit/StatusChip';
import { toast } from '../../kit/Toasts';
import { CancelShiftDialog } from './CancelShiftDialog';
import { Deliveries } from './Deliveries';
import { RepeatFields } from './RepeatFields';
import { patchOf, useShiftForm, valuesOf, type ShiftValues } from './shift-form';
import { ShiftFields } from './ShiftFields';
import { useNames } from './use-names';
import { savedMessage, SCOPE_OPTIONS } from './words';

function ShiftEditor({ shift, onClose }: { shift: RotaShift; onClose: () => void }): ReactElement {
  const zone = useZone();
  const names = useNames();
  const update = useUpdateShift(shift.id);
  const [opened] = useState(() => valuesOf(shift, zone));
  const [cancelling, setCancelling] = useState(false);
  const form = useShiftForm(opened);
  const scope = form.watch('scope');
  const isCancelled = shift.status === 'cancelled';
  const boardLabel = shift.status === 'missed' ? 'Add missing time' : 'See the work';

  /** One shift has no pattern of its own to change, and a series no single date. */
  function chooseScope(chosen: Scope): void {
    form.setValue('scope', chosen);
    if (chosen === 'following') return form.setValue('date', opened.date);
    form.setValue('everyWeeks', opened.everyWeeks);
    form.setValue('repeat', opened.repeat);
  }

  async function save(values: ShiftValues): Promise<void> {
    const saved = await update.mutateAsync({
      ...patchOf(opened, values, zone),
      ...(isCancelled && { status: 'scheduled' }),
    });
    toast(savedMessage(values.scope === 'one' ? 'Shift saved' : 'Shifts saved', saved, names, zone));
    onClose();
  }

  return (
    <>
      <FormDrawer
        form={form}
        title={shift.site.name}
        subtitle={
          <span className="flex flex-wrap items-center gap-2">
            {formatDateTimeRange(shift.start, shift.end, zone)} <StatusChip status={shift.status} />
          </span>
        }
        submitLabel={isCancelled ? 'Put back on the rota' : 'Save'}
        footer={
          <>
            {!isCancelled && (
              <Button
                label="Cancel shift"

                variant="quietDanger"
                onClick={() => setCancelling(true)}
              />
            )}
            {!isCancelled && shift.status !== 'scheduled' && (
              <LinkButton to={`/board?shift=${shift.id}`} label={boardLabel} variant="quiet" />
            )}
          </>
        }
        onSubmit={save}
        onClose={onClose}
      >
        <Deliveries shift={shift} />
        {shift.repeat && !isCancelled && (
          <div>
            <p className="mb-1.5 font-medium text-label">This shift repeats. Changes are for</p>
            <Pills label="Changes are for" options={SCOPE_OPTIONS} value={scope} onChange={chooseScope} />
          </div>
        )}
        <ShiftFields form={form} shiftId={shift.id}>
          {scope === 'following' && <RepeatFields control={form.control} />}
        </ShiftFields>
      </FormDrawer>
      {cancelling && (
        <CancelShiftDialog
          shift={shift}
          firstScope={scope}
          onCancelled={onClose}
          onClose={() => setCancelling(false)}
        />
      )}
    </>
  );
}

export function EditShiftDrawer({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const shift = useRotaShift(id);
  if (shift.data) return <ShiftEditor shift={shift.data} onClose={onClose} />;
  return (
    <Drawer title="Shift" onClose={onClose}>
      <QueryState query={shift}>{() => null}</QueryState>
    </Drawer>
  );
}
