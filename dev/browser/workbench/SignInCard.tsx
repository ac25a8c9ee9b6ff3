import { useEffect, useState, type ReactElement } from 'react';
import { SECOND_MS } from '@shiftlark/core/time/units';
import { DEMO_COMPANY_CODE, DEMO_LOGINS } from '../../demo/logins';
import type { Mail } from '../../mail/types';
import { INBOX_URL } from '../settings';
import { Card } from './controls';

/** Null while the inbox does not answer. */
function useInbox(): Mail[] | null {
  const [mails, setMails] = useState<Mail[] | null>(INBOX_URL ? [] : null);
  useEffect(() => {
    if (!INBOX_URL) return;
    const timer = setInterval(() => {
      fetch(`${INBOX_URL}/messages`)
        .then((reply) => reply.json() as Promise<Mail[]>)
        .then(setMails, () => setMails(null));
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return mails;
}

function Copyable({
  caption,
  text,
  large,
}: {
  caption: string;
  text: string;
  large?: boolean;
}): ReactElement {
  const [copied, setCopied] = useState(false);
  return (
    <button
      type="button"
      className="wb-item"
      onClick={() => void navigator.clipboard.writeText(text).then(() => setCopied(true))}
      onBlur={() => setCopied(false)}
    >
      <span>
        <small>{caption}</small>
        <strong className={large ? 'wb-code' : undefined}>{text}</strong>
      </span>
      <em>{copied ? 'Copied' : 'Copy'}</em>
    </button>
  );
}

export function SignInCard(): ReactElement {
  const mails = useInbox();
  const latest = mails?.find(({ code }) => code);
  return (
    <Card title="Test logins">
      <Copyable caption="Company code" text={DEMO_COMPANY_CODE} />
      {DEMO_LOGINS.map(({ name, email, role }) => (
        <Copyable key={email} caption={`${name}, ${role}`} text={email} />
      ))}
      <div aria-live="polite">
        {latest?.code ? (
          <Copyable key={latest.code} large caption={`Code for ${latest.to}`} text={latest.code} />
        ) : (
          <p>
            {mails
              ? 'The e-mailed code appears here.'
              : 'The mail inbox is not running. Start it with npm run dev.'}
          </p>
        )}
      </div>
    </Card>
  );
}
