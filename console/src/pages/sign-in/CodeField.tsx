import { codeDigitsIn } from '@shiftlark/core/account/sign-in-code';
import { LIMITS } from '@shiftlark/core/limits';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { FieldFrame } from '../../kit/FieldFrame';

/** One input drawn as six boxes, so that paste and autofill work. */
export function CodeField({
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
          {Array.from({ length: LIMITS.signInCodeDigits }, (_, place) => (
            <span
              key={place}
              aria-hidden
              className={clsx(
                'grid h-14 flex-1 place-items-center rounded-lg border bg-field text-2xl font-bold',
                error ? 'border-bad-ink' : 'border-outline',
                place === Math.min(code.length, LIMITS.signInCodeDigits - 1) &&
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
            onChange={({ target }) => onChange(codeDigitsIn(target.value))}
          />
        </div>
      )}
    </FieldFrame>
  );
}
