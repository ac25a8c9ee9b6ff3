import type { Lookup } from '@shiftlark/core/account/schemas';
import type { SignInChallenge } from '@shiftlark/core/account/types';
import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { requestSignInCode } from '../../api/account';
import { Modal } from '../../kit/Modal';
import { Notice } from '../../kit/Notice';
import logo from '../../logo.svg';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInPage({ notice }: { notice?: ReactNode }): ReactElement {
  const [sent, setSent] = useState<(SignInChallenge & { lookup: Lookup }) | null>(null);
  const send = async (lookup: Lookup): Promise<void> =>
    setSent({ ...(await requestSignInCode(lookup)), lookup });
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center gap-6 bg-gradient-to-b from-entry-from to-entry-to p-6 short:gap-3 short:p-3">
      <title>Sign in · Shiftlark</title>
      <p className="flex flex-col items-center gap-3 text-2xl font-bold tracking-tight short:flex-row">
        <img
          src={logo}
          alt=""
          className="size-24 rounded-full border-2 border-info/30 bg-info/10 p-1.5 shadow-lg short:size-12 short:p-0.5"
        />
        Shiftlark
      </p>
      {notice}
      <div className="w-[25rem] max-w-full rounded-2xl bg-card p-8 shadow-xl">
        {sent?.challengeId ? (
          <CodeStep
            key={sent.challengeId}
            challengeId={sent.challengeId}
            company={sent.workspace}
            email={sent.lookup.email}
            onResend={() => send(sent.lookup)}
            onBack={() => setSent(null)}
          />
        ) : (
          <EmailStep onSend={send} />
        )}
      </div>
      <p className="text-center text-secondary">
        Looking for your own shifts? Use the Shiftlark app on your phone.
      </p>
    </main>
  );
}

/** Covers the page, which stays as it was for the same person and is cleared for anyone else. */
export function SignInAgain(): ReactElement {
  const id = useId();
  return (
    <Modal labelledBy={id} placement="cover" onDismiss={() => undefined}>
      <SignInPage
        notice={
          <div id={id} className="w-[25rem] max-w-full">
            <Notice tone="info">
              You were signed out. Sign in again, and what you typed will still be there.
            </Notice>
          </div>
        }
      />
    </Modal>
  );
}
