import { alertCircleOutline, compassOutline, lockClosedOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { signOut } from '../api/account';
import { Button, LinkButton } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import { toastError } from '../kit/Toasts';

export function UnknownPage(): ReactElement {
  return (
    <EmptyState
      wholePage
      icon={compassOutline}
      title="There is no page at this address"
      action={<LinkButton to="/" variant="primary" label="Go to the live board" />}
    />
  );
}

export function BrokenPage(): ReactElement {
  return (
    <EmptyState
      wholePage
      icon={alertCircleOutline}
      title="This page could not be opened"
      hint="The connection may have dropped, or Shiftlark may just have been updated."
      action={<Button variant="primary" label="Reload" onClick={() => window.location.reload()} />}
    />
  );
}

export function NotAnAdministrator(): ReactElement {
  return (
    <main className="grid min-h-dvh place-items-center">
      <EmptyState
        wholePage
        icon={lockClosedOutline}
        title="You are no longer an administrator"
        hint="You can still use the Shiftlark app on your phone."
        action={
          <Button variant="primary" label="Sign out" onClick={() => void signOut().catch(toastError)} />
        }
      />
    </main>
  );
}
