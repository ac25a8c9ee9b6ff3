import { NavigationContext } from '@react-navigation/native';
import { SECOND_MS } from '@shiftlark/core/time/units';
import { use, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../device';
import { useRuntime } from '../store/hooks';

/** Calls back at each interval while the screen can be seen, and makes up for missed ones when it next can be. */
function useTicks(everyMs: number): (listen: () => void) => Unsubscribe {
  const { lifecycle } = useRuntime().device;
  const navigation = use(NavigationContext);
  return useCallback(
    (listen) => {
      let isBehind = false;
      const tick = (): void => {
        isBehind = !lifecycle.isOnScreen() || navigation?.isFocused() === false;
        if (!isBehind) listen();
      };
      const timer = setInterval(tick, everyMs);
      const stopOnReturn = lifecycle.onScreenChange(tick);
      const stopOnFocus = navigation?.addListener('focus', () => isBehind && tick());
      return () => {
        clearInterval(timer);
        stopOnReturn();
        stopOnFocus?.();
      };
    },
    [everyMs, lifecycle, navigation],
  );
}

/** The server's time, read again at each interval and whenever the screen comes back into sight. */
export function useNow(everyMs: number = SECOND_MS): number {
  const { clock } = useRuntime();
  const onTick = useTicks(everyMs);
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(() => onTick(() => setNowMs(clock.now())), [clock, onTick]);
  return nowMs;
}

/** What follows from the server's time, right to the second. It redraws its caller only when the answer changes. */
export function useAtNow<Answer extends string | number | boolean | null>(
  answerAt: (nowMs: number) => Answer,
): Answer {
  const { clock } = useRuntime();
  return useSyncExternalStore(useTicks(SECOND_MS), () => answerAt(clock.now()));
}
