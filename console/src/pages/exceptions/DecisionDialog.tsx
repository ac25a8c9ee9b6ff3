import { yupResolver } from '@hookform/resolvers/yup';
import type { Exception, Verdict } from '@shiftlark/core/attendance/exception-types';
import { decisionSchema } from '@shiftlark/core/attendance/schemas';
import { formatMinutes } from '@shiftlark/core/time/format';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDecide } from '../../api/exceptions';
import { countOf } from '../../format';
import { CONCERN_NAMES } from '../../hours/words';
import { TextField } from '../../kit/Fields';
import { FormDialog } from '../../kit/FormDialog';
import { toast, toastProblem } from '../../kit/Toasts';
import { KIND_WORDS, minutesIf } from './words';

export interface Deciding {
  verdict: Verdict;
  exceptions: readonly Exception[];
}

export function DecisionDialog({
  verdict,
  exceptions,
  onDecided,
  onClose,
}: Deciding & { onDecided: () => void; onClose: () => void }): ReactElement {
  const accepting = verdict === 'accepted';
  const verb = accepting ? 'Accept' : 'Decline';
  const decide = useDecide(verdict);
  const form = useForm({
    resolver: yupResolver(decisionSchema),
    defaultValues: { reason: accepting ? 'Checked and agreed' : '' },
  });

  async function submit({ reason }: { reason: string }): Promise<void> {
    const { decided, failed } = await decide.mutateAsync({ ids: exceptions.map(({ id }) => id), reason });
    if (failed[0] && decided.length === 0) return form.setError('root', { message: failed[0].message });
    if (failed[0])
      toastProblem(`${countOf(failed.length, 'exception')} could not be ${verdict}. ${failed[0].message}`);
    else toast(`${countOf(decided.length, 'exception')} ${verdict}`);
    onDecided();
    onClose();
  }

  return (
    <FormDialog
      title={`${verb} ${exceptions.length === 1 ? 'this exception' : countOf(exceptions.length, 'exception')}?`}
      form={form}
      submitLabel={verb}
      danger={!accepting}
      onSubmit={submit}
      onClose={onClose}
    >
      <ul
        tabIndex={0}
        aria-label="Effect on hours"
        className="max-h-64 divide-y overflow-y-auto rounded-xl border"
      >
        {exceptions.map((exception) => {
          const [before, after] = [exception.effect.minutesNow, minutesIf(verdict, exception)];
          return (
            <li key={exception.id} className="flex justify-between gap-4 px-4 py-2.5">
              <div className="min-w-0">
                <p className="font-medium text-text">
                  {exception.userName} · {CONCERN_NAMES[exception.kind]}
                </p>
                <p className="text-caption">{KIND_WORDS[exception.kind][verdict]}</p>
              </div>
              <div className="shrink-0 text-right tabular-nums">
                <p className="font-semibold text-text">{formatMinutes(after)}</p>
                <p className="text-caption">{after === before ? 'as now' : `was ${formatMinutes(before)}`}</p>
              </div>
            </li>
          );
        })}
      </ul>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="Shown on their timesheet, with your name."
      />
    </FormDialog>
  );
}
