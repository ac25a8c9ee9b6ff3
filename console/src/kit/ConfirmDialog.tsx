import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { errorMessage } from '../api/errors';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The dialog closes when this resolves, and shows the reason when it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, confirmLabel, cancelLabel = 'Cancel', danger, onConfirm, onClose, children } = props;
  const confirm = useMutation({ mutationFn: () => onConfirm(), onSuccess: () => onClose() });
  return (
    <Dialog
      title={title}
      onClose={() => !confirm.isPending && onClose()}
      footer={
        <>
          <Button label={cancelLabel} disabled={confirm.isPending} onClick={() => onClose()} />
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            busy={confirm.isPending}
            onClick={() => confirm.mutate()}
          />
        </>
      }
    >
      {children}
      {confirm.isError && <Notice tone="bad">{errorMessage(confirm.error)}</Notice>}
    </Dialog>
  );
}
