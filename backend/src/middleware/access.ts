import { CONSOLE_HEADERS } from '@shiftlark/core/http';
import type { Request } from 'express';
import type { Settings } from '../config/settings';
import { readSessionCookie } from '../http/console-cookie';
import { ApiError, forbidden } from '../http/errors';
import type { Caller, CallerKind, Credential } from '../http/route';
import type { Identity } from '../services/account/callers';

const BEARER = /^bearer +(\S+)$/i;
const PROOF_HEADER = 'x-requested-with';

export function readCredential(settings: Settings, { headers, method }: Request): Credential | undefined {
  const bearer = BEARER.exec(headers.authorization ?? '')?.[1];
  if (bearer) return { token: bearer, isCookie: false };

  const token = readSessionCookie(settings, headers.cookie);
  if (!token) return undefined;
  // SameSite still lets through a page on a neighbouring subdomain or port.
  if (method !== 'GET' && method !== 'HEAD' && headers[PROOF_HEADER] !== CONSOLE_HEADERS[PROOF_HEADER]) {
    throw forbidden('This request did not come from the console.');
  }
  return { token, isCookie: true };
}

/** Gives the caller, if a route declared for `kind` is open to them. */
export function admit(kind: Exclude<CallerKind, 'anyone'>, identity: Identity | undefined): Caller {
  if (!identity) throw new ApiError(401, 'unauthorized', 'Sign in to continue.');
  const { user, via } = identity;
  if (user.deactivatedAt && kind !== 'worker_or_leaver') {
    throw new ApiError(401, 'deactivated', 'Your employer has closed this account.');
  }
  if (via === 'api_key' && kind !== 'employer') throw forbidden('An API key cannot do this.');
  if ((kind === 'employer' || kind === 'administrator') && !user.isAdmin) {
    throw forbidden('Only an administrator can do this.');
  }
  return user;
}
