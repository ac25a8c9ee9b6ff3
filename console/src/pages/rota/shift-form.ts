import { yupResolver } from '@hookform/resolvers/yup';
import { choice, list, localDate, localTime, text } from '@shiftlark/core/fields';
import { LIMITS } from '@shiftlark/core/limits';
import { spanBetween, spanOf, spanOn } from '@shiftlark/core/rota/clock-span';
import { detailsOf, shiftDetailsSchema } from '@shiftlark/core/rota/details';
import { titlesOf } from '@shiftlark/core/rota/plan';
import { crewField, SCOPES, type ShiftPatch, type ShiftRequest } from '@shiftlark/core/rota/schemas';
import type { RotaShift } from '@shiftlark/core/rota/types';
import type { Bounds } from '@shiftlark/core/time/types';
import { localDateOf, toInstant, toMs } from '@shiftlark/core/time/zone';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { array, number, object, string, type InferType } from 'yup';

const whenSchema = object({
  date: localDate(),
  startTime: localTime(),
  endTime: localTime(),
  /** Whole days on top of what the two times span. Only a shift made through the API can have any. */
  extraDays: number().defined(),
});

const shiftFormSchema = whenSchema.concat(shiftDetailsSchema).shape({
  siteId: string().required('Choose a site.'),
  assigneeIds: crewField,
  taskTitles: list(text(LIMITS.name), { min: 0, max: LIMITS.tasksPerShift }),
  scope: choice(SCOPES),
  /** Empty for a shift that does not repeat. */
  everyWeeks: string().defined(),
  repeat: object({ weekdays: array(number().defined()).defined(), until: string().defined() }).when(
    'everyWeeks',
    {
      is: Boolean,
      then: (repeat) => repeat.shape({ weekdays: array().min(1, 'Choose at least one day.') }),
    },
  ),
});

export type ShiftValues = InferType<typeof shiftFormSchema>;
export type ShiftForm = UseFormReturn<ShiftValues, unknown, ShiftValues>;

export function useShiftForm(defaultValues: ShiftValues): ShiftForm {
  return useForm({ resolver: yupResolver(shiftFormSchema), defaultValues });
}

export function hasTimes(values: ShiftValues): boolean {
  return whenSchema.isValidSync(values);
}

export function timesOf({ date, startTime, endTime, extraDays }: ShiftValues, zone: string): Bounds {
  const span = spanBetween(startTime, endTime);
  return spanOn({ ...span, endDay: span.endDay + extraDays }, date, zone);
}

export function valuesOf(shift: RotaShift, zone: string): ShiftValues {
  const { startTime, endTime, endDay } = spanOf({ startMs: toMs(shift.start), endMs: toMs(shift.end) }, zone);
  return {
    siteId: shift.siteId,
    date: localDateOf(shift.start, zone),
    startTime,
    endTime,
    extraDays: Math.max(0, endDay - spanBetween(startTime, endTime).endDay),
    assigneeIds: shift.assigneeIds,
    ...detailsOf(shift),
    taskTitles: titlesOf(shift.tasks),
    scope: 'one',
    everyWeeks: String(shift.repeat?.everyWeeks ?? ''),
    repeat: { weekdays: shift.repeat?.weekdays ?? [], until: shift.repeat?.until ?? '' },
  };
}

export function requestOf(values: ShiftValues, zone: string): ShiftRequest {
  const { siteId, assigneeIds, taskTitles, everyWeeks, repeat } = values;
  const { startMs, endMs } = timesOf(values, zone);
  return {
    siteId,
    assigneeIds,
    start: toInstant(startMs),
    end: toInstant(endMs),
    ...detailsOf(values),
    tasks: taskTitles.map((title) => ({ title })),
    repeat: everyWeeks
      ? { weekdays: repeat.weekdays, everyWeeks: Number(everyWeeks), until: repeat.until || null }
      : undefined,
  };
}

/** Only what was changed is sent, so that a colleague's edit, or one later date's cover, is not overwritten. */
export function patchOf(opened: ShiftValues, values: ShiftValues, zone: string): ShiftPatch {
  const before = new Map(Object.entries(requestOf(opened, zone)));
  const changed = Object.entries(requestOf(values, zone)).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before.get(name)),
  );
  return { ...Object.fromEntries(changed), scope: values.scope };
}
