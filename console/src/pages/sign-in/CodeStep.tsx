import type { Branding } from '@shiftlark/core/account/types';
import { LIMITS } from '@shiftlark/core/limits';
import { SECOND_MS } from '@shiftlark/core/time/units';
import { useMutation } from '@tanstack/react-query';
import clsx from 'clsx';
import { useState, type ReactElement } from 'react';
import { signIn } from '../../api/account';
import { errorMessage } from '../../api/errors';
import { useNow } from '../../hooks/use-now';
import { Button } from '../../kit/Button';
import { CompanyMark } from '../../kit/CompanyMark';
import { FieldFrame } from '../../kit/FieldFrame';

const DIGITS = LIMITS.signInCodeDigits;

/** One input drawn as six boxes, so that paste and autofill work. */
function CodeField({
  code,
  error,
  onChange,
}: {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}): ReactElement {
  return (
    <FieldFrame label="Sign-in code" error={error} hint={`It works for ${LIMITS.signInCodeMinutes} minutes.`}>
      {(aria) => (
        <div className="group relative flex gap-2">
          {Array.from({ length: DIGITS }, (_, place) => (
            <span
              key={place}
              aria-hidden
              className={clsx(
                'grid h-14 flex-1 place-items-center rounded-lg border bg-field text-2xl font-bold',
                error ? 'border-bad-ink' : 'border-outline',
                place === Math.min(code.length, DIGITS - 1) &&
                  'outline-2 -outline-offset-1 outline-brand-text group-focus-within:outline',
              )}
            >
              {code[place]}
            </span>
          ))}
          <input
            {...aria}
            autoFocus
            autoComplete="one-time-code"
            inputMode="numeric"
            className="absolute inset-0 size-full opacity-0"
            value={code}
            onChange={({ target }) => onChange(target.value.replace(/\D/g, '').slice(0, DIGITS))}
          />
        </div>
      )}
    </FieldFrame>
  );
}

interface CodeStepProps {
  challengeId: string;
  company: Branding;
  email?: string;
  onResend: () => Promise<void>;
  onBack: () => void;
}

export function CodeStep({ challengeId, company, email, onResend, onBack }: CodeStepProps): ReactElement {
  const nowMs = useNow(SECOND_MS);
  const [sentMs] = useState(nowMs);
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string>();
  const waitSeconds = LIMITS.resendWaitSeconds - Math.floor((nowMs - sentMs) / SECOND_MS);

  function onError(error: Error): void {
    setCode('');
    setProblem(errorMessage(error));
  }
  const verify = useMutation({ mutationFn: signIn, onError });
  const resend = useMutation({ mutationFn: () => onResend(), onError });

  function submit(digits: string): void {
    if (digits.length < DIGITS) setProblem(`Enter the ${DIGITS} digits from the e-mail.`);
    else if (!verify.isPending) verify.mutate({ challengeId, code: digits });
  }

  return (
    <form
      className="flex flex-col gap-5"
      onSubmit={(event) => {
        event.preventDefault();
        submit(code);
      }}
    >
      <div className="flex flex-col items-center text-center">
        <CompanyMark company={company} size={56} />
        <h1 className="mt-3 max-w-full text-xl font-bold">{company.name}</h1>
        <p className="mt-1 max-w-full text-secondary">
          We sent a code to <strong className="font-semibold text-text">{email}</strong>
        </p>
      </div>
      <CodeField
        code={code}
        error={problem}
        onChange={(digits) => {
          setCode(digits);
          setProblem(undefined);
          if (digits.length === DIGITS) submit(digits);
        }}
      />
      <Button type="submit" variant="primary" label="Sign in" busy={verify.isPending} />
      <div className="-mx-3 -mt-2 flex min-h-9 items-center justify-between">
        <Button variant="quiet" size="small" label="Change address" onClick={onBack} />
        {waitSeconds > 0 ? (
          <span className="px-3 tabular-nums text-secondary">Resend in {waitSeconds} s</span>
        ) : (
          <Button
            variant="quiet"
            size="small"
            label="Resend code"
            busy={resend.isPending}
            onClick={() => resend.mutate()}
          />
        )}
      </div>
    </form>
  );
}
