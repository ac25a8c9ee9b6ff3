import { useStore } from 'zustand';
import { useSession } from '../store/hooks';
import type { TrackingHealth } from '../tracking/tracker';

/** It is checked again on every return to the app. Call `recheck` after a permission prompt. */
export function useTrackingHealth(): TrackingHealth & { recheck: () => Promise<void> } {
  const { tracker } = useSession();
  return { ...useStore(tracker.health), recheck: tracker.reconcile };
}
