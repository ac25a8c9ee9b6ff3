import axios from 'axios';
import type { StoreApi } from 'zustand/vanilla';
import { allPages, DEVICE_TIME_HEADER, SERVER_TIME_HEADER } from '@shiftlark/core/http';
import { MINUTE_MS, SECOND_MS } from '@shiftlark/core/time/units';
import { toInstant } from '@shiftlark/core/time/zone';
import type { Device } from '../device';
import type { ServerClock } from '../store/server-clock';
import { ApiError, type Reply } from './errors';

const CALL_TIMEOUT_MS = 15 * SECOND_MS;
/** A photo or a payslip takes minutes on one bar of signal. */
const TRANSFER_TIMEOUT_MS = 3 * MINUTE_MS;
const REMEMBERED_READS = 40;

export type Params = Record<string, string | number | boolean | undefined>;

export interface WriteRequest {
  method?: 'post' | 'delete';
  path: string;
  body?: unknown;
  /** Sent as multipart, in place of `body`. */
  file?: { name: string; fields: Record<string, string> };
}

/** Every call but `send` rejects with an `ApiError`. */
export interface Api {
  get<Body>(path: string, params?: Params): Promise<Body>;
  /** Every page of a list. */
  getAll<Item>(path: string, params?: Params): Promise<Item[]>;
  post<Body>(path: string, body?: unknown): Promise<Body>;
  /** Gives our server's answer whatever its status, or null when there was none. */
  send(request: WriteRequest): Promise<Reply | null>;
  download(path: string, name: string, onProgress?: (fraction: number) => void): Promise<void>;
  /** What an image view needs to fetch a file for itself. */
  locate(path: string): Promise<{ uri: string; headers: Record<string, string> }>;
}

interface ApiOptions {
  device: Device;
  clock: ServerClock;
  connection: StoreApi<{ online: boolean }>;
  credentials?: { token(): Promise<string>; onRefused(): void };
  /** Once it aborts, nothing more is sent. */
  signal: AbortSignal;
}

interface RawReply {
  status: number;
  headers: object;
  body: string;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Null for an answer that lacks our server's mark, or whose body was cut short. */
function recognise(raw: RawReply): Reply | null {
  const headers = Object.fromEntries(
    Object.entries(raw.headers).map(([name, value]) => [name.toLowerCase(), String(value)]),
  );
  const body = raw.body ? parseJson(raw.body) : null;
  const isOurs = !Number.isNaN(Date.parse(headers[SERVER_TIME_HEADER] ?? ''));
  return isOurs && body !== undefined ? { status: raw.status, headers, body } : null;
}

function succeeded(reply: Reply | null): Reply {
  if (!reply || reply.status >= 300) throw new ApiError(reply);
  return reply;
}

async function transfer<Result>(run: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TRANSFER_TIMEOUT_MS);
  try {
    return await run(controller.signal);
  } finally {
    clearTimeout(timer);
  }
}

export function createApi({ device, clock, connection, credentials, signal }: ApiOptions): Api {
  const http = axios.create({
    baseURL: device.serverUrl,
    timeout: CALL_TIMEOUT_MS,
    responseType: 'text',
    // The default is ten times as long, and goes over mobile data with every call.
    headers: { accept: '*/*' },
    validateStatus: null,
  });
  /** The last answer to recent reads, so that one that has not changed costs no mobile data. */
  const reads = new Map<string, Reply>();

  async function authorisation(): Promise<Record<string, string>> {
    const token = await credentials?.token();
    if (signal.aborted) throw new ApiError(null);
    return token ? { authorization: `Bearer ${token}` } : {};
  }

  async function ownHeaders(): Promise<Record<string, string>> {
    return { ...(await authorisation()), [DEVICE_TIME_HEADER]: toInstant(device.now()) };
  }

  async function exchange(
    run: (headers: Record<string, string>) => Promise<RawReply>,
  ): Promise<Reply | null> {
    const sentAtMs = device.now();
    const reply = await ownHeaders()
      .then(run)
      .then(recognise, () => null);
    if (signal.aborted) return null;
    connection.setState({ online: reply !== null });
    if (!reply) return null;

    // A longer wait means that the app was suspended or the clock was changed, and the reading is worthless.
    const tookMs = device.now() - sentAtMs;
    if (tookMs >= 0 && tookMs <= CALL_TIMEOUT_MS) {
      clock.learn(Date.parse(reply.headers[SERVER_TIME_HEADER] ?? '') - sentAtMs - tookMs / 2);
    }
    if (reply.status === 401) credentials?.onRefused();
    return reply;
  }

  function call(method: string, url: string, data?: unknown, etag?: string): Promise<Reply | null> {
    return exchange(async (own) => {
      const headers = { ...own, 'if-none-match': etag };
      const response = await http.request<string>({ method, url, data, headers });
      return { status: response.status, headers: response.headers, body: response.data };
    });
  }

  async function get<Body>(path: string, params?: Params): Promise<Body> {
    const url = http.getUri({ url: path, params });
    const known = reads.get(url);
    // The server tags its answer only for a caller that sends a tag, if only an empty one.
    const answer = await call('get', url, undefined, known?.headers.etag ?? '""');
    const reply = known && answer?.status === 304 ? known : succeeded(answer);

    reads.delete(url);
    reads.set(url, reply);
    for (const oldest of [...reads.keys()].slice(0, -REMEMBERED_READS)) reads.delete(oldest);
    return reply.body as Body;
  }

  return {
    get,
    locate: async (path) => ({ uri: http.getUri({ url: path }), headers: await authorisation() }),

    getAll: (path, params) => allPages((cursor) => get(path, { ...params, cursor })),

    async post<Body>(path: string, body: unknown = {}) {
      return succeeded(await call('post', path, body)).body as Body;
    },

    send({ method = 'post', path, body, file }) {
      if (!file) return call(method, path, body);
      const url = http.getUri({ url: path });
      return exchange((headers) =>
        transfer((limit) => device.files.upload({ ...file, url, headers, signal: limit })),
      );
    },

    async download(path, name, onProgress) {
      try {
        const request = { url: http.getUri({ url: path }), name, headers: await ownHeaders(), onProgress };
        await transfer((limit) => device.files.download({ ...request, signal: limit }));
      } catch {
        throw new ApiError(null);
      }
      // A payslip that lands after its owner has signed out must not stay on a shared phone.
      if (signal.aborted) await device.files.remove(name);
    },
  };
}
