import type { WriteRequest } from '../api/client';
import type { Subject } from '../sync/queries';
import type { Identified, WriteKind } from './types';

export interface Write<Payload extends Identified> {
  kind: WriteKind;
  /** A POST with no `body` or `file` sends the payload itself. */
  request(payload: Payload): WriteRequest;
  /** What to refetch once the server has it. */
  changes(payload: Payload): readonly Subject[];
  /** What tells the item from others of its kind in the list of unsent items. */
  label?(payload: Payload): string | null | undefined;
}

export function defineWrite<Payload extends Identified>(write: Write<Payload>): Write<Payload> {
  return write;
}
