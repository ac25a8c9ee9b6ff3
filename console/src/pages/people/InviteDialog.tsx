import type { Person } from '@shiftlark/core/account/employer-types';
import type { ReactElement } from 'react';
import { useAccount } from '../../api/account';
import { useInvite } from '../../api/people';
import { countOf, countOfPeople } from '../../format';
import { ConfirmDialog } from '../../kit/ConfirmDialog';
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
