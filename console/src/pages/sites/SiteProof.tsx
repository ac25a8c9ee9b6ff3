import { yupResolver } from '@hookform/resolvers/yup';
import { PROOF_LIMITS } from '@shiftlark/core/limits';
import type { Site } from '@shiftlark/core/rota/types';
import { addDays, DAYS_PER_WEEK } from '@shiftlark/core/time/calendar';
import { periodSchema, type Period } from '@shiftlark/core/time/period';
import { localDateOf } from '@shiftlark/core/time/zone';
import { downloadOutline } from 'ionicons/icons';
import { useId, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useZone } from '../../api/account';
import { downloadSiteProof } from '../../api/reports';
import { useNow } from '../../hooks/use-now';
import { useUrlDrawer } from '../../hooks/use-url-state';
import { Button } from '../../kit/Button';
import { Dialog } from '../../kit/Dialog';
import { FieldRow } from '../../kit/FieldFrame';
import { TextField } from '../../kit/Fields';
import { Form } from '../../kit/Form';
import { toast } from '../../kit/Toasts';

function ProofDialog({ site, onClose }: { site: Site; onClose: () => void }): ReactElement {
  const formId = useId();
  const today = localDateOf(useNow(), useZone());
  const form = useForm({
    resolver: yupResolver(periodSchema),
    defaultValues: { from: addDays(today, 1 - DAYS_PER_WEEK), to: today },
  });
  const { control, formState } = form;

  async function submit(period: Period): Promise<void> {
    await downloadSiteProof(site.id, period);
    toast('Proof of work downloaded');
    onClose();
  }

  return (
    <Dialog
      title={`Proof of work for ${site.name}`}
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" onClick={onClose} />
          <Button
            type="submit"
            form={formId}
            variant="primary"
            icon={downloadOutline}
            label="Download PDF"
            busy={formState.isSubmitting}
          />
        </>
      }
    >
      <p>
        A PDF to send to your client, with times, verification, tasks, and before and after photos. It shows
        no routes or pay.
      </p>
      <Form id={formId} form={form} onSubmit={submit}>
        <FieldRow>
          <TextField control={control} name="from" label="From" type="date" />
          <TextField control={control} name="to" label="To" type="date" />
        </FieldRow>
      </Form>
      <p className="text-caption text-secondary">
        One report holds up to {PROOF_LIMITS.shifts} shifts and {PROOF_LIMITS.photos} photos.
      </p>
    </Dialog>
  );
}

export function SiteProofButton({ site }: { site: Site }): ReactElement {
  const { open } = useUrlDrawer('proof');
  return (
    <Button
      label="Proof of work"
      aria-label={`Proof of work for ${site.name}`}
      icon={downloadOutline}
      variant="quiet"
      size="small"
      onClick={() => open(site.id)}
    />
  );
}

/** The dialog that a `SiteProofButton` opens. */
export function SiteProof({ sites }: { sites: Site[] }): ReactElement | undefined {
  const { id, close } = useUrlDrawer('proof');
  const site = sites.find((candidate) => candidate.id === id);
  return site && <ProofDialog key={id} site={site} onClose={close} />;
}
