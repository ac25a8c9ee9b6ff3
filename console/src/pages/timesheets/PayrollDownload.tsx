import { yupResolver } from '@hookform/resolvers/yup';
import { payrollSchema, type PayrollRequest } from '@shiftlark/core/payroll/schemas';
import { PAYROLL_LAYOUTS, type PayrollLayout } from '@shiftlark/core/payroll/types';
import { sundayOf } from '@shiftlark/core/time/calendar';
import { formatMinutes } from '@shiftlark/core/time/format';
import type { LocalDate } from '@shiftlark/core/time/types';
import { downloadOutline } from 'ionicons/icons';
import { useId, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { downloadPayroll, usePayrollSummary } from '../../api/payroll';
import { useSettings } from '../../api/settings';
import { useUrlDrawer } from '../../hooks/use-url-state';
import { Button } from '../../kit/Button';
import { Drawer } from '../../kit/Drawer';
import { FieldRow } from '../../kit/FieldFrame';
import { SelectField, TextField } from '../../kit/Fields';
import { Form } from '../../kit/Form';
import { QueryState } from '../../kit/QueryState';
import { toast } from '../../kit/Toasts';
import { PayrollContents } from './PayrollContents';

const LAST_LAYOUT_KEY = 'shiftlark.payroll-layout';

const LAYOUT_WORDS: Record<PayrollLayout, { label: string; hint: string; splitsOvertime?: true }> = {
  standard: { label: 'Standard', hint: 'A row for each person, with minutes and decimal hours.' },
  detailed: { label: 'Detailed', hint: 'A row for each shift, with its site, for billing clients.' },
  gusto: { label: 'Gusto', hint: 'The payroll ID is the Gusto employee ID.', splitsOvertime: true },
  adp: { label: 'ADP', hint: 'The payroll ID is the ADP file number.', splitsOvertime: true },
};
const OPTIONS = PAYROLL_LAYOUTS.map((value) => ({ value, label: LAYOUT_WORDS[value].label }));

function useHint(layout: PayrollLayout): string {
  const threshold = useSettings().data?.overtimeThresholdMinutes;
  const { hint, splitsOvertime } = LAYOUT_WORDS[layout];
  if (!splitsOvertime || threshold === undefined) return hint;
  return threshold === null
    ? `${hint} All hours are regular until you set overtime in Settings.`
    : `${hint} Overtime starts after ${formatMinutes(threshold)} in a week.`;
}

function PayrollDrawer({ weekStart, onClose }: { weekStart: LocalDate; onClose: () => void }): ReactElement {
  const formId = useId();
  const form = useForm({
    resolver: yupResolver(payrollSchema),
    mode: 'onChange',
    defaultValues: {
      from: weekStart,
      to: sundayOf(weekStart),
      layout:
        PAYROLL_LAYOUTS.find((layout) => layout === localStorage.getItem(LAST_LAYOUT_KEY)) ?? 'standard',
    },
  });
  const { control, formState } = form;
  const [from, to, layout] = useWatch({ control, name: ['from', 'to', 'layout'] });
  const summary = usePayrollSummary({ from, to, layout });
  const hint = useHint(layout);

  async function submit(request: PayrollRequest): Promise<void> {
    await downloadPayroll(request);
    localStorage.setItem(LAST_LAYOUT_KEY, request.layout);
    toast('Payroll file downloaded');
  }

  return (
    <Drawer
      title="Payroll file"
      subtitle="The approved weeks whose Monday lies in the period"
      onClose={onClose}
      footer={
        <Button
          type="submit"
          form={formId}
          variant="primary"
          icon={downloadOutline}
          label="Download"
          busy={formState.isSubmitting}
          disabled={summary.data?.people === 0 || Boolean(summary.data?.refusal)}
        />
      }
    >
      <Form id={formId} form={form} onSubmit={submit}>
        <div onChange={() => void form.trigger('to')}>
          <FieldRow>
            <TextField control={control} name="from" label="From" type="date" />
            <TextField control={control} name="to" label="To" type="date" />
          </FieldRow>
        </div>
        <SelectField control={control} name="layout" label="Layout" options={OPTIONS} hint={hint} />
      </Form>
      {summary.isEnabled && (
        <QueryState query={summary}>{(contents) => <PayrollContents {...contents} />}</QueryState>
      )}
    </Drawer>
  );
}

export function PayrollDownload({ weekStart }: { weekStart: LocalDate }): ReactElement {
  const drawer = useUrlDrawer('payroll');
  return (
    <>
      <Button label="Payroll file" icon={downloadOutline} onClick={() => drawer.open('file')} />
      {drawer.id && <PayrollDrawer weekStart={weekStart} onClose={drawer.close} />}
    </>
  );
}
