import type { Delivery, RotaShift } from '@shiftlark/core/rota/types';
import { checkmarkDoneOutline, mailOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { formatAgo } from '../../format';
import { useNow } from '../../hooks/use-now';
import { Chip, type ChipLook } from '../../kit/Chip';
import { PersonLines } from '../../kit/Lines';
import { useNames } from './use-names';
import { CONCERN_LOOKS } from './words';

function lookOf({ fetchedAt, mailedAt }: Delivery): ChipLook {
  if (fetchedAt) return { tone: 'good', icon: checkmarkDoneOutline, label: 'Phone is up to date' };
  return mailedAt ? { tone: 'warn', icon: mailOutline, label: 'E-mailed instead' } : CONCERN_LOOKS.unfetched;
}

/** Whether the latest change has reached each person, including anyone who was taken off the shift. */
export function Deliveries({ shift }: { shift: RotaShift }): ReactNode {
  const names = useNames();
  const nowMs = useNow();
  if (shift.deliveries.length === 0) return null;
  return (
    <ul aria-label="Who has the latest change" className="divide-y rounded-xl border">
      {shift.deliveries.map((delivery) => (
        <li key={delivery.userId} className="flex items-center justify-between gap-3 px-3 py-2">
          <PersonLines
            name={names.people([delivery.userId])}
            detail={`${delivery.removed ? 'Taken off' : 'Sent'} ${formatAgo(delivery.changedAt, nowMs)}`}
          />
          <span className="shrink-0">
            <Chip {...lookOf(delivery)} />
          </span>
        </li>
      ))}
    </ul>
  );
}
