import { LIMITS } from '../limits';

/** What counts of a typed or pasted sign-in code. */
export function codeDigitsIn(typed: string): string {
  return typed.replace(/\D/g, '').slice(0, LIMITS.signInCodeDigits);
}
