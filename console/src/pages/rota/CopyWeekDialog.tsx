import { yupResolver } from '@hookform/resolvers/yup';
import { copyWeekSchema, type CopyWeekRequest } from '@shiftlark/core/rota/schemas';
import { addDays, DAYS_PER_WEEK } from '@shiftlark/core/time/calendar';
import type { LocalDate } from '@shiftlark/core/time/types';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useCopyWeek, useRotaWeek } from '../../api/rota';
import { countOf, formatWeek } from '../../format';
import { FieldRow } from '../../kit/FieldFrame';
import { SelectField } from '../../kit/Fields';
import { FormDialog } from '../../kit/FormDialog';
import { toast } from '../../kit/Toasts';

const WEEKS_EACH_WAY = 8;

interface CopyWeekDialogProps {
  weekStart: LocalDate;
  onCopied: (to: LocalDate) => void;
  onClose: () => void;
}

export function CopyWeekDialog({ weekStart, onCopied, onClose }: CopyWeekDialogProps): ReactElement {
  const weekAt = (weeks: number): LocalDate => addDays(weekStart, weeks * DAYS_PER_WEEK);
  // Someone looking at a week with nothing of its own wants to fill it, and otherwise to repeat it.
  const isBare = useRotaWeek(weekStart).data?.every(({ repeats }) => repeats);
  const defaultValues = isBare ? { from: weekAt(-1), to: weekStart } : { from: weekStart, to: weekAt(1) };
  const form = useForm({ resolver: yupResolver(copyWeekSchema), defaultValues });
  const copy = useCopyWeek();
  const options = Array.from({ length: 2 * WEEKS_EACH_WAY + 1 }, (_, index) =>
    weekAt(index - WEEKS_EACH_WAY),
  ).map((value) => ({ value, label: formatWeek(value) }));

  async function submit(weeks: CopyWeekRequest): Promise<void> {
    const { created, skipped } = await copy.mutateAsync(weeks);
    if (created + skipped === 0) return form.setError('from', { message: 'This week has no shifts.' });
    toast(created > 0 ? `${countOf(created, 'shift')} copied` : 'That week has all of these shifts already');
    onClose();
    onCopied(weeks.to);
  }

  return (
    <FormDialog form={form} title="Copy a week" submitLabel="Copy shifts" onSubmit={submit} onClose={onClose}>
      <FieldRow>
        <SelectField control={form.control} name="from" label="Copy from" options={options} />
        <SelectField control={form.control} name="to" label="Copy to" options={options} />
      </FieldRow>
      <p className="text-secondary">
        Each shift keeps its time, people, instructions and tasks, and everyone gets one alert. Repeating and
        cancelled shifts, and any that are there already, are left out.
      </p>
    </FormDialog>
  );
}
