import express, { type ErrorRequestHandler, type Express, type RequestHandler, type Router } from 'express';
import type { Context } from '../context';
import { consolePages } from '../middleware/console-pages';
import { allowOrigins, commonHeaders } from '../middleware/headers';
import { sendError } from '../middleware/replies';
import type { Authenticator } from '../services/account/callers';
import { ApiError, notFound } from './errors';
import { createHandler } from './handler';
import type { Route } from './route';

const firstSegment = (path: string): string | undefined => path.split('/', 2)[1];

/** Express tries a router's routes one by one, so each first segment of a path gets a router of its own. */
function dispatch(ctx: Context, authenticator: Authenticator, routes: Route[]): RequestHandler {
  const handle = createHandler(ctx, authenticator);
  const routers = new Map<string | undefined, Router>();
  for (const route of routes) {
    const router = routers.get(firstSegment(route.path)) ?? express.Router();
    routers.set(firstSegment(route.path), router);
    router[route.method](route.path, (req, res) => handle(route, req, res));
  }
  return (req, res, next) => {
    const router = routers.get(firstSegment(req.path));
    if (router) router(req, res, next);
    else next();
  };
}

/** Express refuses a few requests itself, such as one whose path cannot be decoded. */
function answerErrors(ctx: Context): ErrorRequestHandler {
  return (error: unknown, _req, res, next) => {
    if (res.headersSent) return next(error);
    const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
    const isExpressRefusal = status < 500 && !(error instanceof ApiError);
    sendError(
      ctx,
      res,
      isExpressRefusal ? new ApiError(status, 'bad_request', 'That address cannot be served.') : error,
    );
  };
}

export function createApp(
  ctx: Context,
  authenticator: Authenticator,
  routes: Route[],
  consoleDir?: string,
): Express {
  const { corsOrigins, trustProxy } = ctx.settings;
  const app = express().disable('x-powered-by').set('trust proxy', trustProxy);

  app.use(commonHeaders(ctx));
  if (corsOrigins.length > 0) app.use(allowOrigins(corsOrigins));
  app.use(dispatch(ctx, authenticator, routes));
  if (consoleDir) {
    app.use(
      '/console',
      consolePages(consoleDir, () => ctx.settings.publicUrl),
    );
    app.get('/', (_req, res) => res.redirect('/console/'));
  }
  app.use((_req, _res, next) => next(notFound('address')));
  app.use(answerErrors(ctx));
  return app;
}
