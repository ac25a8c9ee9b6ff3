import { MINUTE_MS } from '@shiftlark/core/time/units';
import { isAxiosError } from 'axios';
import { parse } from 'content-disposition';
import { http } from './client';

/** A refusal arrives as a blob too, and is put back into the form that every other request gives. */
async function readRefusal(error: unknown): Promise<never> {
  const reply = isAxiosError<unknown>(error) ? error.response : undefined;
  if (reply?.data instanceof Blob && reply.data.type.includes('json'))
    reply.data = JSON.parse(await reply.data.text());
  throw error;
}

/** Saves a file under the server's name for it, and only once all of it has arrived. */
export async function download(url: string, params?: object): Promise<void> {
  const { data, headers } = await http
    .get<Blob>(url, { params, responseType: 'blob', timeout: 5 * MINUTE_MS })
    .catch(readRefusal);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(data);
  link.download = parse(String(headers['content-disposition'])).parameters.filename ?? '';
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
