import { promisify } from 'node:util';
import type { DeliveryTimes } from '@shiftlark/core/attendance/effective-time';
import { isInstant } from '@shiftlark/core/fields';
import { DEVICE_TIME_HEADER } from '@shiftlark/core/http';
import { LIMITS } from '@shiftlark/core/limits';
import express, { type Request, type Response } from 'express';
import { ValidationError } from 'yup';
import { invalid, tooLarge, type ApiError } from '../http/errors';
import type { InputSchema } from '../http/route';

const MAX_REPORTED_FIELDS = 50;
const OPTIONS = { abortEarly: false, stripUnknown: true, disableStackTrace: true };

const parseJson = promisify(express.json({ limit: LIMITS.jsonBytes }));

function messageOf({ message, type, params }: ValidationError): string {
  // yup's own words for a wrong type quote the whole value.
  return type === 'typeError' && message.includes('`')
    ? `This must be of type ${String(params?.type)}.`
    : message;
}

/** `part` names the input as a whole, for a fault that lies in no one field. */
export function validate<Value>(schema: InputSchema<Value>, value: unknown, part: string): Value {
  try {
    return schema.validateSync(value, OPTIONS);
  } catch (error) {
    // yup trips over some values before it can judge them, such as one with a `constructor` or `toString` key.
    if (!(error instanceof ValidationError)) throw invalid({ [part]: 'This could not be read.' });
    const excess = error.inner.find(({ type }) => type === 'too_large');
    if (excess) throw tooLarge(excess.message);
    const fields: Record<string, string> = {};
    for (const fault of error.inner.slice(0, MAX_REPORTED_FIELDS))
      fields[fault.path || part] ??= messageOf(fault);
    throw invalid(fields);
  }
}

const tooMuchJson = (): ApiError =>
  tooLarge(`A request may hold at most ${LIMITS.jsonBytes / 1024} KB of JSON.`);

export async function readJson(req: Request, res: Response): Promise<unknown> {
  // The parser reads a body to its end before it refuses it.
  if (Number(req.headers['content-length']) > LIMITS.jsonBytes) throw tooMuchJson();
  try {
    await parseJson(req, res);
  } catch (error) {
    throw error instanceof Error && 'status' in error && error.status === 413
      ? tooMuchJson()
      : invalid({ body: 'This is not valid JSON.' });
  }
  // `is` gives null where there is no body, and false for a body of another type.
  if (req.body === undefined && req.is('json') === false && req.headers['content-length'] !== '0') {
    throw invalid({ body: 'Send JSON, with the Content-Type application/json.' });
  }
  return req.body ?? {};
}

export function readDelivery(req: Request, receivedAt: Date): DeliveryTimes {
  const arrivedMs = receivedAt.getTime();
  const sent = req.headers[DEVICE_TIME_HEADER];
  if (typeof sent !== 'string') return { arrivedMs, sentMs: arrivedMs };
  if (!isInstant(sent))
    throw invalid({ [DEVICE_TIME_HEADER]: 'This must be a date and time with an offset.' });
  return { arrivedMs, sentMs: Date.parse(sent) };
}
