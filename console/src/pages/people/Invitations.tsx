import type { Person } from '@shiftlark/core/account/employer-types';
import { mailOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useAccount } from '../../api/account';
import { countOf } from '../../format';
import { useUrlDrawer } from '../../hooks/use-url-state';
import { Button } from '../../kit/Button';
import { Notice } from '../../kit/Notice';
import { InviteDialog } from './InviteDialog';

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
