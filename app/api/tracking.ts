import { useSession } from '../store/hooks';
import { useScreenStore } from '../store/screen-store';
import type { TrackingHealth } from '../tracking/tracker';

/** It is checked again on every return to the app. */
export function useTrackingHealth(): TrackingHealth {
  return useScreenStore(useSession().tracker.health);
}
