import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { ClockEventType, Fix } from '@shiftlark/core/attendance/types';
import { verifyLocation, type Doubt } from '@shiftlark/core/attendance/verification';
import type { WorkerShift } from '@shiftlark/core/rota/types';
import { useClock } from '../../../api/clock';
import type { ShiftView } from '../../../api/shifts';
import { useAppNavigation } from '../../../navigation/routes';
import { useSession } from '../../../store/hooks';
import { getFix } from '../../../tracking/fix';

export interface Clocked {
  eventId: string;
  atMs: number;
  /** Null when the worker was verified on site. */
  reason: string | null;
  /** The shift that this clock-in took them out of. */
  leftShift: WorkerShift | null;
}

type Step =
  | { name: 'confirm' }
  | { name: 'locating' }
  | { name: 'override'; fix: Fix | null; doubt: Doubt; distanceM: number | null }
  | { name: 'not_saved' }
  | { name: 'done'; clocked: Clocked };

interface ClockFlow {
  step: Step;
  locate: () => void;
  save: (fix: Fix | null, reason: string | null) => Promise<void>;
}

/** From the tap to the saved event. Leaving the screen before the fix has come writes nothing. */
export function useClockFlow(shift: ShiftView, type: ClockEventType): ClockFlow {
  const { device, clock, work } = useSession();
  const navigation = useAppNavigation();
  const writeEvent = useClock();
  // A stray touch must neither end a shift nor reopen one that has ended.
  const asksFirst = type === 'out' || (type === 'in' && shift.stints.length > 0);
  // React draws a store's change at once, where a state's would wait behind the sending and tracking that a save starts.
  const [store] = useState(() =>
    createStore<Step>(() => (asksFirst ? { name: 'confirm' } : { name: 'locating' })),
  );
  const step = useStore(store);
  const setStep = (next: Step): void => store.setState(next, true);

  async function save(fix: Fix | null, reason: string | null): Promise<void> {
    const working = work.duty()?.shift;
    const leftShift = type === 'in' && working && working.id !== shift.id ? working : null;
    const atMs = clock.now();
    try {
      const eventId = await writeEvent({ shift, type, fix, overrideReason: reason });
      setStep({ name: 'done', clocked: { eventId, atMs, reason, leftShift } });
      device.system.pulse('success');
    } catch {
      setStep({ name: 'not_saved' });
    }
  }

  const judge = useEffectEvent((fix: Fix | null) => {
    const verdict = verifyLocation(fix, shift.site);
    if (verdict.verified) {
      void save(fix, null);
      return;
    }
    setStep({ name: 'override', fix, doubt: verdict.reason, distanceM: verdict.distanceM });
    // After a long search the phone may be back in a pocket, with nothing written yet.
    device.system.pulse('warning');
  });

  useEffect(() => {
    if (step.name !== 'locating') return undefined;
    const search = new AbortController();
    void getFix(device, { signal: search.signal }).then((fix) => {
      if (!search.signal.aborted) judge(fix);
    });
    // A screen stays mounted while it slides away, and a fix in that moment must not undo a Cancel.
    const stopListening = navigation.addListener('beforeRemove', () => search.abort());
    return () => {
      stopListening();
      search.abort();
    };
  }, [device, navigation, step.name]);

  return { step, save, locate: () => setStep({ name: 'locating' }) };
}
