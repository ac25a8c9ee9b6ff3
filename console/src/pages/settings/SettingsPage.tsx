import { yupResolver } from '@hookform/resolvers/yup';
import type { WorkspaceSettings } from '@shiftlark/core/account/employer-types';
import { settingsSchema } from '@shiftlark/core/account/schemas';
import { decimal } from '@shiftlark/core/fields';
import type { Appearance } from '@shiftlark/core/theme/tokens';
import { businessOutline, contrastOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { InferType } from 'yup';
import { useSaveSettings, useSettings } from '../../api/settings';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { FieldFrame, FieldRow } from '../../kit/FieldFrame';
import { NumberField, TextField } from '../../kit/Fields';
import { Form } from '../../kit/Form';
import { LeaveGuard } from '../../kit/LeaveGuard';
import { Page } from '../../kit/Page';
import { Pills } from '../../kit/Pills';
import { QueryState } from '../../kit/QueryState';
import { toast } from '../../kit/Toasts';
import { useAppearance } from '../../shell/theme';
import { ApiKeys } from './ApiKeys';

const APPEARANCES: { value: Appearance; label: string }[] = [
  { value: 'system', label: 'Same as this computer' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const schema = settingsSchema
  .pick(['geofenceDefaultM', 'adpCompanyCode'])
  .shape({ overtimeHours: decimal({ min: 1, max: 7 * 24 }).nullable() });

function CompanySettings({ settings }: { settings: WorkspaceSettings }): ReactElement {
  const { timezone, geofenceDefaultM, overtimeThresholdMinutes, adpCompanyCode } = settings;
  const save = useSaveSettings();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      geofenceDefaultM,
      overtimeHours: overtimeThresholdMinutes && overtimeThresholdMinutes / 60,
      adpCompanyCode: adpCompanyCode ?? '',
    },
  });
  const { control, formState } = form;

  async function submit({ overtimeHours, ...others }: InferType<typeof schema>): Promise<void> {
    await save.mutateAsync({
      ...others,
      overtimeThresholdMinutes: overtimeHours && Math.round(overtimeHours * 60),
    });
    form.reset(form.getValues());
    toast('Settings saved');
  }

  return (
    <Form form={form} onSubmit={submit}>
      {formState.isDirty && <LeaveGuard />}
      <FieldRow>
        <NumberField
          control={control}
          name="geofenceDefaultM"
          label="Usual site radius in metres"
          hint="For new sites. Your present sites keep theirs."
        />
        <FieldFrame label="Time zone" hint="Every time and week is in this zone. It cannot be changed.">
          {(aria) => (
            <input
              readOnly
              value={timezone.replaceAll('_', ' ')}
              className="input border-divider"
              {...aria}
            />
          )}
        </FieldFrame>
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="overtimeHours"
          label="Weekly hours before overtime"
          optional
          hint="For payroll files. Left empty, no hours are overtime."
        />
        <TextField
          control={control}
          name="adpCompanyCode"
          label="ADP company code"
          optional
          hint="Only needed if ADP runs your payroll."
        />
      </FieldRow>
      <Button
        type="submit"
        variant="primary"
        label="Save"
        className="min-w-28 self-end"
        busy={formState.isSubmitting}
      />
    </Form>
  );
}

export function SettingsPage(): ReactElement {
  const { appearance } = useAppearance();
  return (
    <Page title="Settings" subtitle="Defaults for your company, and connections to other software">
      <div className="flex max-w-4xl flex-col gap-5">
        <Card title="Company" icon={businessOutline} description="For everyone in your company.">
          <QueryState query={useSettings()}>
            {(settings) => <CompanySettings settings={settings} />}
          </QueryState>
        </Card>
        <Card title="Appearance" icon={contrastOutline} description="Only for you, on this computer.">
          <Pills
            label="Theme"
            options={APPEARANCES}
            value={appearance}
            onChange={(chosen) => useAppearance.setState({ appearance: chosen })}
          />
        </Card>
        <ApiKeys />
      </div>
    </Page>
  );
}
