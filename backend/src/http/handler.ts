import type { Request, Response } from 'express';
import type { Context } from '../context';
import { admit, readCredential } from '../middleware/access';
import { REQUEST_ID_HEADER } from '../middleware/headers';
import { readDelivery, readJson, validate } from '../middleware/input';
import { sendError, sendReply } from '../middleware/replies';
import { discardFiles, receiveFiles, requireFile } from '../middleware/uploads';
import type { Authenticator } from '../services/account/callers';
import { unavailable } from './errors';
import type { Reply, Route } from './route';

type Handler = (route: Route, req: Request, res: Response) => Promise<void>;

/** Takes a request through a route's declaration: load, access, input, the route itself, reply and log. */
export function createHandler(ctx: Context, authenticator: Authenticator): Handler {
  // Time spent on a slow phone's upload or download is not counted: it costs the server next to nothing.
  let atWork = 0;
  async function counted<Result>(work: Result | Promise<Result>): Promise<Result> {
    atWork += 1;
    try {
      return await work;
    } finally {
      atWork -= 1;
    }
  }

  async function answer(route: Route, req: Request, res: Response): Promise<Reply> {
    if (atWork >= ctx.settings.maxRequestsInFlight) {
      throw unavailable('overloaded', 'The server is busy. Try again shortly.');
    }
    const receivedAt = ctx.now();
    const { caller, upload } = route;
    const credential = caller === 'anyone' ? undefined : readCredential(ctx.settings, req);
    const identity = credential && (await counted(authenticator.identify(credential.token)));
    const user = caller === 'anyone' ? null : admit(caller, identity);

    const delivery = readDelivery(req, receivedAt);
    const params = route.params && validate(route.params, req.params, 'path');
    const query = route.query && validate(route.query, req.query, 'query');
    const files = upload ? await receiveFiles(upload, req, res) : [];
    try {
      const body = route.body && validate(route.body, upload ? req.body : await readJson(req, res), 'body');
      const file = upload && requireFile(upload, files);
      const address = (): string => req.ip ?? '';
      return await counted(
        route.handle(ctx, {
          user,
          params,
          query,
          body,
          file,
          files,
          delivery,
          credential,
          address,
        }),
      );
    } finally {
      if (upload) await discardFiles(files);
    }
  }

  return async (route, req, res) => {
    const startedAt = performance.now();
    try {
      await sendReply(ctx, res, await answer(route, req, res));
    } catch (error) {
      sendError(ctx, res, error);
    }
    // The declared path and not the address, whose query may hold what someone searched for.
    ctx.log.info(
      {
        requestId: res.getHeader(REQUEST_ID_HEADER),
        method: req.method,
        path: route.path,
        status: res.statusCode,
        ms: Math.round(performance.now() - startedAt),
      },
      'request',
    );
  };
}
