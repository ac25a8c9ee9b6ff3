import { toMinutes } from '@shiftlark/core/attendance/worked-time';
import { overlaps } from '@shiftlark/core/rota/double-booking';
import { formatDateTimeRange, formatMinutes } from '@shiftlark/core/time/format';
import type { Bounds } from '@shiftlark/core/time/types';
import { toMs, weekStartOf } from '@shiftlark/core/time/zone';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useZone } from '../../api/account';
import { useRotaWeek } from '../../api/rota';
import { useSites } from '../../api/sites';
import { TextAreaField, TextField } from '../../kit/Fields';
import { Notice } from '../../kit/Notice';
import { PersonField } from '../../kit/PersonField';
import { PickerField } from '../../kit/Picker';
import { TaskListField } from '../../kit/TaskListField';
import { hasTimes, timesOf, type ShiftForm, type ShiftValues } from './shift-form';
import { useNames } from './use-names';

function DoubleBookings({
  shiftId,
  crew,
  times,
}: {
  shiftId?: string;
  crew: string[];
  times: Bounds;
}): ReactNode {
  const zone = useZone();
  const names = useNames();
  return useRotaWeek(weekStartOf(times.startMs, zone)).data?.map(
    ({ id, siteId, assigneeIds, start, end, status }) => {
      const busy = crew.filter((userId) => assigneeIds.includes(userId));
      if (busy.length === 0 || id === shiftId || status === 'cancelled') return null;
      if (!overlaps(times, { startMs: toMs(start), endMs: toMs(end) })) return null;
      return (
        <Notice key={id} tone="warn">
          {names.people(busy)} {busy.length === 1 ? 'is' : 'are'} also at {names.site(siteId)} on{' '}
          {formatDateTimeRange(start, end, zone)}.
        </Notice>
      );
    },
  );
}

interface ShiftFieldsProps {
  form: ShiftForm;
  shiftId?: string;
  /** The fields about repeating. */
  children?: ReactNode;
}

export function ShiftFields({ form: { control }, shiftId, children }: ShiftFieldsProps): ReactElement {
  const zone = useZone();
  const values = useWatch({ control, compute: (all: ShiftValues) => all });
  const times = hasTimes(values) ? timesOf(values, zone) : null;
  const sites = (useSites().data ?? []).map(({ id, name, address }) => ({
    value: id,
    label: name,
    detail: address,
  }));
  return (
    <>
      <PickerField
        control={control}
        name="siteId"
        label="Site"
        placeholder="Type a name or an address"
        options={sites}
      />
      <div>
        <div className="grid gap-3 min-[480px]:grid-cols-[5fr_4fr_4fr]">
          <TextField
            control={control}
            name="date"
            label="Date"
            type="date"
            readOnly={values.scope === 'following'}
          />
          <TextField control={control} name="startTime" label="Start" type="time" />
          <TextField control={control} name="endTime" label="End" type="time" />
        </div>
        {times && (
          <p className="mt-1.5 text-caption text-secondary">
            {formatDateTimeRange(times.startMs, times.endMs, zone)} ·{' '}
            {formatMinutes(toMinutes(times.endMs - times.startMs))} h
          </p>
        )}
      </div>
      <PersonField
        control={control}
        name="assigneeIds"
        label="People"
        hint={values.assigneeIds.length === 0 && 'With no one, the shift waits on the rota as unassigned.'}
        multiple
      />
      {times && <DoubleBookings shiftId={shiftId} crew={values.assigneeIds} times={times} />}
      {children}
      <TextAreaField control={control} name="instructions" label="Instructions" rows={2} optional />
      <TaskListField control={control} name="taskTitles" label="Tasks" optional />
    </>
  );
}
