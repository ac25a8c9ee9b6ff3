import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { LIMITS, MB } from '@shiftlark/core/limits';
import { sumOf } from '@shiftlark/core/lists';
import type { Request, Response } from 'express';
import multer from 'multer';
import { storageUnavailable } from '../files/file-store';
import { invalid, tooLarge, type ApiError } from '../http/errors';
import type { Upload, UploadedFile } from '../http/route';

const MAX_TEXT_FIELDS = 20;
/** For the text fields and the parts' own headers. */
const FORM_ALLOWANCE_BYTES = MB;

export const fileFieldsOf = (upload: Upload): [name: string, maxCount: number][] =>
  Object.entries(upload.fields ?? { file: 1 });

const fileTooLarge = ({ maxBytes }: Upload): ApiError =>
  tooLarge(`A file may be at most ${maxBytes / MB} MB.`);

function explain(error: unknown, upload: Upload): ApiError {
  if (error instanceof multer.MulterError) {
    if (error.code === 'LIMIT_FILE_SIZE') return fileTooLarge(upload);
    if (error.code === 'LIMIT_FILE_COUNT') return tooLarge('That is too many files for one upload.');
    return invalid({ [error.field ?? 'body']: `${error.message}.` });
  }
  const isDiskFault = error instanceof Error && 'syscall' in error;
  return isDiskFault ? storageUnavailable(error) : invalid({ body: 'This is not a whole multipart form.' });
}

/** Streams the form's files to temporary ones, listed in the order of their fields. The text is left in `req.body`. */
export async function receiveFiles(upload: Upload, req: Request, res: Response): Promise<UploadedFile[]> {
  const fields = fileFieldsOf(upload).map(([name, maxCount]) => ({ name, maxCount }));
  const maxFiles = sumOf(fields, ({ maxCount }) => maxCount);
  // multer reads a body to its end before it refuses it.
  if (Number(req.headers['content-length']) > maxFiles * upload.maxBytes + FORM_ALLOWANCE_BYTES)
    throw fileTooLarge(upload);

  const parse = multer({
    storage: multer.diskStorage({}),
    defParamCharset: 'utf8',
    limits: {
      fileSize: upload.maxBytes,
      files: maxFiles,
      fields: MAX_TEXT_FIELDS,
      parts: maxFiles + MAX_TEXT_FIELDS,
      fieldSize: LIMITS.jsonBytes,
      fieldNameSize: 100,
      fieldNestingDepth: 1,
      fieldArrayIndexLimit: MAX_TEXT_FIELDS,
    },
  }).fields(fields);
  try {
    await promisify(parse)(req, res);
  } catch (error) {
    // multer has removed whatever it had written.
    throw explain(error, upload);
  }

  const byField = Array.isArray(req.files) ? {} : (req.files ?? {});
  return fields
    .flatMap(({ name }) => byField[name] ?? [])
    .map(({ fieldname, originalname, path, size }) => ({
      field: fieldname,
      name: originalname.replace(/[\p{Cc}\p{Cs}]/gu, ''),
      path,
      size,
    }));
}

export function requireFile(upload: Upload, [first]: UploadedFile[]): UploadedFile {
  const field = fileFieldsOf(upload)[0]?.[0] ?? 'file';
  if (first?.field !== field) throw invalid({ [field]: 'Attach a file.' });
  return first;
}

export async function discardFiles(files: UploadedFile[]): Promise<void> {
  // The request's work is done by now, and must not be reported as failed.
  await Promise.allSettled(files.map(({ path }) => rm(path, { force: true })));
}
