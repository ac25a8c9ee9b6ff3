import { yupResolver } from '@hookform/resolvers/yup';
import { settingsSchema, type SettingsPatch } from '@shiftlark/core/account/schemas';
import { LIMITS } from '@shiftlark/core/limits';
import { brandColors } from '@shiftlark/core/theme/brand';
import { isHex } from '@shiftlark/core/theme/color';
import { trashOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAccount } from '../../api/account';
import { useSaveSettings } from '../../api/settings';
import { formatMegabytes } from '../../format';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Copyable } from '../../kit/Copyable';
import { TextField } from '../../kit/Fields';
import { FileDrop } from '../../kit/FileDrop';
import { Form } from '../../kit/Form';
import { LeaveGuard } from '../../kit/LeaveGuard';
import { Notice } from '../../kit/Notice';
import { Page } from '../../kit/Page';
import { toast } from '../../kit/Toasts';
import { ColorField } from './ColorField';
import { PhonePreview } from './PhonePreview';

const FORM_ID = 'branding';
const LOGO_RULE = `PNG, JPEG or WebP, up to ${formatMegabytes(LIMITS.logoBytes)}`;
const schema = settingsSchema.pick(['name', 'primaryColor']);

/** A logo that was chosen, or removed, and is not saved yet. */
interface LogoChange {
  file: File | null;
  url: string | null;
}

function adjustmentOf(color: string): string {
  const changesIn = (scheme: 'light' | 'dark'): boolean => {
    const { brandFill, brandText } = brandColors(color, scheme);
    return [brandFill, brandText].some((shade) => shade !== color.toUpperCase());
  };
  return [changesIn('light') && 'darker in the light theme', changesIn('dark') && 'lighter in the dark theme']
    .filter(Boolean)
    .join(' and ');
}

async function isUsableLogo(file: File): Promise<boolean> {
  return file.size <= LIMITS.logoBytes && (await createImageBitmap(file).catch(() => null)) !== null;
}

export function BrandingPage(): ReactElement {
  const { workspace } = useAccount();
  const save = useSaveSettings();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { name: workspace.name, primaryColor: workspace.primaryColor },
  });
  const { control, formState } = form;
  const { name = '', primaryColor: typedColor } = useWatch({ control });
  const [logo, setLogo] = useState<LogoChange>();
  const [refusedName, setRefusedName] = useState<string>();
  const preview = {
    name,
    primaryColor: isHex(typedColor) ? typedColor : workspace.primaryColor,
    logoUrl: logo ? logo.url : workspace.logoUrl,
  };
  const adjustment = adjustmentOf(preview.primaryColor);

  function changeLogo(next?: LogoChange): void {
    if (logo?.url) URL.revokeObjectURL(logo.url);
    setLogo(next);
    setRefusedName(undefined);
  }

  async function chooseLogo(file: File): Promise<void> {
    if (await isUsableLogo(file)) changeLogo({ file, url: URL.createObjectURL(file) });
    else setRefusedName(file.name);
  }

  async function submit(values: SettingsPatch): Promise<void> {
    await save.mutateAsync({ ...values, logo: logo?.file });
    form.reset(values);
    changeLogo(undefined);
    toast('Saved. Your team’s phones change by themselves.');
  }

  return (
    <Page
      title="Branding"
      subtitle="How the app looks on your team’s phones"
      actions={
        <Button
          type="submit"
          form={FORM_ID}
          variant="primary"
          label="Save"
          className="min-w-28"
          busy={formState.isSubmitting}
        />
      }
    >
      {(formState.isDirty || logo) && <LeaveGuard />}
      <div className="grid items-start gap-6 xl:grid-cols-[24rem_1fr]">
        <Card>
          <Form id={FORM_ID} form={form} onSubmit={submit}>
            <TextField control={control} name="name" label="Company name" />
            <div className="flex flex-col gap-1.5">
              <div className="flex items-center justify-between font-medium text-label">
                Logo
                {preview.logoUrl && (
                  <Button
                    size="small"
                    variant="quietDanger"
                    icon={trashOutline}
                    label="Remove"
                    className="-my-2"
                    onClick={() => changeLogo({ file: null, url: null })}
                  />
                )}
              </div>
              <FileDrop
                label={preview.logoUrl ? 'Choose another logo' : 'Choose a logo'}
                hint={LOGO_RULE}
                accept="image/png,image/jpeg,image/webp"
                onFiles={([file]) => void chooseLogo(file)}
              />
              {refusedName && (
                <Notice tone="bad">
                  {refusedName} cannot be used. Choose a {LOGO_RULE}.
                </Notice>
              )}
            </div>
            <ColorField control={control} name="primaryColor" label="Colour" />
            <Copyable
              label="Company code"
              text={workspace.code}
              hint="Your team types this to find you when they sign in."
            />
          </Form>
        </Card>
        <section aria-label="Preview" className="flex flex-col items-center gap-5">
          <div className="flex flex-wrap justify-center gap-6">
            <PhonePreview company={preview} scheme="light" />
            <PhonePreview company={preview} scheme="dark" />
          </div>
          <p role="status" className="max-w-md text-balance text-center text-secondary">
            {adjustment && `Where it would be hard to read, your colour is made ${adjustment}.`}
          </p>
        </section>
      </div>
    </Page>
  );
}
