import { DAY_MS, SECOND_MS } from '@shiftlark/core/time/units';
import { parseCookie, stringifySetCookie } from 'cookie';
import { isHttps, type Settings } from '../config/settings';

/** The longest that browsers allow. It is the server that ends an unused session. */
const MAX_AGE_SECONDS = (400 * DAY_MS) / SECOND_MS;

/** The prefix stops a neighbouring subdomain from planting its own. Browsers allow it over TLS only. */
const nameOf = (settings: Settings): string => (isHttps(settings) ? '__Host-shiftlark' : 'shiftlark');

/** The header that sets the console's cookie or, given null, removes it. */
export function sessionCookie(settings: Settings, token: string | null): Record<string, string> {
  return {
    'set-cookie': stringifySetCookie({
      name: nameOf(settings),
      value: token ?? '',
      maxAge: token ? MAX_AGE_SECONDS : 0,
      path: '/',
      httpOnly: true,
      sameSite: 'strict',
      secure: isHttps(settings),
    }),
  };
}

export function readSessionCookie(settings: Settings, header: string | undefined): string | undefined {
  return header && parseCookie(header)[nameOf(settings)];
}
