import { brandingOf } from '@shiftlark/core/account/branding';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import { lookupSchema, verificationSchema } from '@shiftlark/core/account/schemas';
import type { User } from '@shiftlark/core/account/types';
import type { DeliveryTimes } from '@shiftlark/core/attendance/effective-time';
import { clockEventSchema, routeBatchSchema } from '@shiftlark/core/attendance/schemas';
import { SERVER_TIME_HEADER } from '@shiftlark/core/http';
import { LIMITS } from '@shiftlark/core/limits';
import { issueReportSchema, photoUploadSchema } from '@shiftlark/core/team/schemas';
import { ApiError } from '../../backend/src/http/errors';
import { idParams } from '../../backend/src/http/params';
import type { InputSchema } from '../../backend/src/http/route';
import { readDelivery, readJson, validate } from '../../backend/src/middleware/input';
import { discardFiles, receiveFiles, requireFile } from '../../backend/src/middleware/uploads';
import { rangeQuery } from '../../backend/src/services/rota/page-range';
import { prepareImage } from '../../backend/src/services/team/image';
import { judge, listShifts, storePoints } from './attendance';
import { makeIssue, makePhoto } from './proof';
import { writeOnce, type Answer, type Records } from './records';
import { lookUp, verify } from './sign-in';

const PHOTO_UPLOAD = { maxBytes: LIMITS.photoBytes };

const page = (items: unknown[]): Answer => ({ body: { items, nextCursor: null } });

interface Visit {
  req: Request;
  res: Response;
  delivery: DeliveryTimes;
  read<Value>(schema: InputSchema<Value>): Promise<Value>;
}

/** The ten routes that a worker's phone cannot do without. */
export function createRoutes(records: Records): Express {
  function forAnyone(answer: (visit: Visit) => Answer | Promise<Answer>): RequestHandler {
    return async (req, res) => {
      const now = records.now();
      res.set(SERVER_TIME_HEADER, now.toISOString());
      try {
        const delivery = readDelivery(req, now);
        const read: Visit['read'] = async (schema) => validate(schema, await readJson(req, res), 'body');
        const { status = 200, body } = await answer({ req, res, delivery, read });
        res.status(status).json(body);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        res
          .status(error.status)
          .json({ error: { code: error.code, message: error.message, fields: error.extras.fields } });
      }
    };
  }

  function forWorker(answer: (user: User, visit: Visit) => Answer | Promise<Answer>): RequestHandler {
    return forAnyone((visit) => {
      const user = records.sessions.get(visit.req.headers.authorization?.replace('Bearer ', '') ?? '');
      if (!user) throw new ApiError(401, 'unauthorized', 'Sign in again.');
      return answer(user, visit);
    });
  }

  const reads: Record<string, RequestHandler> = {
    '/workspace/branding': forWorker(() => ({ body: brandingOf(records.workspace) })),
    '/shifts': forWorker((user, { req }) =>
      page(listShifts(records, user, validate(rangeQuery, req.query, 'query'))),
    ),
    '/pay-documents': forWorker((user, { req }) =>
      page(
        records.payDocuments.filter(
          ({ userId, kind }) => userId === user.id && kind === (req.query.kind ?? kind),
        ),
      ),
    ),
  };

  const writes: Record<string, RequestHandler> = {
    '/auth/lookup': forAnyone(async ({ read }) => ({ body: lookUp(records, await read(lookupSchema)) })),
    '/auth/verify': forAnyone(async ({ read }) => ({
      body: verify(records, await read(verificationSchema)),
    })),
    '/clock-events': forWorker(async (user, { read, delivery }) => {
      const event = await read(clockEventSchema);
      return writeOnce(records.clockEvents, user, event, () => judge(records, user, event, delivery));
    }),
    '/route-points': forWorker(async (user, { read, delivery }) => ({
      body: storePoints(records, user, await read(routeBatchSchema), delivery),
    })),
    '/photos': forWorker(async (user, { req, res }) => {
      const files = await receiveFiles(PHOTO_UPLOAD, req, res);
      try {
        const upload = validate(photoUploadSchema, req.body, 'body');
        const image = await prepareImage(requireFile(PHOTO_UPLOAD, files).path);
        return writeOnce(records.photos, user, upload, () => makePhoto(records, user, upload, image));
      } finally {
        await discardFiles(files);
      }
    }),
    '/issues': forWorker(async (user, { read }) => {
      const report = await read(issueReportSchema);
      return writeOnce(records.issues, user, report, () => makeIssue(records, user, report));
    }),
    '/deletion-requests': forWorker(async (user, { read }) => {
      const request = { ...(await read(idParams)), userId: user.id, createdAt: records.now().toISOString() };
      return writeOnce(records.deletionRequests, user, request, () => ({
        ...request,
        status: 'pending' as const,
      }));
    }),
  };

  const app = express();
  for (const [path, handle] of Object.entries(reads)) app.get(path, handle);
  for (const [path, handle] of Object.entries(writes)) app.post(path, handle);
  return app;
}
