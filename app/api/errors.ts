import type { ErrorBody } from '@shiftlark/core/http';

/** An answer that came from our server, and not from a hotel's Wi-Fi page or a proxy. */
export interface Reply {
  status: number;
  headers: Record<string, string | undefined>;
  body: unknown;
}

/** A refusal by our server or, with a null `status`, no answer from it. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;
  readonly fields: Record<string, string>;
  readonly retryAfterS: number | null;

  constructor(reply: Reply | null) {
    const error = (reply?.body as Partial<ErrorBody> | null | undefined)?.error;
    super(error?.message ?? (reply ? `The server answered ${reply.status}.` : 'The server did not answer.'));
    this.name = 'ApiError';
    this.code = error?.code ?? (reply ? 'unexpected' : 'unreachable');
    this.status = reply?.status ?? null;
    this.fields = error?.fields ?? {};
    this.retryAfterS = Number(reply?.headers['retry-after']) || null;
  }
}

export class NotSavedError extends Error {
  readonly code = 'not_saved';

  constructor(cause: unknown) {
    super('The phone could not save this.', { cause });
    this.name = 'NotSavedError';
  }
}

export function errorCode(error: unknown): string {
  return error instanceof ApiError || error instanceof NotSavedError ? error.code : 'unexpected';
}

/** Whether sending the same request again could only be refused again. */
export function isFinalRefusal(status: number | null): boolean {
  return status !== null && status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}
