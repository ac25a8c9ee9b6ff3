import { logOutOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { signOut, useAccount } from '../api/account';
import { IconButton } from '../kit/Button';
import { PersonLines } from '../kit/Lines';
import { toastError } from '../kit/Toasts';

export function SignedIn(): ReactElement {
  const { user } = useAccount();
  return (
    <div className="flex min-w-0 flex-1 items-center justify-center gap-1">
      <div className="min-w-0 flex-1 md:max-lg:hidden">
        <PersonLines name={user.displayName} detail="Administrator" />
      </div>
      <IconButton label="Sign out" icon={logOutOutline} onClick={() => void signOut().catch(toastError)} />
    </div>
  );
}
