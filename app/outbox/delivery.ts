import { SECOND_MS } from '@shiftlark/core/time/units';
import type { Api, WriteRequest } from '../api/client';
import { ApiError, isFinalRefusal } from '../api/errors';
import type { Failure, Identified, Queued } from './types';

/** One request, and the items that its receipt settles. */
export interface Parcel {
  /** The id that the receipt must name. */
  id: string;
  request: WriteRequest;
  items: Queued[];
}

/** Why a parcel has to be sent again. */
export interface Setback {
  result: 'unreachable' | 'busy' | 'unauthorised';
  retryAfterMs?: number;
}

export type Outcome =
  { result: 'received'; body: unknown } | { result: 'refused'; failure: Failure } | Setback;

/** A server that is only struggling with one parcel may still take another lane's. */
export const stopsEveryLane = (setback: Setback | null): boolean =>
  setback !== null && setback.result !== 'busy';

export const isWaiting = (item: Queued): boolean => item.state === 'queued' || item.state === 'sending';

export function firstWaiting(items: Iterable<Queued>): Parcel | null {
  for (const item of items) {
    if (!isWaiting(item)) continue;
    const { request, payload } = item;
    const body = request.method === 'delete' ? undefined : (request.body ?? payload);
    return { id: item.id, request: { ...request, body }, items: [item] };
  }
  return null;
}

export async function deliver(api: Pick<Api, 'send'>, { id, request }: Parcel): Promise<Outcome> {
  const reply = await api.send(request);
  if (!reply) return { result: 'unreachable' };

  const { status, body } = reply;
  const isReceipt =
    request.method === 'delete'
      ? status === 204 || status === 404
      : status < 300 && (body as Partial<Identified> | null)?.id === id;
  if (isReceipt) return { result: 'received', body };
  if (status === 401) return { result: 'unauthorised' };

  const { code, message, retryAfterS } = new ApiError(reply);
  if (isFinalRefusal(status)) return { result: 'refused', failure: { code, message } };
  return { result: 'busy', retryAfterMs: (retryAfterS ?? 0) * SECOND_MS };
}
