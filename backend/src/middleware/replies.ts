import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import type { ErrorBody } from '@shiftlark/core/http';
import type { Response } from 'express';
import type { Context } from '../context';
import { isDatabaseUnavailable } from '../db/errors';
import { ApiError, unavailable } from '../http/errors';
import type { Download, Reply } from '../http/route';
import { REQUEST_ID_HEADER } from './headers';

const JSON_TYPE = 'application/json; charset=utf-8';
const MIN_GZIPPED_LENGTH = 1024;
/**
 * This level is under half the work of zlib's default, for a twentieth more bytes. Chunks this small come from
 * Node's pool of buffers, where the default would leave 16 KB a reply for the collector.
 */
const GZIP = { level: 3, chunkSize: 2048 };
/** Up to here, handing a reply to another thread costs this one about as much as compressing it. */
const MAX_GZIPPED_IN_PLACE = 16 * 1024;

const compress = promisify(gzip);

/** A long reply is encoded once, for its tag and its compression. A short one leaves in one write with its headers. */
function encode(json: string | string[]): string | Buffer {
  if (typeof json === 'string') return json.length < MIN_GZIPPED_LENGTH ? json : Buffer.from(json);
  const bytes = Buffer.allocUnsafe(json.reduce((size, piece) => size + Buffer.byteLength(piece), 0));
  let offset = 0;
  for (const piece of json) offset += bytes.write(piece, offset);
  return bytes;
}

async function sendJson(res: Response, json: string | string[]): Promise<void> {
  const { req } = res;
  const content = encode(json);
  // Only a caller that sends a tag, even an empty one, pays for hashing the reply.
  const knownTag = req.headers['if-none-match'];
  if (knownTag !== undefined && res.statusCode === 200 && req.method === 'GET') {
    const tag = `"${hash('sha256', content, 'base64url').slice(0, 22)}"`;
    res.setHeader('etag', tag);
    // A proxy that recodes the reply puts W/ before its tag.
    if (knownTag.endsWith(tag)) return void res.status(304).end();
  }

  res.setHeader('content-type', JSON_TYPE);
  if (content.length < MIN_GZIPPED_LENGTH || !req.acceptsEncodings('gzip')) return void res.end(content);
  const gzipped =
    content.length > MAX_GZIPPED_IN_PLACE
      ? await compress(content, { level: GZIP.level })
      : gzipSync(content, GZIP);
  res.vary('accept-encoding').setHeader('content-encoding', 'gzip').end(gzipped);
}

async function sendFile(ctx: Context, res: Response, { type, name, content }: Download): Promise<void> {
  const isWhole = typeof content === 'string' || Buffer.isBuffer(content);
  const { stream, size } = isWhole
    ? { stream: Readable.from([content]), size: Buffer.byteLength(content) }
    : content instanceof Readable
      ? { stream: content, size: undefined }
      : await ctx.files.open(content.fileKey);

  if (name) res.attachment(name.replace(/[\p{Cc}\p{Cs}/\\]/gu, '-'));
  if (size !== undefined) res.setHeader('content-length', size);
  res.type(type).setHeader('content-security-policy', "default-src 'none'; frame-ancestors 'self'");
  await pipeline(stream, res);
}

export async function sendReply(ctx: Context, res: Response, reply: Reply): Promise<void> {
  res.statusCode = reply.status ?? 200;
  if (reply.headers) res.set(reply.headers);
  if (reply.file) await sendFile(ctx, res, reply.file);
  else if (reply.json !== undefined) await sendJson(res, reply.json);
  else if (reply.body !== undefined) await sendJson(res, JSON.stringify(reply.body));
  else res.end();
}

function toRefusal(cause: unknown): ApiError {
  if (cause instanceof ApiError) return cause;
  return isDatabaseUnavailable(cause)
    ? unavailable('database_unavailable', 'The server cannot take this just now. Try again shortly.', cause)
    : new ApiError(500, 'server_error', 'Something went wrong on the server.', { cause });
}

export function sendError(ctx: Context, res: Response, error: unknown): void {
  const { status, code, message, extras } = toRefusal(error);
  const entry = { requestId: res.getHeader(REQUEST_ID_HEADER), err: extras.cause };
  if (res.headersSent || res.destroyed) {
    ctx.log.warn(entry, 'reply cut short');
    res.destroy();
    return;
  }
  if (extras.cause) ctx.log[status === 500 ? 'error' : 'warn'](entry, code);

  res.statusCode = status;
  if (status === 401) res.setHeader('www-authenticate', 'Bearer');
  if (extras.retryAfterSeconds) res.setHeader('retry-after', extras.retryAfterSeconds);
  const body: ErrorBody = { error: { code, message, fields: extras.fields, rows: extras.rows } };
  res.setHeader('content-type', JSON_TYPE).end(JSON.stringify(body));
}
