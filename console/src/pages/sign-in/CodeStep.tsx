import type { Branding } from '@shiftlark/core/account/types';
import { LIMITS } from '@shiftlark/core/limits';
import { cssVariables, paletteFor } from '@shiftlark/core/theme/palette';
import { SECOND_MS } from '@shiftlark/core/time/units';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { signIn } from '../../api/account';
import { errorMessage } from '../../api/errors';
import { useNow } from '../../hooks/use-now';
import { Button } from '../../kit/Button';
import { CompanyMark } from '../../kit/CompanyMark';
import { useScheme } from '../../shell/theme';
import { CodeField } from './CodeField';

const DIGITS = LIMITS.signInCodeDigits;

interface CodeStepProps {
  challengeId: string;
  company: Branding;
  email?: string;
  onResend: () => Promise<void>;
  onBack: () => void;
}

export function CodeStep({ challengeId, company, email, onResend, onBack }: CodeStepProps): ReactElement {
  const scheme = useScheme();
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
      style={cssVariables(paletteFor(scheme, company.primaryColor))}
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
