import { useMutation } from '@tanstack/react-query';
import { downloadOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { downloadShiftProof } from '../../api/reports';
import { Button } from '../../kit/Button';
import { toast, toastError } from '../../kit/Toasts';

export function ShiftProofButton({ shiftId }: { shiftId: string }): ReactElement {
  const proof = useMutation({
    mutationFn: downloadShiftProof,
    onSuccess: () => toast('Proof of work downloaded'),
    onError: toastError,
  });
  return (
    <Button
      label="Proof of work"
      icon={downloadOutline}
      busy={proof.isPending}
      onClick={() => proof.mutate(shiftId)}
    />
  );
}
