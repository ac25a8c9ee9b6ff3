import type { ClockEventType } from '@shiftlark/core/attendance/types';
import { sumOf } from '@shiftlark/core/lists';
import type { Session } from '../store/session';
import type { Outbox } from './outbox';
import type { SavedPoints } from './route-batches';
import { LANE_OF_KIND, type Failure, type ItemState, type Queued, type WriteKind } from './types';
import type { ClockTap } from './work-writes';

/** These wait by design or without the worker's doing, so a notice that counted them would never go away. */
const QUIET_KINDS: readonly WriteKind[] = ['route_points', 'thread_read', 'alerts_read', 'preferences'];

export interface UnsentCounts {
  queued: number;
  failed: number;
  /** Saved by a newer version of the app, or damaged. They stay on the phone. */
  unreadable: number;
}

export interface UnsentItem {
  id: string;
  kind: WriteKind;
  label: string | null;
  /** How many route points the row stands for. Otherwise 1. */
  count: number;
  clockType: ClockEventType | null;
  shiftId: string | null;
  /** On the server's clock. */
  atMs: number;
  state: Exclude<ItemState, 'received'>;
  failure: Failure | null;
  retry: () => Promise<void>;
  discard: () => Promise<void>;
}

export function countUnsent(outbox: Outbox): UnsentCounts {
  const counts = { queued: 0, failed: 0, unreadable: outbox.unreadable };
  for (const kind of Object.keys(LANE_OF_KIND) as WriteKind[]) {
    counts.failed += outbox.count(kind, 'failed');
    if (!QUIET_KINDS.includes(kind))
      counts.queued += outbox.count(kind, 'queued') + outbox.count(kind, 'sending');
  }
  return counts;
}

/** Failed items first, then oldest first. A shift's route points make one row. */
export function listUnsent({ outbox, clock, work }: Session): UnsentItem[] {
  const rows = new Map<string, Queued[]>();
  for (const item of outbox.all().sort((a, b) => Number(!a.failure) - Number(!b.failure) || a.seq - b.seq)) {
    if (item.state === 'received') continue;
    const isRoute = item.kind === 'route_points';
    const key = isRoute ? `${(item.payload as SavedPoints).shiftId} ${item.failure?.code}` : item.id;
    const row = rows.get(key) ?? [];
    row.push(item);
    rows.set(key, row);
  }

  return [...rows.values()].flatMap((items): UnsentItem[] => {
    const [first] = items;
    if (!first || first.state === 'received') return [];
    const { id, kind, state, failure, payload } = first;
    const shiftId = (payload as { shiftId?: string }).shiftId ?? null;
    const site = work.store.getState().shifts.find((shift) => shift.id === shiftId)?.site;
    const forEach = (act: (id: string) => Promise<void>) => async (): Promise<void> => {
      await Promise.all(items.map((item) => act(item.id)));
    };
    return [
      {
        id,
        kind,
        state,
        failure,
        shiftId,
        label: first.label ?? site?.name ?? null,
        count: sumOf(items, (item) => (item.payload as Partial<SavedPoints>).points?.length ?? 1),
        clockType: kind === 'clock_event' ? (payload as ClockTap).type : null,
        atMs: first.createdAtMs + (clock.offsetMs() ?? 0),
        retry: forEach(outbox.retry),
        discard: forEach(outbox.discard),
      },
    ];
  });
}
