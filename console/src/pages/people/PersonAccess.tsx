import type { Person } from '@shiftlark/core/account/employer-types';
import { arrowUndoOutline, logOutOutline, mailOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useZone } from '../../api/account';
import { useSavePerson, useSignOutEverywhere } from '../../api/people';
import { formatAgo, formatDayOf } from '../../format';
import { useNow } from '../../hooks/use-now';
import { Button } from '../../kit/Button';
import { Chip } from '../../kit/Chip';
import { ConfirmDialog } from '../../kit/ConfirmDialog';
import { toast, toastError } from '../../kit/Toasts';
import { InviteDialog } from './InviteDialog';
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
    (deactivatedAt && `On ${formatDayOf(deactivatedAt, zone)}`) ??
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
