import type { ReactElement } from 'react';
import { AccountContext, useIsInterrupted, useSession } from '../api/account';
import { QueryState } from '../kit/QueryState';
import { Toasts } from '../kit/Toasts';
import { SignInAgain, SignInPage } from '../pages/sign-in/SignInPage';
import { NotAnAdministrator } from './DeadEnds';
import { Shell } from './Shell';

/** Sign-in takes the place of whichever page was asked for, so a link still leads there afterwards. */
export function Root(): ReactElement {
  const isInterrupted = useIsInterrupted();
  return (
    <>
      <QueryState query={useSession()}>
        {(account) => {
          if (!account) return <SignInPage />;
          if (!account.user.isAdmin) return <NotAnAdministrator />;
          return (
            <AccountContext value={account}>
              <Shell key={account.user.id} />
            </AccountContext>
          );
        }}
      </QueryState>
      {isInterrupted && <SignInAgain />}
      <Toasts />
    </>
  );
}
