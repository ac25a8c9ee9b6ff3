import { randomUUID } from 'node:crypto';
import { DEVICE_TIME_HEADER, SERVER_TIME_HEADER } from '@shiftlark/core/http';
import { DAY_MS, SECOND_MS } from '@shiftlark/core/time/units';
import cors from 'cors';
import type { RequestHandler } from 'express';
import { isHttps } from '../config/settings';
import type { Context } from '../context';

export const REQUEST_ID_HEADER = 'x-request-id';

/** The headers of every reply. Those that only a page needs are the console's, since phones pay for each byte. */
export function commonHeaders({ settings, now }: Context): RequestHandler {
  const needsHsts = isHttps(settings);
  return (_req, res, next) => {
    res.setHeader(REQUEST_ID_HEADER, randomUUID());
    res.setHeader(SERVER_TIME_HEADER, now().toISOString());
    res.setHeader('cache-control', 'no-store');
    res.setHeader('x-content-type-options', 'nosniff');
    if (needsHsts) res.setHeader('strict-transport-security', 'max-age=31536000');
    next();
  };
}

/** Never with credentials: the console's cookie is for the console's own origin. */
export function allowOrigins(origins: string[]): RequestHandler {
  return cors({
    origin: origins,
    allowedHeaders: ['authorization', 'content-type', 'if-none-match', DEVICE_TIME_HEADER],
    exposedHeaders: ['etag', 'retry-after', SERVER_TIME_HEADER],
    maxAge: DAY_MS / SECOND_MS,
  });
}
