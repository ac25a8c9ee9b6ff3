import type { Exception, ExceptionKind, Verdict } from '@shiftlark/core/attendance/exception-types';
import type { ClaimCause } from '@shiftlark/core/attendance/types';
import {
  cafeOutline,
  createOutline,
  handRightOutline,
  layersOutline,
  locationOutline,
  lockClosedOutline,
  logInOutline,
  timeOutline,
  timerOutline,
} from 'ionicons/icons';
import { CONCERN_NAMES } from '../../hours/words';
import type { ChipLook } from '../../kit/Chip';
import type { IconSource } from '../../kit/Icon';

/** What happened, and what each answer does about it. */
export const KIND_WORDS: Record<
  ExceptionKind,
  { icon: IconSource; story: string } & Record<Verdict, string>
> = {
  claim: {
    icon: handRightOutline,
    story: 'Clocked time that does not count until you accept it.',
    accepted: 'The claimed times count.',
    declined: 'The claimed times never count.',
  },
  request: {
    icon: createOutline,
    story: 'Asks you to change the times of this shift.',
    accepted: 'The times change as asked.',
    declined: 'The times stay as they are.',
  },
  automatic: {
    icon: timerOutline,
    story: 'Never clocked out, so the shift was ended automatically.',
    accepted: 'Paid up to the automatic clock-out.',
    declined: 'Paid up to the planned end.',
  },
  overlap: {
    icon: layersOutline,
    story: 'Clocked in to another shift while still clocked in to this one.',
    accepted: 'Paid up to that other clock-in.',
    declined: 'Paid no later than the planned end.',
  },
  open_break: {
    icon: cafeOutline,
    story: 'Started a break and never ended it.',
    accepted: 'The break runs to the clock-out, unpaid.',
    declined: 'The break is removed, and that time is paid.',
  },
  no_clock_in: {
    icon: logInOutline,
    story: 'Clocked out without having clocked in. To pay the shift, choose Correct and enter when it began.',
    accepted: 'No hours are added.',
    declined: 'No hours are added, and your reason is kept.',
  },
  clock_changed: {
    icon: timeOutline,
    story: 'The phone’s clock was changed between the tap and its arrival here.',
    accepted: 'The probable time is used.',
    declined: 'The time stays as it is.',
  },
  after_approval: {
    icon: lockClosedOutline,
    story: 'This shift’s hours changed after you approved its week.',
    accepted: 'The difference goes to the next open week.',
    declined: 'The approved hours stand.',
  },
  unverified: {
    icon: locationOutline,
    story:
      'The phone could not confirm being at the site. The hours count either way: to change them, choose Correct.',
    accepted: 'It is marked as checked.',
    declined: 'Your objection is kept and passed on.',
  },
};

const CLAIM_STORIES: Record<ClaimCause, string> = {
  outside_window: 'Clocked in outside this shift’s hours while the phone had no signal.',
  shift_cancelled: 'Worked this shift after it was cancelled or given to someone else.',
  competes_with_correction: 'The phone’s own times arrived after the office had entered others.',
};

export function storyOf({ kind, clockEvents, eventIds }: Exception): string {
  if (kind === 'automatic' && clockEvents.some(({ id, type }) => type === 'out' && eventIds.includes(id)))
    return 'Clocked out only after the shift had been ended automatically. To pay up to that clock-out, choose Correct and remove the earlier one.';
  const cause =
    kind === 'claim' &&
    clockEvents.find((event) => eventIds.includes(event.id) && event.claimCause)?.claimCause;
  return cause ? CLAIM_STORIES[cause] : KIND_WORDS[kind].story;
}

export function kindLook(kind: ExceptionKind): ChipLook {
  return {
    tone: kind === 'request' || kind === 'claim' ? 'info' : 'warn',
    icon: KIND_WORDS[kind].icon,
    label: CONCERN_NAMES[kind],
  };
}

export function minutesIf(verdict: Verdict, { effect }: Exception): number {
  return verdict === 'accepted' ? effect.minutesIfAccepted : effect.minutesIfDeclined;
}
