import { createStore, type StoreApi } from 'zustand/vanilla';
import { LANE_OF_KIND, type ItemState, type LaneName, type Queued, type WriteKind } from './types';

/** The outbox in memory. A change costs the same however long the queue is: lists are built only when read. */
export interface ItemTable {
  /** Announces every change. */
  store: StoreApi<{ revision: number }>;
  get(id: string): Queued | undefined;
  inLane(lane: LaneName): Iterable<Queued>;
  /** The same array until an item of the kind changes. */
  ofKind(kind: WriteKind): Queued[];
  count(kind: WriteKind, state: ItemState): number;
  all(): Queued[];
  add(items: readonly Queued[]): void;
  /** Passes over items that were removed in the meantime, and gives the others as they now are. */
  update(items: readonly Queued[], change: Partial<Queued>): Queued[];
  remove(items: readonly Queued[]): void;
}

export function createItemTable(): ItemTable {
  const store = createStore(() => ({ revision: 0 }));
  const lanes: Record<LaneName, Map<string, Queued>> = {
    clock: new Map(),
    general: new Map(),
    photos: new Map(),
    route: new Map(),
  };
  const lists = new Map<WriteKind, Queued[]>();
  const counts = new Map<string, number>();
  const laneOf = ({ kind }: Pick<Queued, 'kind'>): Map<string, Queued> => lanes[LANE_OF_KIND[kind]];

  function tally(item: Queued | undefined, change: 1 | -1): void {
    if (!item) return;
    const key = `${item.kind} ${item.state}`;
    counts.set(key, (counts.get(key) ?? 0) + change);
  }

  function announce(items: readonly Queued[]): void {
    for (const { kind } of items) lists.delete(kind);
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function add(items: readonly Queued[]): void {
    for (const item of items) {
      tally(laneOf(item).get(item.id), -1);
      tally(item, 1);
      laneOf(item).set(item.id, item);
    }
    announce(items);
  }

  return {
    store,
    add,
    get: (id) =>
      Object.values(lanes)
        .find((lane) => lane.has(id))
        ?.get(id),
    inLane: (lane) => lanes[lane].values(),
    count: (kind, state) => counts.get(`${kind} ${state}`) ?? 0,
    all: () => Object.values(lanes).flatMap((lane) => [...lane.values()]),

    ofKind(kind) {
      const list = lists.get(kind) ?? [...laneOf({ kind }).values()].filter((item) => item.kind === kind);
      lists.set(kind, list);
      return list;
    },

    update(items, change) {
      const updated = items.flatMap((item) => {
        const current = laneOf(item).get(item.id);
        return current ? [{ ...current, ...change }] : [];
      });
      add(updated);
      return updated;
    },

    remove(items) {
      for (const item of items) {
        tally(laneOf(item).get(item.id), -1);
        laneOf(item).delete(item.id);
      }
      announce(items);
    },
  };
}
