import type { ErrorBody } from '@shiftlark/core/http';
import { isAxiosError } from 'axios';

/** What our server said when it refused a request. */
export function refusalOf(error: unknown): ErrorBody['error'] | undefined {
  return isAxiosError<Partial<ErrorBody> | null>(error) ? error.response?.data?.error : undefined;
}

export function isSignedOut(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

/** Any failure as a sentence for the office. */
export function errorMessage(error: unknown): string {
  const refusal = refusalOf(error);
  if (refusal) return Object.values(refusal.fields ?? {})[0] ?? refusal.message;
  if (isAxiosError(error)) return 'Shiftlark could not be reached. Check your connection, then try again.';
  return 'Something went wrong. Reload the page, then try again.';
}
