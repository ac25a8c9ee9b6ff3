import { yupResolver } from '@hookform/resolvers/yup';
import { CORRECTION_FAULTS } from '@shiftlark/core/attendance/correction-faults';
import {
  blankLine,
  changeOfTimes,
  changesNothing,
  correctionFormSchema,
  likeliestDate,
  nextToAdd,
  outcomeOf,
  placeForBreak,
  startingLines,
  timeLineSchema,
  type TimeLine,
} from '@shiftlark/core/attendance/correction-form';
import type { Timesheet } from '@shiftlark/core/attendance/timesheet-types';
import type { ClockEvent, ClockEventType, ShiftTimes } from '@shiftlark/core/attendance/types';
import { counts } from '@shiftlark/core/attendance/worked-time';
import { formatDateTimeRange, formatMinutes } from '@shiftlark/core/time/format';
import { addOutline, trashOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { useZone } from '../api/account';
import { useCorrect } from '../api/timesheets';
import { useNow } from '../hooks/use-now';
import { Button, IconButton } from '../kit/Button';
import { TextAreaField, TextField } from '../kit/Fields';
import { FormDrawer } from '../kit/FormDrawer';
import { Notice } from '../kit/Notice';
import { toast } from '../kit/Toasts';
import { EventList } from './EventList';
import { EVENT_NAMES } from './words';

interface CorrectionDrawerProps {
  personName: string;
  timesheet: Timesheet;
  shift: ShiftTimes & { id: string };
  onClose: () => void;
}

const ADD_LABELS = { in: 'Add clock-in', out: 'Add clock-out', stint: 'Add clock-in and out' };

const countedIds = (events: ClockEvent[]): string =>
  events
    .filter(counts)
    .map(({ id }) => id)
    .sort()
    .join();

function hoursOf(outcome: ReturnType<typeof outcomeOf> | null): string {
  if (!outcome) return '–';
  if (outcome.fault) return 'Check the times';
  return outcome.minutes === null ? 'Still clocked in' : formatMinutes(outcome.minutes);
}

export function CorrectionDrawer({
  personName,
  timesheet,
  shift,
  onClose,
}: CorrectionDrawerProps): ReactElement {
  const zone = useZone();
  const nowMs = useNow();
  const correct = useCorrect();
  const latest = timesheet.clockEvents.filter((event) => event.shiftId === shift.id);
  // Saving again after a lost reply must not correct twice, and an event that arrives meanwhile must not be voided unseen.
  const [{ id, events }, setBasis] = useState(() => ({ id: newId(), events: latest }));
  const form = useForm({
    resolver: yupResolver(correctionFormSchema),
    defaultValues: { reason: '', lines: startingLines(events, shift, zone, nowMs) },
  });
  const { control } = form;
  const { touchedFields, isSubmitting, errors } = form.formState;
  const { fields, insert, remove, replace } = useFieldArray({ control, name: 'lines' });
  const lines = useWatch({ control, name: 'lines' });
  const blank = (type: ClockEventType): TimeLine => blankLine(type, shift, zone);
  const addition = nextToAdd(fields);
  const isOvertaken = countedIds(latest) !== countedIds(events) && !isSubmitting;
  const outcome = lines.every((line) => timeLineSchema.isValidSync(line))
    ? outcomeOf(changeOfTimes(events, lines, zone), timesheet, shift, nowMs)
    : null;
  const warning = outcome?.fault && CORRECTION_FAULTS[outcome.fault];

  function startAgain(): void {
    setBasis({ id: newId(), events: latest });
    replace(startingLines(latest, shift, zone, nowMs));
  }

  /** Until the date is set by hand it follows the time, so that 01:00 changed to 21:20 does not add a day. */
  function followTime(index: number): void {
    const { type, time } = form.getValues(`lines.${index}`);
    if (!time || touchedFields.lines?.[index]?.date) return;
    form.setValue(`lines.${index}.date`, likeliestDate(type, time, shift, zone));
  }

  async function save(values: { reason: string; lines: TimeLine[] }): Promise<void> {
    const change = changeOfTimes(events, values.lines, zone);
    if (changesNothing(change))
      return form.setError('root', { message: 'Change, add or remove a time first.' });
    const decision = await correct.mutateAsync({
      id,
      userId: timesheet.userId,
      shiftId: shift.id,
      reason: values.reason,
      ...change,
    });
    const waits = timesheet.status === 'approved' && decision.minutesAfter !== decision.minutesBefore;
    const next = waits ? 'Accept the difference under Exceptions to pay it.' : `${personName} has been told.`;
    toast(`Corrected to ${formatMinutes(decision.minutesAfter)}. ${next}`);
    onClose();
  }

  return (
    <FormDrawer
      title="Correct time"
      subtitle={`${personName} · ${formatDateTimeRange(shift.start, shift.end, zone)}`}
      form={form}
      submitLabel="Save correction"
      onSubmit={save}
      onClose={onClose}
      footer={
        <p role="status">
          <span className="block text-caption text-secondary">Hours on this shift</span>{' '}
          <span className="block text-lg font-bold tabular-nums leading-6">{hoursOf(outcome)}</span>
        </p>
      }
    >
      {timesheet.status === 'approved' && (
        <Notice tone="info">
          This week is approved and will not change. Any difference appears under Exceptions: accept it there,
          and it is paid in the next open week.
        </Notice>
      )}
      {isOvertaken && (
        <>
          <Notice tone="warn" action={<Button size="small" label="Use these" onClick={startAgain} />}>
            This shift’s times have changed since you began. They are now:
          </Notice>
          <EventList events={latest.filter(counts)} shiftStart={shift.start} />
        </>
      )}
      {fields.map((line, index) => (
        <div
          key={line.id}
          role="group"
          aria-label={EVENT_NAMES[line.type]}
          className="grid grid-cols-[1fr_1.2fr_auto] gap-3"
        >
          <div onChange={() => followTime(index)}>
            <TextField
              control={control}
              name={`lines.${index}.time`}
              type="time"
              label={EVENT_NAMES[line.type]}
            />
          </div>
          <TextField control={control} name={`lines.${index}.date`} type="date" label="Date" />
          <IconButton
            label={`Remove ${EVENT_NAMES[line.type].toLowerCase()}`}
            icon={trashOutline}
            className="mt-7"
            onClick={() => remove(index)}
          />
        </div>
      ))}
      {warning && warning !== errors.root?.message && !isSubmitting && <Notice tone="warn">{warning}</Notice>}
      <div className="flex flex-wrap gap-2">
        <Button
          size="small"
          icon={addOutline}
          label="Add break"
          onClick={() => insert(placeForBreak(fields), [blank('break_start'), blank('break_end')])}
        />
        <Button
          size="small"
          icon={addOutline}
          label={ADD_LABELS[addition.what]}
          onClick={() => insert(addition.place, addition.types.map(blank))}
        />
      </div>
      <TextAreaField
        control={control}
        name="reason"
        label="Reason"
        hint={`${personName} will see the old times, the new times, your name and this reason.`}
      />
    </FormDrawer>
  );
}
