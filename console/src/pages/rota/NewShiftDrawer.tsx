import type { EmployerSite } from '@shiftlark/core/account/employer-types';
import { BLANK_DETAILS } from '@shiftlark/core/rota/details';
import { isLocalDate, weekdayOf } from '@shiftlark/core/time/calendar';
import type { LocalDate } from '@shiftlark/core/time/types';
import { weekStartOf } from '@shiftlark/core/time/zone';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useZone } from '../../api/account';
import { useCreateShift } from '../../api/rota';
import { useSites } from '../../api/sites';
import { useSetUrlParams } from '../../hooks/use-url-state';
import { FormDrawer } from '../../kit/FormDrawer';
import { toast } from '../../kit/Toasts';
import { RepeatFields } from './RepeatFields';
import { requestOf, useShiftForm, type ShiftForm, type ShiftValues } from './shift-form';
import { ShiftFields } from './ShiftFields';
import { useNames } from './use-names';
import { savedMessage } from './words';

/** What the pressed cell of the grid already says about a new shift. */
export interface ShiftSeed {
  date: LocalDate;
  personId?: string;
  site?: EmployerSite;
}

/** Until they are edited, the tasks follow the site and the repeat's day follows the date. */
function useFollowingDefaults({ control, getFieldState, setValue }: ShiftForm): void {
  const [siteId, date] = useWatch({ control, name: ['siteId', 'date'] });
  const savedTasks = useSites().data?.find(({ id }) => id === siteId)?.taskTitles;
  useEffect(() => {
    if (savedTasks && !getFieldState('taskTitles').isTouched) setValue('taskTitles', savedTasks);
  }, [savedTasks, getFieldState, setValue]);
  useEffect(() => {
    if (isLocalDate(date) && !getFieldState('repeat.weekdays').isTouched)
      setValue('repeat.weekdays', [weekdayOf(date)]);
  }, [date, getFieldState, setValue]);
}

export function NewShiftDrawer({ seed, onClose }: { seed: ShiftSeed; onClose: () => void }): ReactElement {
  const zone = useZone();
  const names = useNames();
  const create = useCreateShift();
  const setUrlParams = useSetUrlParams();
  const form = useShiftForm({
    siteId: seed.site?.id ?? '',
    date: seed.date,
    startTime: '09:00',
    endTime: '17:00',
    extraDays: 0,
    assigneeIds: seed.personId ? [seed.personId] : [],
    ...BLANK_DETAILS,
    taskTitles: seed.site?.taskTitles ?? [],
    scope: 'one',
    everyWeeks: '',
    repeat: { weekdays: [weekdayOf(seed.date)], until: '' },
  });
  useFollowingDefaults(form);

  async function publish(values: ShiftValues): Promise<void> {
    const shift = await create.mutateAsync(requestOf(values, zone));
    toast(savedMessage(shift.repeat ? 'Repeating shift published' : 'Shift published', shift, names, zone));
    setUrlParams({ shift: null, week: weekStartOf(shift.start, zone) });
  }

  return (
    <FormDrawer form={form} title="New shift" submitLabel="Publish" onSubmit={publish} onClose={onClose}>
      <ShiftFields form={form}>
        <RepeatFields control={form.control} optional />
      </ShiftFields>
    </FormDrawer>
  );
}
