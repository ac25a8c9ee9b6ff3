import type { RotaCard } from '@shiftlark/core/rota/types';
import { formatDateTimeRange } from '@shiftlark/core/time/format';
import { localTimeOf } from '@shiftlark/core/time/zone';
import clsx from 'clsx';
import { repeatOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Icon } from '../../kit/Icon';
import { statusLook } from '../../kit/StatusChip';
import { TINTS, type Tone } from '../../kit/tones';
import { hasConcern, personIdOf, type RotaRow } from './rows';
import type { Names } from './use-names';
import { CONCERN_LOOKS } from './words';

const STRIPES: Record<Tone, string> = {
  brand: 'border-brand-text',
  good: 'border-good',
  warn: 'border-warn',
  bad: 'border-bad',
  info: 'border-info',
  idle: 'border-outline',
};

interface ShiftCardProps {
  card: RotaCard;
  row: RotaRow;
  names: Names;
  zone: string;
  onOpen: () => void;
}

export function ShiftCard({ card, row, names, zone, onOpen }: ShiftCardProps): ReactElement {
  const fault = (['double_booked', 'unassigned'] as const).find((concern) =>
    hasConcern(card, concern, personIdOf(row)),
  );
  const state = fault
    ? CONCERN_LOOKS[fault]
    : card.status === 'scheduled'
      ? undefined
      : statusLook(card.status);
  const marks = [state, hasConcern(card, 'unfetched', personIdOf(row)) && CONCERN_LOOKS.unfetched].filter(
    (mark) => !!mark,
  );
  const tone = state?.tone ?? 'brand';
  const [site, crew] = [names.site(card.siteId), names.people(card.assigneeIds)];
  const description = [
    formatDateTimeRange(card.start, card.end, zone),
    site,
    crew,
    card.repeats && 'Repeats',
    ...marks.map(({ label }) => label),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <button
      type="button"
      aria-haspopup="dialog"
      aria-label={description}
      title={description}
      onClick={onOpen}
      className={clsx(
        'block w-full scroll-mt-16 rounded-md border-l-4 px-1 py-1 text-left text-xs tracking-tight transition hover:shadow-md lg:px-1.5',
        'focus-visible:outline-offset-0',
        TINTS[tone],
        STRIPES[tone],
      )}
    >
      <span
        className={clsx(
          'flex flex-wrap items-center font-semibold',
          card.status === 'cancelled' && 'line-through',
        )}
      >
        <span>{localTimeOf(card.start, zone)}–</span>
        <span>{localTimeOf(card.end, zone)}</span>
      </span>
      <span className="line-clamp-2 text-ellipsis break-normal text-text max-lg:text-[11px]">
        {card.repeats && (
          <Icon icon={repeatOutline} size={12} className="mr-0.5 align-[-2px] max-lg:hidden" />
        )}
        {row.kind === 'site' ? crew : site}
      </span>
      <span className="flex gap-x-1 lg:flex-col">
        {marks.map(({ icon, label }) => (
          <span key={label} className="mt-0.5 flex gap-0.5">
            <Icon icon={icon} size={12} className="mt-0.5" />
            <span className="text-[11px] max-lg:hidden">{label}</span>
          </span>
        ))}
      </span>
    </button>
  );
}
