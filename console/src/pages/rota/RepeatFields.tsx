import { MOST_WEEKS_BETWEEN_REPEATS } from '@shiftlark/core/rota/schemas';
import { daysOfWeek, weekdayOf } from '@shiftlark/core/time/calendar';
import { formatDate } from '@shiftlark/core/time/format';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useThisWeek } from '../../hooks/use-week';
import { FieldError, FieldRow } from '../../kit/FieldFrame';
import { SelectField, TextField } from '../../kit/Fields';
import type { ShiftForm } from './shift-form';

const NEVER = { value: '', label: 'Does not repeat' };
const INTERVALS = Array.from({ length: MOST_WEEKS_BETWEEN_REPEATS }, (_, index) => ({
  value: String(index + 1),
  label: index === 0 ? 'Every week' : `Every ${index + 1} weeks`,
}));

function Weekdays({ control }: Pick<ShiftForm, 'control'>): ReactElement {
  const { field, fieldState } = useController({ control, name: 'repeat.weekdays' });
  return (
    <fieldset className="space-y-1.5" onBlur={field.onBlur}>
      <legend className="font-medium text-label">On these days</legend>
      <div className="grid grid-cols-7 gap-1.5">
        {daysOfWeek(useThisWeek()).map((date) => {
          const weekday = weekdayOf(date);
          const chosen = field.value.includes(weekday);
          return (
            <button
              key={weekday}
              type="button"
              aria-pressed={chosen}
              aria-label={formatDate(date, 'weekdayLong')}
              onClick={() =>
                field.onChange(
                  chosen
                    ? field.value.filter((other) => other !== weekday)
                    : [...field.value, weekday].sort(),
                )
              }
              className={clsx(
                'min-h-11 rounded-lg border font-medium transition',
                chosen ? 'border-brand-edge bg-brand-fill text-on-brand' : 'text-label hover:border-outline',
              )}
            >
              {formatDate(date, 'weekday')}
            </button>
          );
        })}
      </div>
      {fieldState.error && <FieldError message={fieldState.error.message} />}
    </fieldset>
  );
}

export function RepeatFields({
  control,
  optional,
}: Pick<ShiftForm, 'control'> & { optional?: boolean }): ReactElement {
  const repeats = useWatch({ control, name: 'everyWeeks' }) !== '';
  return (
    <>
      <FieldRow>
        <SelectField
          control={control}
          name="everyWeeks"
          label="Repeat"
          options={optional ? [NEVER, ...INTERVALS] : INTERVALS}
        />
        {repeats && <TextField control={control} name="repeat.until" label="Until" type="date" optional />}
      </FieldRow>
      {repeats && <Weekdays control={control} />}
    </>
  );
}
