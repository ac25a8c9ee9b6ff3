import { allPages, CONSOLE_HEADERS, SERVER_TIME_HEADER } from '@shiftlark/core/http';
import { MINUTE_MS, SECOND_MS } from '@shiftlark/core/time/units';
import axios, { type AxiosRequestConfig } from 'axios';

const PAGE_SIZE = 1000;

/** The session is an HttpOnly cookie, which the browser sends and no script can read. */
export const http = axios.create({ headers: CONSOLE_HEADERS });

let clockOffsetMs = 0;

http.interceptors.response.use((response) => {
  const serverMs = Date.parse(String(response.headers[SERVER_TIME_HEADER]));
  if (!Number.isNaN(serverMs)) clockOffsetMs = serverMs - Date.now();
  return response;
});

/** Who is late must not depend on the clock of the office's computer. */
export function serverNowMs(): number {
  return Date.now() + clockOffsetMs;
}

export async function get<Reply>(url: string, params?: object): Promise<Reply> {
  return (await http.get<Reply>(url, { params, timeout: 15 * SECOND_MS })).data;
}

/** Every page of a list. */
export function getAll<Item>(url: string, params?: object): Promise<Item[]> {
  return allPages((cursor) => get(url, { limit: PAGE_SIZE, ...params, cursor }));
}

/** A field with no value is left out, and a list is sent as several fields of one name. */
export function toForm(fields: Record<string, string | File | File[] | undefined>): FormData {
  const form = new FormData();
  for (const [name, values = []] of Object.entries(fields)) {
    for (const value of [values].flat()) form.append(name, value);
  }
  return form;
}

/** `data` is JSON, or a `FormData` with files, which get longer to arrive. */
export async function send<Reply = void>(
  method: AxiosRequestConfig['method'],
  url: string,
  data?: object,
): Promise<Reply> {
  const timeout = data instanceof FormData ? 10 * MINUTE_MS : MINUTE_MS;
  return (await http.request<Reply>({ method, url, data, timeout })).data;
}

/** Sends a list that is too long for one request in several, one after the other. */
export async function inChunks<Reply>(
  ids: readonly string[],
  size: number,
  sendChunk: (ids: string[]) => Promise<Reply>,
): Promise<Reply[]> {
  const replies: Reply[] = [];
  for (let from = 0; from < ids.length; from += size)
    replies.push(await sendChunk(ids.slice(from, from + size)));
  return replies;
}
