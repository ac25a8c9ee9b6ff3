import type { DeletionCase } from '@shiftlark/core/deletion/types';
import { archiveOutline, trashOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { useCompleteDeletion } from '../../api/deletion-requests';
import { countOf, formatWeek } from '../../format';
import { Button } from '../../kit/Button';
import { ConfirmDialog } from '../../kit/ConfirmDialog';
import { Drawer } from '../../kit/Drawer';
import { Icon, type IconSource } from '../../kit/Icon';
import { Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { toast } from '../../kit/Toasts';

const ERASED = [
  'Their name and e-mail address, also where others wrote them in full',
  'Their routes, and where they clocked in and out',
  'Their messages and chat photos, and the words of their issue reports, captions and reasons',
  'Their sign-ins and alerts, and their place on coming shifts',
];

export const isWaiting = ({ waitsFor }: DeletionCase): boolean =>
  waitsFor.weeks.length + waitsFor.undecided > 0;

function Items({ title, icon, items }: { title: string; icon: IconSource; items: string[] }): ReactElement {
  return (
    <Section title={title}>
      <ul className="flex flex-col gap-2">
        {items.map((item) => (
          <li key={item} className="flex gap-3">
            <Icon icon={icon} className="mt-px text-secondary" />
            {item}
          </li>
        ))}
      </ul>
    </Section>
  );
}

function Obstacles({ request: { userId, waitsFor } }: { request: DeletionCase }): ReactElement {
  return (
    <Notice tone="warn">
      <strong>Their hours come first,</strong> so that they are paid for all of them.
      <ul className="mt-2 flex flex-col gap-1.5 font-semibold underline">
        {waitsFor.undecided > 0 && (
          <li>
            <Link to={`/exceptions?person=${userId}`}>Decide {countOf(waitsFor.undecided, 'exception')}</Link>
          </li>
        )}
        {waitsFor.weeks.map((week) => (
          <li key={week}>
            <Link to={`/timesheets?week=${week}&person=${userId}`}>Approve {formatWeek(week)}</Link>
          </li>
        ))}
      </ul>
    </Notice>
  );
}

interface DeletionDrawerProps {
  request: DeletionCase;
  askedOn: string;
  onClose: () => void;
}

export function DeletionDrawer({ request, askedOn, onClose }: DeletionDrawerProps): ReactElement {
  const complete = useCompleteDeletion(request.id);
  const [asking, setAsking] = useState(false);
  const { displayName, payrollId, status } = request;
  const kept = [
    `Their hours and pay documents, under ${payrollId ? `payroll ID ${payrollId}` : 'a payroll ID that is made for them'}`,
    'The photos that they took of sites',
    'A first name or surname on its own in what others wrote, since it may mean someone else',
  ];

  async function erase(): Promise<void> {
    const done = await complete.mutateAsync();
    toast(`Erased. Their hours stay under payroll ID ${done.payrollId ?? ''}`);
    onClose();
  }

  return (
    <Drawer
      title={displayName}
      subtitle={`Asked on ${askedOn} for their data to be deleted`}
      onClose={onClose}
      footer={
        status === 'pending' && (
          <Button
            variant="danger"
            icon={trashOutline}
            label="Erase their data"
            disabled={isWaiting(request)}
            onClick={() => setAsking(true)}
          />
        )
      }
    >
      {isWaiting(request) && <Obstacles request={request} />}
      <Items
        title={status === 'done' ? 'What was erased' : 'What is erased'}
        icon={trashOutline}
        items={ERASED}
      />
      <Items title="What stays" icon={archiveOutline} items={kept} />
      {asking && (
        <ConfirmDialog
          danger
          title={`Erase ${displayName}’s data?`}
          confirmLabel="Erase for good"
          onConfirm={erase}
          onClose={() => setAsking(false)}
        >
          <p>
            This cannot be undone. They are signed out at once and can no longer open their pay documents, so
            give them their last payslip first.
          </p>
        </ConfirmDialog>
      )}
    </Drawer>
  );
}
