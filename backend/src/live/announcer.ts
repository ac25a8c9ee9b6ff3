import type { Alert } from '@shiftlark/core/alerts/types';
import type { Change, Resource } from '@shiftlark/core/live';

/** Who is told. The parts add up, and someone named twice is told once. */
interface Audience {
  /** A null, such as a missing supervisor, is skipped. */
  users?: readonly (string | null)[];
  /** A workspace's id: its administrators. */
  adminsOf?: string;
  /** A workspace's id: all of its people. */
  everyoneIn?: string;
}

export interface Live {
  changed: (audience: Audience, resource: Resource, id: string | null) => void;
  alerted: (alerts: readonly Alert[]) => void;
  /** These people's sessions or rights have changed, so every process checks their sockets again. */
  accessChanged: (userIds: readonly string[]) => void;
}

/** What one process has to tell the sockets of all. */
export interface Batch {
  changes: (Change & { rooms: string[] })[];
  alerts: Alert[];
  recheckedUserIds: string[];
}

const BATCH_MS = 50;
/** Past this many records of one resource in a batch, a room hears only that several changed. */
const MAX_NAMED_RECORDS = 3;

export const roomOf = {
  user: (userId: string): string => `u:${userId}`,
  admins: (workspaceId: string): string => `a:${workspaceId}`,
  workspace: (workspaceId: string): string => `w:${workspaceId}`,
};

function entry<Key, Value>(map: Map<Key, Value>, key: Key, create: () => NoInfer<Value>): Value {
  const value = map.get(key) ?? create();
  map.set(key, value);
  return value;
}

type IdsByRoom = Map<string, Set<string | null>>;

function coalesce(resource: Resource, idsByRoom: IdsByRoom): Batch['changes'] {
  const roomsById = new Map<string | null, string[]>();
  for (const [room, ids] of idsByRoom) {
    const named = ids.size > MAX_NAMED_RECORDS || ids.has(null) ? [null] : ids;
    for (const id of named) entry(roomsById, id, () => []).push(room);
  }
  return Array.from(roomsById, ([id, rooms]) => ({ resource, id, rooms }));
}

/** Gathers announcements for a moment, so that a rush of writes costs a few NOTIFYs and not one each. */
export function createAnnouncer(send: (batch: Batch) => void): Live & { flush: () => void } {
  const changes = new Map<Resource, IdsByRoom>();
  const alerts: (readonly Alert[])[] = [];
  const rechecks: (readonly string[])[] = [];
  let timer: NodeJS.Timeout | number | undefined;

  function flush(): void {
    if (!timer) return;
    clearTimeout(timer);
    timer = undefined;
    const coalesced = [...changes].flatMap(([resource, idsByRoom]) => coalesce(resource, idsByRoom));
    changes.clear();
    send({
      changes: coalesced,
      alerts: alerts.splice(0).flat(),
      recheckedUserIds: rechecks.splice(0).flat(),
    });
  }

  function flushSoon(): void {
    timer ??= setTimeout(flush, BATCH_MS);
  }

  return {
    flush,
    changed({ users = [], adminsOf, everyoneIn }, resource, id) {
      const idsByRoom = entry(changes, resource, () => new Map());
      const tell = (room: string): unknown => entry(idsByRoom, room, () => new Set()).add(id);
      for (const userId of users) if (userId) tell(roomOf.user(userId));
      if (adminsOf) tell(roomOf.admins(adminsOf));
      if (everyoneIn) tell(roomOf.workspace(everyoneIn));
      flushSoon();
    },
    alerted(created) {
      alerts.push(created);
      flushSoon();
    },
    accessChanged(userIds) {
      rechecks.push(userIds);
      flushSoon();
    },
  };
}
