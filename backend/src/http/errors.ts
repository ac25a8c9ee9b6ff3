import type { ErrorBody } from '@shiftlark/core/http';

interface Extras extends Pick<ErrorBody['error'], 'fields' | 'rows'> {
  retryAfterSeconds?: number;
  /** Logged, and never sent. */
  cause?: unknown;
}

/** A refusal. Throw it from anywhere under a route, and the caller gets it as `{ error }`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extras: Extras = {},
  ) {
    super(message, { cause: extras.cause });
  }
}

/** Takes a message for each wrong field. */
export function invalid(fields: Record<string, string>): ApiError {
  const [field, message] = Object.entries(fields)[0] ?? ['request', 'This is not valid.'];
  return new ApiError(400, 'invalid_input', `${field}: ${message}`, { fields });
}

export function forbidden(message: string): ApiError {
  return new ApiError(403, 'forbidden', message);
}

/** Also the answer for someone else's record. */
export function notFound(thing: string): ApiError {
  return new ApiError(404, 'not_found', `That ${thing} was not found.`);
}

/** A broken rule. */
export function conflict(code: string, message: string, fields?: Record<string, string>): ApiError {
  return new ApiError(409, code, message, { fields });
}

export function tooLarge(message: string): ApiError {
  return new ApiError(413, 'too_large', message);
}

/** Well formed, but not usable. */
export function unprocessable(
  code: string,
  message: string,
  extras?: Pick<Extras, 'fields' | 'rows'>,
): ApiError {
  return new ApiError(422, code, message, extras);
}

/** A fault on our side that should pass. Phones keep the item and try again. */
export function unavailable(code: string, message: string, cause?: unknown): ApiError {
  return new ApiError(503, code, message, { retryAfterSeconds: 2, cause });
}
