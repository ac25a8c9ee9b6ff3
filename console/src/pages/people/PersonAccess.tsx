import type { Person } from '@shiftlark/core/account/employer-types';
import { formatDate } from '@shiftlark/core/time/format';
import { localDateOf } from '@shiftlark/core/time/zone';
import { arrowUndoOutline, logOutOutline, mailOutline, personRemoveOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useZone } from '../../api/account';
import { useSavePerson, useSignOutEverywhere } from '../../api/people';
import { formatAgo } from '../../format';
import { useNow } from '../../hooks/use-now';
import { Button } from '../../kit/Button';
import { Chip } from '../../kit/Chip';
import { ConfirmDialog } from '../../kit/ConfirmDialog';
import { toast, toastError } from '../../kit/Toasts';
import { InviteDialog } from './Invitations';
import { appLook } from './words';

function SignOutDialog({ person, onClose }: { person: Person; onClose: () => void }): ReactElement {
  const signOut = useSignOutEverywhere(person.id);
  return (
    <ConfirmDialog
      title={`Sign ${person.firstName} out everywhere?`}
      confirmLabel="Sign out"
      danger
      onConfirm={() => signOut.mutateAsync().then(() => toast(`${person.displayName} is signed out`))}
      onClose={onClose}
    >
      <p>Do this when a phone is lost or stolen. It can then no longer fetch or send anything.</p>
      <p>
        {person.firstName} can sign in again on any phone, with a code sent to {person.email}. If the lost
        phone can read that mailbox, change the address too.
      </p>
    </ConfirmDialog>
  );
}

export function PersonAccess({ person }: { person: Person }): ReactElement {
  const { active, deactivatedAt, lastSyncedAt, invitedAt, signedInPhones } = person;
  const nowMs = useNow();
  const zone = useZone();
  const save = useSavePerson(person.id);
  const [asking, setAsking] = useState<'invite' | 'sign-out' | null>(null);
  const rehire = (): void =>
    void save
      .mutateAsync({ active: true })
      .then(() => toast(`${person.displayName} can sign in again`), toastError);
  const history =
    (deactivatedAt && `On ${formatDate(localDateOf(deactivatedAt, zone), 'date')}`) ??
    (lastSyncedAt && `Phone last synced ${formatAgo(lastSyncedAt, nowMs)}`) ??
    (invitedAt && `Sent ${formatAgo(invitedAt, nowMs)}`);
  return (
    <div className="flex flex-col gap-3 rounded-xl border p-4">
      <p className="flex flex-wrap items-center gap-2 text-secondary">
        <Chip {...appLook(person)} /> {history}
      </p>
      <div className="flex flex-wrap gap-2">
        {!active && (
          <Button
            size="small"
            icon={arrowUndoOutline}
            label="Bring back"
            busy={save.isPending}
            onClick={rehire}
          />
        )}
        {active && (
          <Button
            size="small"
            icon={mailOutline}
            label={invitedAt ? 'Invite again' : 'Send invitation'}
            onClick={() => setAsking('invite')}
          />
        )}
        {active && (signedInPhones > 0 || person.isAdmin) && (
          <Button
            size="small"
            icon={logOutOutline}
            label="Sign out a lost phone"
            onClick={() => setAsking('sign-out')}
          />
        )}
      </div>
      {asking === 'invite' && <InviteDialog people={[person]} onClose={() => setAsking(null)} />}
      {asking === 'sign-out' && <SignOutDialog person={person} onClose={() => setAsking(null)} />}
    </div>
  );
}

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
