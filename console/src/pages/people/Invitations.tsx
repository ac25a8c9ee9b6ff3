import type { Person } from '@shiftlark/core/account/employer-types';
import { mailOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useAccount } from '../../api/account';
import { useInvite } from '../../api/people';
import { countOf, countOfPeople } from '../../format';
import { useUrlDrawer } from '../../hooks/use-url-state';
import { Button } from '../../kit/Button';
import { ConfirmDialog } from '../../kit/ConfirmDialog';
import { Notice } from '../../kit/Notice';
import { toast } from '../../kit/Toasts';

export function InviteDialog({
  people,
  onClose,
}: {
  people: readonly Person[];
  onClose: () => void;
}): ReactElement {
  const { workspace } = useAccount();
  const invite = useInvite();
  const only = people.length === 1 ? people[0] : undefined;

  async function send(): Promise<void> {
    const invited = await invite.mutateAsync(people.map(({ id }) => id));
    toast(`${countOf(invited, 'invitation')} on the way`);
  }

  return (
    <ConfirmDialog
      title={`Invite ${only?.displayName ?? countOfPeople(people.length)}?`}
      confirmLabel="Send"
      onConfirm={send}
      onClose={onClose}
    >
      <p>
        {only?.email ?? 'Each of them'} gets an e-mail that says how to sign in to the app, with your company
        code <strong className="font-semibold text-text">{workspace.code}</strong>.
      </p>
    </ConfirmDialog>
  );
}

/** Nobody is e-mailed until the office chooses to, so this says who is still waiting. */
export function Invitations({ people }: { people: readonly Person[] }): ReactElement | null {
  const { user } = useAccount();
  const dialog = useUrlDrawer('invite');
  const waiting = people.filter(
    (person) =>
      person.active &&
      person.id !== user.id &&
      !person.invitedAt &&
      !person.lastSyncedAt &&
      person.signedInPhones === 0,
  );
  if (waiting.length === 0) return null;
  return (
    <>
      <Notice
        tone="info"
        icon={mailOutline}
        action={
          <Button
            size="small"
            label="Send invitations"
            className="-my-1"
            onClick={() => dialog.open('all')}
          />
        }
      >
        {countOf(waiting.length, 'person has', 'people have')} not been invited to the app yet.
      </Notice>
      {dialog.id && <InviteDialog people={waiting} onClose={dialog.close} />}
    </>
  );
}
