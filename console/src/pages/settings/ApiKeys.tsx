import { yupResolver } from '@hookform/resolvers/yup';
import type { ApiKey } from '@shiftlark/core/account/employer-types';
import { apiKeySchema } from '@shiftlark/core/account/schemas';
import { addOutline, keyOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useApiKeys, useCreateApiKey, useRevokeApiKey } from '../../api/settings';
import { formatAgo } from '../../format';
import { useNow } from '../../hooks/use-now';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { ConfirmDialog } from '../../kit/ConfirmDialog';
import { Copyable } from '../../kit/Copyable';
import { Dialog } from '../../kit/Dialog';
import { EmptyState } from '../../kit/EmptyState';
import { TextField } from '../../kit/Fields';
import { FormDialog } from '../../kit/FormDialog';
import { Lines } from '../../kit/Lines';
import { Notice } from '../../kit/Notice';
import { QueryState } from '../../kit/QueryState';
import { StatusChip } from '../../kit/StatusChip';
import { Table, type Column } from '../../kit/Table';
import { toast } from '../../kit/Toasts';

function NewKeyDialog({ onClose }: { onClose: () => void }): ReactElement {
  const create = useCreateApiKey();
  const form = useForm({ resolver: yupResolver(apiKeySchema), defaultValues: { name: '' } });
  if (create.data) {
    return (
      <Dialog
        title="Copy your new key"
        onClose={onClose}
        footer={<Button variant="primary" label="Done" onClick={onClose} />}
      >
        <Copyable label="API key" text={create.data.token} />
        <Notice tone="warn">
          It is shown only this once. Whoever has it can read and change your company’s data, so pass it on as
          you would a password.
        </Notice>
      </Dialog>
    );
  }
  return (
    <FormDialog
      title="New API key"
      form={form}
      submitLabel="Create key"
      onSubmit={(key) => create.mutateAsync(key)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint="What will use it, such as your payroll software."
      />
    </FormDialog>
  );
}

function RevokeDialog({ apiKey, onClose }: { apiKey: ApiKey; onClose: () => void }): ReactElement {
  const revoke = useRevokeApiKey();
  return (
    <ConfirmDialog
      title={`Revoke “${apiKey.name}”?`}
      confirmLabel="Revoke key"
      danger
      onConfirm={() => revoke.mutateAsync(apiKey.id).then(() => toast('Key revoked'))}
      onClose={onClose}
    >
      <p>Whatever uses this key stops working at once. This cannot be undone.</p>
    </ConfirmDialog>
  );
}

export function ApiKeys(): ReactElement {
  const nowMs = useNow();
  const [creating, setCreating] = useState(false);
  const [revoking, setRevoking] = useState<ApiKey | null>(null);
  const columns: Column<ApiKey>[] = [
    { header: 'Key', cell: (key) => <Lines title={key.name} detail={`${key.prefix}…`} /> },
    {
      header: 'Made by',
      cell: (key) => <Lines title={key.createdByName} detail={formatAgo(key.createdAt, nowMs)} />,
    },
    {
      header: 'Last used',
      className: 'w-36',
      cell: (key) => (key.lastUsedAt ? formatAgo(key.lastUsedAt, nowMs) : 'Never'),
    },
    {
      header: 'Access',
      hideHeader: true,
      align: 'right',
      className: 'w-32',
      cell: (key) =>
        key.revokedAt ? (
          <StatusChip status="cancelled" label="Revoked" />
        ) : (
          <Button
            size="small"
            variant="quietDanger"
            label="Revoke"
            aria-label={`Revoke ${key.name}`}
            onClick={() => setRevoking(key)}
          />
        ),
    },
  ];
  return (
    <Card
      title="API keys"
      icon={keyOutline}
      description={
        <>
          A key lets other software work with your people, rota and hours. Whoever connects it will want the{' '}
          <a className="link" href="/openapi.json" target="_blank" rel="noreferrer">
            OpenAPI document
          </a>
          .
        </>
      }
      action={<Button icon={addOutline} label="New key" onClick={() => setCreating(true)} />}
    >
      <QueryState query={useApiKeys()}>
        {(keys) => (
          <Table
            plain
            label="API keys"
            columns={columns}
            rows={keys}
            rowId={({ id }) => id}
            empty={
              <EmptyState
                icon={keyOutline}
                title="No keys"
                hint="You need none to use Shiftlark or to download payroll files."
              />
            }
          />
        )}
      </QueryState>
      {creating && <NewKeyDialog onClose={() => setCreating(false)} />}
      {revoking && <RevokeDialog apiKey={revoking} onClose={() => setRevoking(null)} />}
    </Card>
  );
}
