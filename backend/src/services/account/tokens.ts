import { hash, randomBytes, randomInt } from 'node:crypto';
import { LIMITS } from '@shiftlark/core/limits';

/** A session token is hexadecimal, so it never starts like this. */
export const API_KEY_PREFIX = 'slk_';

export function isApiKey(token = ''): boolean {
  return token.startsWith(API_KEY_PREFIX);
}

export function newToken(): string {
  return randomBytes(24).toString('hex');
}

export function newSignInCode(): string {
  return String(randomInt(10 ** LIMITS.signInCodeDigits)).padStart(LIMITS.signInCodeDigits, '0');
}

export function hashOf(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
