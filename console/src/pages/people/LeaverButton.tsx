import type { Person } from '@shiftlark/core/account/employer-types';
import { personRemoveOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useSavePerson } from '../../api/people';
import { Button } from '../../kit/Button';
import { ConfirmDialog } from '../../kit/ConfirmDialog';
import { toast } from '../../kit/Toasts';

export function LeaverButton({ person }: { person: Person }): ReactElement {
  const save = useSavePerson(person.id);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="quietDanger"
        icon={personRemoveOutline}
        label="Mark as leaver"
        className="-ml-3"
        onClick={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={`Has ${person.displayName} left?`}
          confirmLabel="Mark as leaver"
          danger
          onConfirm={() =>
            save.mutateAsync({ active: false }).then(() => toast(`${person.displayName} is now a leaver`))
          }
          onClose={() => setAsking(false)}
        >
          <ul className="flex list-disc flex-col gap-1 pl-5">
            <li>They are signed out at once, and cannot sign in again.</li>
            <li>Their hours and pay documents are kept, and hours still on their phone can yet arrive.</li>
            <li>Give their coming shifts to someone else in the rota.</li>
            {person.role === 'supervisor' && <li>Their team has no supervisor until you choose one.</li>}
            {person.isAdmin && <li>The API keys that they made stop working.</li>}
          </ul>
          <p>You can bring them back at any time.</p>
        </ConfirmDialog>
      )}
    </>
  );
}
