import type { IssuedDocument } from '@shiftlark/core/pay/types';
import { arrowUndoOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useWithdraw } from '../../api/pay-documents';
import { countOf } from '../../format';
import { Button } from '../../kit/Button';
import { ConfirmDialog } from '../../kit/ConfirmDialog';
import { toast } from '../../kit/Toasts';

interface WithdrawButtonProps {
  documents: IssuedDocument[];
  onWithdrawn?: () => void;
}

export function WithdrawButton({ documents, onWithdrawn }: WithdrawButtonProps): ReactElement {
  const withdraw = useWithdraw();
  const [asking, setAsking] = useState(false);
  const [first, second] = documents;
  const subject =
    first && !second ? `${first.displayName}’s ${first.kind}` : countOf(documents.length, 'document');

  async function confirm(): Promise<void> {
    await withdraw.mutateAsync(documents.map(({ id }) => id));
    toast(`${subject} withdrawn`);
    onWithdrawn?.();
  }

  return (
    <>
      <Button
        variant="quietDanger"
        icon={arrowUndoOutline}
        label="Withdraw"
        onClick={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          danger
          title={`Withdraw ${subject}?`}
          confirmLabel="Withdraw"
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        >
          <p>
            A withdrawn PDF is deleted here, and from the person’s phone when it next has a connection. A copy
            that they have already shared or saved elsewhere cannot be taken back.
          </p>
        </ConfirmDialog>
      )}
    </>
  );
}
