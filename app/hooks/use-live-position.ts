import { useEffect, useState } from 'react';
import type { Fix } from '@shiftlark/core/attendance/types';
import { positionOf } from '@shiftlark/core/attendance/verification';
import { useRuntime } from '../store/hooks';
import { watchFixes } from '../tracking/fix';

export function useLivePosition(enabled: boolean): Fix | null {
  const { device } = useRuntime();
  const [fix, setFix] = useState<Fix | null>(null);
  useEffect(() => {
    if (!enabled) return undefined;
    return watchFixes(device, (next) => {
      if (positionOf(next)) setFix(next);
    });
  }, [device, enabled]);
  return enabled ? fix : null;
}
