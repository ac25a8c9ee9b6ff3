import type { Overview } from '@shiftlark/core/board/types';
import clsx from 'clsx';
import { checkmarkOutline, cloudUploadOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useAccount } from '../../api/account';
import { LinkButton } from '../../kit/Button';
import { Icon } from '../../kit/Icon';
import { Page } from '../../kit/Page';
import { TINTS } from '../../kit/tones';

interface Step {
  key: keyof Overview['setUp'];
  title: string;
  why: string;
  action: { label: string; to: string };
  canImport: boolean;
}

const STEPS: Step[] = [
  {
    key: 'sites',
    title: 'Add your sites',
    why: 'The places where your team works. Each clock-in is checked against its site’s location.',
    action: { label: 'Add a site', to: '/sites?site=new' },
    canImport: true,
  },
  {
    key: 'people',
    title: 'Add your people',
    why: 'A name and an e-mail address are enough. Nobody is e-mailed until you invite them.',
    action: { label: 'Add a person', to: '/people?person=new' },
    canImport: true,
  },
  {
    key: 'shifts',
    title: 'Plan the rota',
    why: 'Say who works where and when. A weekly shift goes on repeating by itself.',
    action: { label: 'Open the rota', to: '/rota' },
    canImport: true,
  },
  {
    key: 'invitations',
    title: 'Invite your team',
    why: 'Each person gets an e-mail with your company code, and finds their shifts in the app.',
    action: { label: 'Send invitations', to: '/people?invite=all' },
    canImport: false,
  },
];

export function SetUp({ done }: { done: Overview['setUp'] }): ReactElement {
  const { user, workspace } = useAccount();
  const next = STEPS.find((step) => !done[step.key]);
  return (
    <Page
      title={`Welcome, ${user.firstName}`}
      subtitle={`Four steps get ${workspace.name} running. This page then shows who is at work.`}
    >
      <ol aria-label="Set-up steps" className="card max-w-3xl divide-y">
        {STEPS.map((step, index) => (
          <li key={step.key} aria-current={step === next ? 'step' : undefined} className="flex gap-4 p-5">
            <span
              className={clsx(
                'grid size-10 shrink-0 place-items-center rounded-full text-base font-bold',
                step === next
                  ? 'border-2 border-brand-edge bg-brand-fill text-on-brand'
                  : TINTS[done[step.key] ? 'good' : 'idle'],
              )}
            >
              {done[step.key] ? <Icon icon={checkmarkOutline} size={22} /> : index + 1}
            </span>
            <div className="min-w-0">
              <h2 className="text-base font-semibold">{step.title}</h2>
              <p className="text-secondary">{done[step.key] ? 'Done' : step.why}</p>
              {step === next && (
                <div className="mt-4 flex flex-wrap gap-2">
                  <LinkButton variant="primary" {...step.action} />
                  {step.canImport && (
                    <LinkButton
                      to={`/import?kind=${step.key}`}
                      icon={cloudUploadOutline}
                      label="Import a spreadsheet"
                    />
                  )}
                </div>
              )}
            </div>
          </li>
        ))}
      </ol>
      <p className="text-secondary">
        At any time, you can{' '}
        <Link to="/branding" className="link">
          put your own logo and colour on the app
        </Link>
        .
      </p>
    </Page>
  );
}
