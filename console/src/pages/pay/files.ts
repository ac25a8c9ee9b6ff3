import { mixed, type MixedSchema, type TestContext, type ValidationError } from 'yup';
import { formatMegabytes } from '../../format';

/** Checked here as well, because the server's refusal comes after the upload and cannot name the file. */
export function checkSizes(
  files: File[],
  maxBytes: number,
  { createError }: TestContext,
): true | ValidationError {
  const large = files.find(({ size }) => size > maxBytes);
  return !large || createError({ message: () => `“${large.name}” is over ${formatMegabytes(maxBytes)}.` });
}

export function chosenFile(whenMissing: string, maxBytes: number): MixedSchema<File> {
  return mixed<File>()
    .required(whenMissing)
    .test({ name: 'size', skipAbsent: true, test: (file, context) => checkSizes([file], maxBytes, context) });
}
