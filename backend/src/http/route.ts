import type { Readable } from 'node:stream';
import type { User } from '@shiftlark/core/account/types';
import type { DeliveryTimes } from '@shiftlark/core/attendance/effective-time';
import type { Instant } from '@shiftlark/core/time/types';
import type { SchemaFieldDescription, ValidateOptions } from 'yup';
import type { Context } from '../context';

export type CallerKind =
  | 'anyone'
  /** Anyone who is signed in. */
  | 'worker'
  /** A worker, or someone deactivated in the last 14 days. */
  | 'worker_or_leaver'
  /** An administrator or an API key. */
  | 'employer'
  /** An administrator in person. */
  | 'administrator';

/** Who is calling. An API key acts as the administrator who made it. */
export interface Caller extends User {
  /** The workspace's zone. */
  timezone: string;
  /** Null except for a leaver, who reaches only `worker_or_leaver` routes. */
  deactivatedAt: Instant | null;
}

/** The token that a request came with. */
export interface Credential {
  token: string;
  isCookie: boolean;
}

/** A temporary file, removed when the request ends. */
export interface UploadedFile {
  field: string;
  /** The name that the sender gave it. */
  name: string;
  path: string;
  size: number;
}

export interface Upload {
  /** For each file. */
  maxBytes: number;
  /** How many files each field may hold; `{ file: 1 }` unless given. The first field is required. */
  fields?: Record<string, number>;
}

export interface Download {
  type: string;
  /** With a name, a browser saves the file. Without one, it shows it. */
  name?: string;
  content: string | Buffer | Readable | { fileKey: string };
}

export interface Reply {
  /** 200 unless given. */
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
  /** In place of `body`: JSON that is already text, whole or in pieces. */
  json?: string | string[];
  file?: Download;
}

interface RouteRequest<
  Who = Caller | null,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  File = unknown,
> {
  user: Who;
  params: Params;
  query: Query;
  body: Body;
  /** The first file of the upload's first field. */
  file: File;
  files: UploadedFile[];
  delivery: DeliveryTimes;
  credential: Credential | undefined;
  /** The sender's network address, as the trusted proxies report it. */
  address: () => string;
}

export interface InputSchema<Value = unknown> {
  validateSync(value: unknown, options?: ValidateOptions): Value;
  describe(): SchemaFieldDescription;
}

interface Declaration<Kind, Params, Query, Body, Files> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  caller: Kind;
  summary: string;
  params?: InputSchema<Params>;
  query?: InputSchema<Query>;
  /** The JSON body or, with `upload`, the form's text fields. */
  body?: InputSchema<Body>;
  upload?: Files;
  /** The reply's media type, where it is not JSON. */
  produces?: string;
}

export interface Route extends Declaration<CallerKind, unknown, unknown, unknown, Upload | undefined> {
  handle(ctx: Context, request: RouteRequest): Reply | Promise<Reply>;
}

/** Declares a route once, for the router, the validation and the OpenAPI document alike. */
export function route<
  Kind extends CallerKind,
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Files extends Upload | undefined = undefined,
>(
  declaration: Declaration<Kind, Params, Query, Body, Files> & {
    handle(
      ctx: Context,
      request: RouteRequest<
        Kind extends 'anyone' ? null : Caller,
        Params,
        Query,
        Body,
        Files extends Upload ? UploadedFile : undefined
      >,
    ): Reply | Promise<Reply>;
  },
): Route {
  return declaration;
}
