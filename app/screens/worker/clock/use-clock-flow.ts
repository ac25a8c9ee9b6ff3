import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { ClockEventType, Fix } from '@shiftlark/core/attendance/types';
import { verifyLocation, type Doubt } from '@shiftlark/core/attendance/verification';
import type { WorkerShift } from '@shiftlark/core/rota/types';
import type { ShiftView } from '../../../api/shifts';
import { useAppNavigation } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';
import { expectedServerMs } from '../../../store/server-clock';
import { getFix } from '../../../tracking/fix';
import { useUnfinishedNotice } from './use-unfinished-notice';

export interface Clocked {
  eventId: string;
  atMs: number;
  /** Null when the worker was verified on site. */
  reason: string | null;
  /** The shift that this clock-in took them out of. */
  leftShift: WorkerShift | null;
}

/** A tap, on the phone's clock, and what the search that it started has found. */
interface Attempt {
  tappedAtMs: number;
  fix: Fix | null;
}

type Step =
  | { name: 'confirm' }
  | { name: 'locating'; tappedAtMs: number }
  | { name: 'override'; attempt: Attempt; atMs: number; doubt: Doubt; distanceM: number | null }
  | { name: 'not_saved'; attempt: Attempt; reason: string | null }
  | { name: 'done'; clocked: Clocked };

interface ClockFlow {
  step: Step;
  locate: () => void;
  save: (attempt: Attempt, reason: string | null) => Promise<void>;
}

/** From the tap to the saved event. Leaving the screen before the fix has come writes nothing. */
export function useClockFlow(shift: ShiftView, type: ClockEventType): ClockFlow {
  const { device, clock, work } = useSession();
  const navigation = useAppNavigation();
  // A stray touch must neither end a shift nor reopen one that has ended.
  const asksFirst = type === 'out' || (type === 'in' && shift.stints.length > 0);
  const tap = (): Step => ({ name: 'locating', tappedAtMs: device.now() });
  const timeOf = ({ tappedAtMs }: Attempt): number => expectedServerMs(tappedAtMs, clock.offsetMs());
  // React draws a store's change at once, where a state's would wait behind the sending and tracking that a save starts.
  const [store] = useState(() => createStore<Step>(() => (asksFirst ? { name: 'confirm' } : tap())));
  const step = useStore(store);
  const setStep = (next: Step): void => store.setState(next, true);

  async function save(attempt: Attempt, reason: string | null): Promise<void> {
    const working = work.duty()?.shift;
    const leftShift = type === 'in' && working && working.id !== shift.id ? working : null;
    const atMs = timeOf(attempt);
    try {
      const eventId = await work.clock({ ...attempt, shift, type, overrideReason: reason });
      setStep({ name: 'done', clocked: { eventId, atMs, reason, leftShift } });
      device.system.pulse('success');
    } catch {
      setStep({ name: 'not_saved', attempt, reason });
    }
  }

  const judge = useEffectEvent((attempt: Attempt) => {
    const verdict = verifyLocation(attempt.fix, shift.site);
    if (verdict.verified) {
      void save(attempt, null);
      return;
    }
    const { reason: doubt, distanceM } = verdict;
    setStep({ name: 'override', attempt, atMs: timeOf(attempt), doubt, distanceM });
    // After a long search the phone may be back in a pocket, with nothing written yet.
    device.system.pulse('warning');
  });

  useEffect(() => {
    if (step.name !== 'locating') return undefined;
    const search = new AbortController();
    void getFix(device, { signal: search.signal, clockOffsetMs: clock.offsetMs() }).then((fix) => {
      if (!search.signal.aborted) judge({ tappedAtMs: step.tappedAtMs, fix });
    });
    // A screen stays mounted while it slides away, and a fix in that moment must not undo a Cancel.
    const stopListening = navigation.addListener('beforeRemove', () => search.abort());
    return () => {
      stopListening();
      search.abort();
    };
  }, [device, clock, navigation, step]);

  useUnfinishedNotice(step.name === 'locating' || step.name === 'override');

  return { step, save, locate: () => setStep(tap()) };
}
